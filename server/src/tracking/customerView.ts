import {
  distanceM,
  hasEnded,
  isActive,
  isOnBoard,
  maskAddress,
  mayShowPosition,
  OFF_ROUTE_M,
  type RoadAhead,
  type Tracking,
  type TrackingProgress,
} from '@pannier/domain';

import type { Arrival } from '../routing';
import type { TrackingRow, WhereaboutsRow } from './rows';

const NO_PROGRESS = {
  position: null,
  heading: null,
  etaAt: null,
  etaRange: null,
  stopsFirst: false,
  roadId: null,
};

function placesOf(row: WhereaboutsRow): NonNullable<Tracking['places']> {
  return {
    store: { lat: row.storeLat, lng: row.storeLng },
    door: { lat: row.dropLat, lng: row.dropLng },
  };
}

function shownPosition(row: WhereaboutsRow): Tracking['position'] {
  const { position, heardAt, pickedUpAt, otherDoors } = row;
  if (!isOnBoard(row.state) || !position || !heardAt || !pickedUpAt) return null;
  if (!mayShowPosition({ position, heardAt, pickedUpAt, otherDoors, ...placesOf(row) }))
    return null;
  return { ...position, at: new Date(position.at).toISOString() };
}

/** Arrivals can take seconds. A row that is as old may be of an order that has ended since. */
export function progressView(row: WhereaboutsRow, arrivals: Arrival[]): TrackingProgress {
  const arrival = isActive(row.state) && arrivals.find(({ orderId }) => orderId === row.id);
  if (!arrival) return { ...NO_PROGRESS, asOf: row.readAt };
  const position = arrival.afterAnotherCustomer ? null : shownPosition(row);
  return {
    asOf: row.readAt,
    position,
    heading: position && row.heading,
    etaAt: arrival.etaAt,
    etaRange: { earliestAt: arrival.earliestAt, latestAt: arrival.latestAt },
    stopsFirst: isOnBoard(row.state) ? !arrival.isNext : arrival.afterAnotherCustomer,
    roadId: position && (arrival.roadAhead?.id ?? null),
  };
}

export function roadView(row: WhereaboutsRow, arrivals: Arrival[]): RoadAhead {
  const { position } = progressView(row, arrivals);
  const points = arrivals.find(({ orderId }) => orderId === row.id)?.roadAhead?.points() ?? [];
  // A road that starts anywhere else could start at the previous customer's door.
  const startsAtRider = position && points[0] && distanceM(points[0], position) <= OFF_ROUTE_M;
  return { points: startsAtRider ? points : [] };
}

export function customerView(row: TrackingRow, arrivals: Arrival[]): Tracking {
  return {
    ...progressView(row, arrivals),
    state: row.state,
    pin: row.deliveryPin,
    platformRef: row.platformRef,
    storeName: row.storeName,
    maskedAddress: maskAddress(row.dropAddress, row.dropArea).address,
    places: hasEnded(row.state) ? null : placesOf(row),
    items: row.items,
    dueAt: row.dueAt,
    timezone: row.timezone,
    timeline: row.timeline,
    rider: row.rider,
    closeBy: row.closeBy,
    waitEndsAt: row.waitEndsAt,
    hasPhoto: row.hasPhoto,
    rating: row.rating,
  };
}
