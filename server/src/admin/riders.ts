import type { Vehicle } from '@pannier/domain';

import { createAccount, type NewAccount } from '../auth';
import type { Sql } from '../database';

export interface NewRider {
  name: string;
  /** In E.164 form. */
  phone: string;
  email?: string | undefined;
  vehicle: Vehicle;
  zone: string;
  payeeRef?: string | undefined;
}

export async function addRider(tx: Sql, rider: NewRider, password?: string): Promise<NewAccount> {
  const account = await createAccount(tx, 'rider', password);
  await tx.run(
    `INSERT INTO riders (id, display_name, phone, email, vehicle_type, zone_id, payee_ref)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [account.id, rider.name, rider.phone, rider.email, rider.vehicle, rider.zone, rider.payeeRef],
  );
  return account;
}
