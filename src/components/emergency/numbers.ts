import type { Rider } from '@pannier/domain';

// Mobile networks route this one everywhere. It serves until the rider's zone is known.
const WORLDWIDE_NUMBER = '112';

export function servicesNumber(rider: Rider | undefined): string {
  return rider?.zone.emergencyNumber ?? WORLDWIDE_NUMBER;
}

/** The number that one tap on Emergency dials. */
export function firstNumber(rider: Rider | undefined): string {
  const contact = rider?.emergencyDialsFirst === 'contact' ? rider.emergencyContactPhone : null;
  return contact ?? servicesNumber(rider);
}
