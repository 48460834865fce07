import moment from 'moment';
import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import { useClockReading } from '@/src/hooks/useClockReading';

interface AgeBannerProps {
  asOf: string;
  offline: boolean;
}

export function AgeBanner({ asOf, offline }: AgeBannerProps): ReactElement {
  const age = useClockReading((nowMs) => moment(asOf).from(nowMs, true));
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={`${offline ? 'No connection' : 'Could not update'}. These figures are from ${age} ago.`}
    />
  );
}
