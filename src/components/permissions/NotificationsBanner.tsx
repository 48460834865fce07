import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import { usePermissions } from '@/src/store';

import { usePermissionMends } from './usePermissionMends';

export function NotificationsBanner(): ReactElement | null {
  const { notifications } = usePermissions();
  const mends = usePermissionMends();
  if (notifications === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      message="You will only see new offers while Pannier is open."
      action={mends.notifications}
    />
  );
}
