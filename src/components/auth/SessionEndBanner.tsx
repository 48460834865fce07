import { ERASURE_DELAY_DAYS } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '@/src/components/ui';
import { useSession } from '@/src/store';

const BANNERS = {
  expired: {
    tone: 'warning',
    title: 'You were signed out',
    message: 'Sign in again to carry on. Anything not yet sent is safe on this phone.',
  },
  deleted: {
    tone: 'success',
    title: 'Your account is closed',
    message: `Your data will be erased in ${ERASURE_DELAY_DAYS} days. Thank you for riding.`,
  },
} satisfies Record<string, BannerProps>;

export function SessionEndBanner(): ReactElement | null {
  const { endedBecause } = useSession();
  return endedBecause && <Banner {...BANNERS[endedBecause]} />;
}
