import { isActive, type Point } from '@pannier/domain';
import { createContext, use } from 'react';

import type { OrderRow } from '../rows';
import type { Login, Snapshot } from '../snapshot';

export const SnapshotContext = createContext<Snapshot | null>(null);

export interface Scene extends Snapshot {
  /** Where a handset is before it has been moved. */
  home: Point;
  /** Who is signed in on the handset. */
  rider: Login | undefined;
  /** That rider's order in hand, or else their latest. */
  order: OrderRow | undefined;
}

export function useScene(): Scene {
  const snapshot = use(SnapshotContext);
  if (!snapshot) throw new Error('useScene needs a SnapshotContext above it');
  const rider = snapshot.riders.find(({ onHandset }) => onHandset);
  const own = snapshot.orders.filter(({ riderId }) => riderId === rider?.id);
  const order =
    own.find(({ state }) => isActive(state)) ?? own.find(({ state }) => state !== 'offered');
  return { ...snapshot, home: snapshot.zone.center, rider, order };
}
