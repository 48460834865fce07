import { type DeletionRequest, ERASURE_DELAY_DAYS } from '@pannier/domain';

import { disableAccount } from '../auth';
import type { Database, Sql } from '../database';
import { payOutClosingBalance } from '../earnings';
import { ApiError } from '../http';
import { holdRider } from '../riders';
import { eraseSupportHistory } from '../support';

const PINGS_PER_PASS = 10_000;

/** Each statement takes the rider's id. Their steps, stars and ledger stay, under that id alone. */
const ERASURES = [
  `UPDATE riders
      SET display_name = 'Former rider', phone = NULL, email = NULL, payee_ref = NULL,
          emergency_contact_name = NULL, emergency_contact_phone = NULL, rating_avg = NULL,
          erased_at = now()
    WHERE id = $1`,
  'UPDATE accounts SET password_hash = NULL, password_code_hash = NULL WHERE id = $1',
  'UPDATE status_events SET lat = NULL, lng = NULL, note = NULL WHERE rider_id = $1',
  `UPDATE proofs_of_delivery SET note = NULL
    WHERE order_id IN (SELECT id FROM orders WHERE rider_id = $1 AND state = 'delivered')`,
  'UPDATE ratings SET feedback = NULL WHERE rider_id = $1 AND feedback IS NOT NULL',
  'UPDATE payouts SET failure_reason = NULL WHERE rider_id = $1',
  'DELETE FROM refused_work WHERE rider_id = $1',
  'DELETE FROM photos WHERE rider_id = $1',
  'DELETE FROM rider_positions WHERE rider_id = $1',
  'DELETE FROM sign_in_challenges WHERE account_id = $1',
  'DELETE FROM sessions WHERE account_id = $1',
  'DELETE FROM stored_replies WHERE account_id = $1',
  `UPDATE deletion_requests SET state = 'done', completed_at = now() WHERE rider_id = $1`,
];

/** Accepting an order holds the rider too, so only one of the two can succeed. */
export async function requestDeletion(tx: Sql, riderId: string): Promise<DeletionRequest> {
  const rider = await holdRider(tx, riderId);
  if (rider.activeOrders > 0) {
    throw new ApiError(409, 'order_active', 'Finish your active order before deleting your data.');
  }
  await disableAccount(tx, riderId);
  await tx.run('INSERT INTO deletion_requests (rider_id) VALUES ($1) ON CONFLICT DO NOTHING', [
    riderId,
  ]);
  await payOutClosingBalance(tx, riderId);
  return tx.one('SELECT requested_at, state FROM deletion_requests WHERE rider_id = $1', [riderId]);
}

/**
 * Does one bounded piece of the oldest due erasure, and gives whether there was any to do. The
 * request stays pending until the last piece commits, so a crash only delays it.
 */
export async function eraseNextDueRider(db: Database): Promise<boolean> {
  const due = await db.first<{ riderId: string }>(
    `SELECT rider_id FROM deletion_requests
      WHERE state = 'pending' AND requested_at <= now() - $1 * interval '1 day'
      ORDER BY requested_at LIMIT 1`,
    [ERASURE_DELAY_DAYS],
  );
  if (!due) return false;
  const { riderId } = due;

  const erasedPings = await db.run(
    `DELETE FROM location_pings
      WHERE rider_id = $1 AND corrected_at <= coalesce((
        SELECT corrected_at FROM location_pings WHERE rider_id = $1
         ORDER BY corrected_at OFFSET $2 LIMIT 1
      ), 'infinity')`,
    [riderId, PINGS_PER_PASS],
  );
  if (erasedPings > 0) return true;

  await db.transaction(async (tx) => {
    await holdRider(tx, riderId);
    // Tips can come after the request, and this is the last moment that the payee is known.
    await payOutClosingBalance(tx, riderId);
    await eraseSupportHistory(tx, riderId);
    for (const statement of ERASURES) await tx.run(statement, [riderId]);
  });
  return true;
}
