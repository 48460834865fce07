import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';

import { LockBanner } from './LockBanner';
import type { Refusal } from './useRefusal';

interface RefusalBannerProps {
  refusal: Refusal | undefined;
}

export function RefusalBanner({ refusal }: RefusalBannerProps): ReactElement | null {
  if (!refusal) return null;
  const { code, message, untilMs } = refusal;
  if (code === 'locked' && untilMs) return <LockBanner message={message} untilMs={untilMs} />;
  return <Banner tone="danger" message={message} />;
}
