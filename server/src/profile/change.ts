import type { EmergencyContact, ProfileChange, Rider } from '@pannier/domain';

import type { Sql } from '../database';
import { ApiError } from '../http';
import { toE164 } from '../phoneNumbers';
import { holdRider, readRider } from '../riders';

function contactFields(contact: EmergencyContact | null, country: string): Partial<Rider> {
  if (!contact) {
    return {
      emergencyContactName: null,
      emergencyContactPhone: null,
      emergencyDialsFirst: 'services',
    };
  }
  const phone = toE164(contact.phone, country);
  if (phone) return { emergencyContactName: contact.name, emergencyContactPhone: phone };
  const message = 'Check this phone number. One from abroad starts with + and its country code.';
  throw new ApiError(422, 'bad_phone', message);
}

export async function changeProfile(
  tx: Sql,
  riderId: string,
  { emergencyContact, ...change }: ProfileChange,
): Promise<Rider> {
  await holdRider(tx, riderId);
  const before = await readRider(tx, riderId);
  const rider: Rider = {
    ...before,
    ...change,
    ...(emergencyContact !== undefined && contactFields(emergencyContact, before.zone.country)),
  };
  if (rider.emergencyDialsFirst === 'contact' && !rider.emergencyContactPhone) {
    throw new ApiError(422, 'no_contact', 'Add an emergency contact first.');
  }
  await tx.run(
    `UPDATE riders
        SET vehicle_type = $2, emergency_contact_name = $3, emergency_contact_phone = $4,
            emergency_dials_first = $5, notify_offers = $6, notify_support = $7, notify_earnings = $8
      WHERE id = $1`,
    [
      riderId,
      rider.vehicleType,
      rider.emergencyContactName,
      rider.emergencyContactPhone,
      rider.emergencyDialsFirst,
      rider.notifyOffers,
      rider.notifySupport,
      rider.notifyEarnings,
    ],
  );
  return rider;
}
