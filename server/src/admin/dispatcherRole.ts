import pg from 'pg';

import type { Sql } from '../database';

const GRANTS = [
  'USAGE ON SCHEMA public',
  'SELECT ON orders, riders, status_events, ratings, deletion_requests',
  `INSERT (platform_ref, store_name, store_address, store_lat, store_lng, pickup_code, pickup_notes,
           drop_address, drop_area, drop_lat, drop_lng, customer_id, customer_first_name,
           customer_phone, notes, items, urgent, due_at, base_pay, currency, delivery_pin, rider_id,
           offer_expires_at)
     ON orders`,
  'UPDATE (state, rider_id, offer_expires_at) ON orders',
  'INSERT (platform_ref, rider_id, type, amount, order_id) ON transactions',
  // ON CONFLICT (platform_ref) reads the column.
  'SELECT (platform_ref) ON transactions',
];

/** Leaves an existing role with what the dispatcher needs on Pannier's tables, and nothing more. */
export async function grantDispatcher(tx: Sql, role: string): Promise<void> {
  const found = await tx.first<{ owns: boolean }>(
    `SELECT pg_has_role(oid, (SELECT relowner FROM pg_class WHERE oid = 'orders'::regclass),
                        'MEMBER') AS owns
       FROM pg_roles WHERE rolname = $1`,
    [role],
  );
  const name = pg.escapeIdentifier(role);
  if (!found) throw new Error(`There is no such role. First run: CREATE ROLE ${name} LOGIN;`);
  if (found.owns) {
    throw new Error(`${name} has the server's own rights. Give the dispatcher a role of its own.`);
  }
  await tx.run(`REVOKE ALL ON ALL TABLES IN SCHEMA public FROM ${name}`);
  for (const grant of GRANTS) await tx.run(`GRANT ${grant} TO ${name}`);
}
