import {
  blurPoint,
  distanceM,
  isActive,
  maskAddress,
  MAX_WRONG_PINS,
  type Order,
  type Point,
  priorityScore,
} from '@pannier/domain';

import type { OrderRow } from './rows';

/** A rider's last known position as a column, for a statement that has joined `rider_positions`. */
export const RIDER_POSITION = `
  CASE WHEN rider_positions.lat IS NOT NULL
       THEN json_build_object('lat', rider_positions.lat, 'lng', rider_positions.lng)
  END AS rider_position`;

/** What a rider may know of an order. Fields are named one by one, so a new column stays hidden. */
export function riderView(row: OrderRow): Order {
  const carried = isActive(row.state);
  const masked = maskAddress(row.dropAddress, row.dropArea);
  const door = { lat: row.dropLat, lng: row.dropLng };
  const drop = carried ? door : blurPoint(door);
  return {
    id: row.id,
    version: row.version,
    platformRef: row.platformRef,
    state: row.state,
    riderId: row.riderId,
    storeName: row.storeName,
    storeAddress: row.storeAddress,
    storeLat: row.storeLat,
    storeLng: row.storeLng,
    pickupCode: carried ? row.pickupCode : null,
    pickupNotes: carried ? row.pickupNotes : null,
    dropLat: drop.lat,
    dropLng: drop.lng,
    dropAddress: carried ? row.dropAddress : masked.address,
    maskedAddress: masked.address,
    dropArea: masked.area,
    customerFirstName: row.customerFirstName,
    notes: carried ? row.notes : null,
    items: row.items,
    urgent: row.urgent,
    priorityScore: priorityScore(row, Date.parse(row.readAt)),
    dueAt: row.dueAt,
    createdAt: row.createdAt,
    offerExpiresAt: row.offerExpiresAt,
    basePay: row.basePay,
    currency: row.currency,
    distanceToStoreM: null,
    tripDistanceM: Math.round(distanceM({ lat: row.storeLat, lng: row.storeLng }, drop)),
    pinTriesLeft: MAX_WRONG_PINS - row.wrongPinTries.length,
    timeline: row.timeline,
  };
}

export function metresToStore(position: Point | null, row: OrderRow): number | null {
  return position && Math.round(distanceM(position, { lat: row.storeLat, lng: row.storeLng }));
}
