import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '@/src/components/ui';
import { useLocationProblem } from '@/src/store';

import { usePermissionMends } from './usePermissionMends';

const BANNERS = {
  denied: {
    tone: 'danger',
    title: 'Location is not allowed',
    message: 'Pannier needs your location before you can go online.',
  },
  switchedOff: {
    tone: 'danger',
    title: 'Location is switched off',
    message: "Switch it on in your phone's settings to get orders and directions.",
  },
  approximate: {
    tone: 'warning',
    title: 'Location is only approximate',
    message: 'Turn on precise location, or directions will be wrong.',
  },
  foregroundOnly: {
    tone: 'warning',
    title: 'Background location is off',
    message: 'Allow it all the time, so customers can follow you while your phone is locked.',
  },
} satisfies Record<string, BannerProps>;

export function LocationBanner(): ReactElement | null {
  const problem = useLocationProblem();
  const { foreground, background } = usePermissionMends();
  if (!problem) return null;
  const action = problem === 'foregroundOnly' ? background : foreground;
  return <Banner icon="location" action={action} {...BANNERS[problem]} />;
}
