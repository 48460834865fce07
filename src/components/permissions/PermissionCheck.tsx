import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/src/components/ui';
import { usePermissions } from '@/src/store';

import { usePermissionMends } from './usePermissionMends';

const NOT_ALLOWED = 'Not allowed';

export function PermissionCheck(): ReactElement {
  const { location, notifications } = usePermissions();
  const mends = usePermissionMends();
  const checks = [
    {
      title: 'Location',
      icon: 'navigate-outline',
      mend: mends.foreground,
      fault:
        (location.foreground !== 'granted' && NOT_ALLOWED) ||
        (!location.switchedOn && 'Switched off') ||
        (!location.precise && 'Only approximate'),
    },
    {
      title: 'Background location',
      icon: 'phone-portrait-outline',
      mend: location.foreground === 'granted' ? mends.background : mends.foreground,
      fault: location.background !== 'granted' && NOT_ALLOWED,
    },
    {
      title: 'Notifications',
      icon: 'notifications-outline',
      mend: mends.notifications,
      fault: notifications !== 'granted' && NOT_ALLOWED,
    },
  ] as const;

  return (
    <RowGroup title="Phone permissions">
      {checks.map(({ fault, mend, ...row }) =>
        fault ? (
          <Row
            key={row.title}
            {...row}
            detail={fault}
            badge={{ tone: 'warning', label: mend.label }}
            onPress={mend.onPress}
          />
        ) : (
          <Row
            key={row.title}
            {...row}
            badge={{ tone: 'success', icon: 'checkmark', label: 'Allowed' }}
          />
        ),
      )}
    </RowGroup>
  );
}
