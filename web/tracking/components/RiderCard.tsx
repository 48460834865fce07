import { distanceM, formatDistance, type Tracking, type Vehicle } from '@pannier/domain';
import { bicycle, car } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Card } from '../../shared';
import { FactRow } from './FactRow';

// Ionicons has none.
const SCOOTER = `<svg viewBox="0 0 512 512" fill="none" stroke-width="32" stroke-linecap="round" stroke-linejoin="round">
  <circle cx="408" cy="368" r="60"/>
  <path d="M72 368a60 60 0 0 0 120 0M288 96h64l44 152-96 88H56M112 176h104"/>
  <path fill="currentColor" d="M48 336v-24a80 80 0 0 1 80-80h88v104z"/>
</svg>`;

const VEHICLES: Record<Vehicle, { icon: string; words: string }> = {
  bike: { icon: bicycle, words: 'By bike' },
  motorbike: { icon: SCOOTER, words: 'By motorbike' },
  car: { icon: car, words: 'By car' },
};

export interface RiderCardProps {
  tracking: Tracking;
  rider: NonNullable<Tracking['rider']>;
}

/** In words, for when there is no map or no marker. */
function whereabouts({ state, position, places }: Tracking): string {
  if (state === 'near_customer') return 'at your door';
  if (position && places) return `${formatDistance(distanceM(position, places.door))} away`;
  return state === 'picked_up' ? 'on the map soon' : 'on the map after pick-up';
}

export function RiderCard({ tracking, rider }: RiderCardProps): ReactElement {
  const { icon, words } = VEHICLES[rider.vehicle];
  return (
    <Card>
      <FactRow
        icon={icon}
        title={`${rider.firstName} is your rider`}
        detail={`${words} · ${whereabouts(tracking)}`}
      />
    </Card>
  );
}
