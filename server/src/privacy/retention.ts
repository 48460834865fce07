import type { Database } from '../database';
import { dropOldPingDays } from '../pings';
import type { Settings } from '../settings';
import { eraseCustomerDetails } from './customers';

// Few enough that no live write waits long on a row that retention holds.
const ROWS_PER_PASS = 200;
const STORED_REPLY_DAYS = 7;

interface Expiry {
  table: string;
  /** The column from which a row's age counts. */
  since: string;
  days: number;
  only?: string;
}

function deleteExpired(
  db: Database,
  { table, since, days, only = 'true' }: Expiry,
): Promise<number> {
  return db.run(
    `DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
       SELECT ctid FROM ${table} WHERE ${only} AND ${since} < now() - $1 * interval '1 day'
        LIMIT $2 FOR UPDATE SKIP LOCKED
     ))`,
    [days, ROWS_PER_PASS],
  );
}

/** An order that the dispatcher left as an offer would never end, and so keep its customer. */
function cancelForgottenOffers(db: Database, days: number): Promise<number> {
  return db.run(
    `UPDATE orders SET state = 'cancelled', ended_at = offer_expires_at WHERE id IN (
       SELECT id FROM orders
        WHERE state = 'offered' AND rider_id IS NULL
          AND greatest(offer_expires_at, due_at) < now() - $1 * interval '1 day'
        LIMIT $2 FOR UPDATE SKIP LOCKED
     )`,
    [days, ROWS_PER_PASS],
  );
}

function eraseOldCustomers(db: Database, days: number): Promise<number> {
  return db.transaction(async (tx) => {
    const orders = await tx.rows<{ id: string }>(
      `SELECT id FROM orders
        WHERE customer_erased_at IS NULL AND ended_at < now() - $1 * interval '1 day'
        LIMIT $2 FOR UPDATE SKIP LOCKED`,
      [days, ROWS_PER_PASS],
    );
    const orderIds = orders.map((order) => order.id);
    if (orderIds.length > 0) await eraseCustomerDetails(tx, orderIds);
    return orderIds.length;
  });
}

/** An erased rider's ledger goes once its years are up, unless money is still owed or on its way. */
function deleteOldLedger(db: Database, years: number): Promise<number> {
  return db.transaction(async (tx) => {
    const rider = await tx.first<{ id: string }>(
      `SELECT id FROM riders JOIN balances ON rider_id = id
        WHERE erased_at < now() - $1 * interval '1 year' AND available <= 0
          AND NOT EXISTS (SELECT FROM payouts WHERE rider_id = riders.id AND settled_at IS NULL)
        LIMIT 1`,
      [years],
    );
    if (!rider) return 0;
    for (const table of ['agent_actions', 'payouts', 'transactions', 'balances']) {
      await tx.run(`DELETE FROM ${table} WHERE rider_id = $1`, [rider.id]);
    }
    return 1;
  });
}

/** Removes a bounded share of what has passed its retention period. Gives whether there was any. */
export async function applyRetention(db: Database, settings: Settings): Promise<boolean> {
  const { PHOTO_RETENTION_DAYS, CUSTOMER_RETENTION_DAYS } = settings;
  const removed = [
    await deleteExpired(db, {
      table: 'stored_replies',
      since: 'created_at',
      days: STORED_REPLY_DAYS,
    }),
    await deleteExpired(db, { table: 'photos', since: 'created_at', days: PHOTO_RETENTION_DAYS }),
    await deleteExpired(db, {
      table: 'support_tickets',
      only: `queue = 'closed' AND payout_id IS NULL`,
      since: 'queued_at',
      days: CUSTOMER_RETENTION_DAYS,
    }),
    await db.run(
      'UPDATE agent_actions SET reason = NULL WHERE ticket_id IS NULL AND reason IS NOT NULL',
    ),
    await cancelForgottenOffers(db, CUSTOMER_RETENTION_DAYS),
    await eraseOldCustomers(db, CUSTOMER_RETENTION_DAYS),
    await deleteOldLedger(db, settings.LEDGER_RETENTION_YEARS),
  ];
  if (removed.some((rows) => rows > 0)) return true;
  await dropOldPingDays(db, settings.PING_RETENTION_DAYS);
  return false;
}
