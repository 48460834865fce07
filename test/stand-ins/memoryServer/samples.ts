import { randomUUID } from 'node:crypto';

import { MINUTE_MS, type Order, type Rider } from '@pannier/domain';

export const PASSWORD = 'correct horse battery';
export const CODE = '246810';
export const PIN = '4821';

export const inMinutes = (minutes: number) =>
  new Date(Date.now() + minutes * MINUTE_MS).toISOString();

export function sampleRider(details: Partial<Rider> = {}): Rider {
  return {
    id: randomUUID(),
    displayName: 'Sam Rider',
    phone: '+33612345678',
    email: 'sam@pannier.test',
    vehicleType: 'bike',
    status: 'online',
    onDuty: true,
    setOfflineAt: null,
    zoneId: 'centre',
    zone: {
      id: 'centre',
      name: 'Centre',
      center: { lat: 48.8566, lng: 2.3522 },
      radiusKm: 5,
      timezone: 'Europe/Paris',
      currency: 'EUR',
      country: 'FR',
      emergencyNumber: '112',
    },
    emergencyContactName: null,
    emergencyContactPhone: null,
    emergencyDialsFirst: 'services',
    notifyOffers: true,
    notifySupport: true,
    notifyEarnings: true,
    ratingAvg: null,
    createdAt: inMinutes(-60),
    ...details,
  };
}

export function sampleOrder(details: Partial<Order> = {}): Order {
  return {
    id: randomUUID(),
    version: 1,
    platformRef: 'A-1042',
    state: 'offered',
    riderId: null,
    storeName: 'Marché Rivoli',
    storeAddress: '3 Rue de Rivoli',
    storeLat: 48.8566,
    storeLng: 2.3522,
    pickupCode: 'B17',
    pickupNotes: null,
    dropLat: 48.86913,
    dropLng: 2.33127,
    dropAddress: 'Flat 4B, 12 Rue de la Paix, Paris',
    maskedAddress: 'Rue de la Paix, Paris',
    dropArea: 'Paris',
    customerFirstName: 'Camille',
    notes: 'Ring twice.',
    items: [{ name: 'Rice', qty: 2, perishable: false }],
    urgent: false,
    priorityScore: 30,
    dueAt: inMinutes(30),
    createdAt: inMinutes(0),
    offerExpiresAt: inMinutes(1),
    basePay: 650,
    currency: 'EUR',
    distanceToStoreM: 400,
    tripDistanceM: 2070,
    pinTriesLeft: 3,
    timeline: [],
    ...details,
  };
}
