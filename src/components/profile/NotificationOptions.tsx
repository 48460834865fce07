import type { Rider } from '@pannier/domain';
import type { ReactElement } from 'react';

import { RowGroup, SwitchRow } from '@/src/components/ui';

import { useProfileChange } from './useProfileChange';

const OPTIONS = [
  { field: 'notifyOffers', icon: 'bag-handle-outline', title: 'New offers' },
  { field: 'notifySupport', icon: 'chatbubbles-outline', title: 'Support replies' },
  { field: 'notifyEarnings', icon: 'wallet-outline', title: 'Tips and payouts' },
] as const;

interface NotificationOptionsProps {
  rider: Rider;
}

export function NotificationOptions({ rider }: NotificationOptionsProps): ReactElement {
  const { shown, change } = useProfileChange(rider);
  return (
    <RowGroup title="Notify me about" note="You are always told when an order is cancelled.">
      {OPTIONS.map(({ field, ...row }) => (
        <SwitchRow
          key={field}
          {...row}
          value={shown[field]}
          onChange={(on) => change({ [field]: on })}
        />
      ))}
    </RowGroup>
  );
}
