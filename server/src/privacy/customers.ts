import { countOf } from '@pannier/domain';

import type { Sql } from '../database';
import { eraseQuotedDetails } from './quotes';

/** Each statement takes the ids of ended orders. The store, the steps, stars and pay stay. */
const ERASURES = [
  `UPDATE orders
      SET customer_id = 'erased', customer_first_name = '', customer_phone = NULL, items = '[]',
          drop_address = 'Erased', drop_area = NULL, drop_lat = store_lat, drop_lng = store_lng,
          notes = NULL, pickup_notes = NULL, pickup_code = platform_ref,
          customer_erased_at = clock_timestamp()
    WHERE id = ANY ($1)`,
  'UPDATE status_events SET lat = NULL, lng = NULL, note = NULL WHERE order_id = ANY ($1)',
  'UPDATE refused_work SET lat = NULL, lng = NULL, note = NULL WHERE order_id = ANY ($1)',
  'UPDATE proofs_of_delivery SET note = NULL WHERE order_id = ANY ($1)',
  'UPDATE ratings SET feedback = NULL WHERE order_id = ANY ($1)',
  'DELETE FROM photos WHERE order_id = ANY ($1)',
  'DELETE FROM stored_replies WHERE order_id = ANY ($1)',
];

export async function eraseCustomerDetails(tx: Sql, orderIds: string[]): Promise<void> {
  await tx.run('SELECT FROM orders WHERE id = ANY ($1) ORDER BY id FOR UPDATE', [orderIds]);
  await eraseQuotedDetails(tx, orderIds);
  for (const statement of ERASURES) await tx.run(statement, [orderIds]);
}

/** Erases a customer from all their orders, and gives how many those were. */
export async function eraseCustomer(tx: Sql, customerId: string): Promise<number> {
  const orders = await tx.rows<{ id: string; endedAt: string | null }>(
    'SELECT id, ended_at FROM orders WHERE customer_id = $1 AND customer_erased_at IS NULL',
    [customerId],
  );
  const underWay = orders.filter((order) => !order.endedAt).map((order) => order.id);
  if (underWay.length > 0) {
    throw new Error(
      `Nothing was erased: this customer has ${countOf(underWay.length, 'order')} under way (${underWay.join(', ')}). Wait for the end, or cancel first.`,
    );
  }
  await eraseCustomerDetails(
    tx,
    orders.map((order) => order.id),
  );
  return orders.length;
}
