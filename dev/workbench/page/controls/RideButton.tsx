import { pause, play } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Action } from '../ui';
import type { Ride } from '../useRide';

export interface RideButtonProps {
  ride: Ride;
  label: string;
}

export function RideButton({ ride, label }: RideButtonProps): ReactElement {
  return (
    <Action
      look="primary"
      icon={ride.riding ? pause : play}
      task={ride.riding ? ride.stop : ride.start}
    >
      {ride.riding ? 'Stop riding' : label}
    </Action>
  );
}
