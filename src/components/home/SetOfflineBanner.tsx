import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import { useTimes } from '@/src/hooks/useTimes';

interface SetOfflineBannerProps {
  at: string;
}

export function SetOfflineBanner({ at }: SetOfflineBannerProps): ReactElement {
  const { dayAndClock } = useTimes();
  return (
    <Banner
      icon="moon"
      title="You were set offline"
      message={`${dayAndClock(at)}: your phone had been out of touch for half an hour. Go online when you are ready.`}
    />
  );
}
