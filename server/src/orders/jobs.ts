import { formatMoney, OFFER_LIFE_S } from '@pannier/domain';

import type { Sql } from '../database';
import type { App } from '../http';
import { pushToRiders } from '../riders';
import { readOrder } from './rows';

interface Withdrawal {
  orderId: string;
  riderId: string;
}

async function returnExpiredOffer(sql: Sql, orderId: string): Promise<void> {
  await sql.run(
    `UPDATE orders SET rider_id = NULL
      WHERE id = $1 AND state = 'offered' AND rider_id IS NOT NULL AND offer_expires_at <= now()`,
    [orderId],
  );
}

/** Pushes an offer to those of its riders whose app has not shown it to them. */
async function ringOffer(sql: Sql, orderId: string): Promise<void> {
  const riders = await sql.rows<{ riderId: string }>(
    `SELECT rider_id FROM live_offers WHERE order_id = $1
     EXCEPT SELECT rider_id FROM offer_replies WHERE order_id = $1`,
    [orderId],
  );
  if (riders.length === 0) return;
  const order = await readOrder(sql, orderId);
  await pushToRiders(
    sql,
    riders.map(({ riderId }) => ({
      riderId,
      orderId,
      kind: 'offer',
      occasion: `${orderId} ${order.offerExpiresAt}`,
      expiresAt: order.offerExpiresAt,
      title: `New offer: ${formatMoney(order.basePay, order.currency)}`,
      body: `Pick up at ${order.storeName}. An offer lasts ${OFFER_LIFE_S} seconds.`,
      path: `orders/${orderId}`,
    })),
  );
}

async function tellOfWithdrawal(sql: Sql, occasion: string, withdrawal: Withdrawal): Promise<void> {
  const { storeName, state } = await readOrder(sql, withdrawal.orderId);
  await pushToRiders(sql, [
    {
      ...withdrawal,
      kind: 'order_cancelled',
      occasion,
      title: state === 'cancelled' ? 'Order cancelled' : 'Order taken back',
      body: `You no longer need to deliver the order from ${storeName}.`,
      path: '',
    },
  ]);
}

/** The work that the triggers on `orders` schedule. */
export function registerOrderJobs({ jobs, db, gateways }: App): void {
  jobs.handle('offer.expire', ({ key }) => returnExpiredOffer(db, key));
  jobs.handle('offer.ring', async ({ key }) => gateways.push && ringOffer(db, key));
  jobs.handle<Withdrawal>('order.withdrawn', (job) => tellOfWithdrawal(db, job.key, job.payload));
}
