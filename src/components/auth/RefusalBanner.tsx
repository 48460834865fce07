import type { ReactElement } from 'react';

import { Banner, useAnnouncement } from '@/src/components/ui';

import { LockCountdown } from './LockCountdown';
import type { Refusal } from './useRefusal';

interface RefusalBannerProps {
  refusal: Refusal | undefined;
}

/** The countdown stands outside the alert, or a screen reader would repeat it every second. */
export function RefusalBanner({ refusal }: RefusalBannerProps): ReactElement | null {
  useAnnouncement(refusal?.message);
  if (!refusal) return null;
  return (
    <>
      <Banner tone="danger" message={refusal.message} />
      {refusal.untilMs !== undefined && <LockCountdown untilMs={refusal.untilMs} />}
    </>
  );
}
