import { formatMoney } from '@pannier/domain';

import type { Sql } from '../database';
import type { App } from '../http';
import { pushToRiders } from '../riders';

interface PlatformCredit {
  riderId: string;
  type: 'tip' | 'bonus';
  amount: number;
  currency: string;
  storeName: string | null;
}

async function announceCredit(sql: Sql, transactionId: string): Promise<void> {
  const credits = await sql.rows<PlatformCredit>(
    `SELECT rider_id, type, amount, currency,
            (SELECT store_name FROM orders WHERE orders.id = order_id)
       FROM transactions JOIN riders ON riders.id = rider_id JOIN zones ON zones.id = zone_id
      WHERE transactions.id = $1`,
    [transactionId],
  );
  await pushToRiders(
    sql,
    credits.map(({ riderId, type, amount, currency, storeName }) => ({
      riderId,
      kind: 'earnings',
      occasion: transactionId,
      path: 'earnings',
      title: `New ${type}: ${formatMoney(amount, currency)}`,
      body: storeName ? `For your delivery from ${storeName}.` : 'It is in your balance now.',
    })),
  );
}

/** Tells riders of what the ledger's triggers announce: on the socket, and by push for new money. */
export function registerEarningsFeed({ bus, sockets, jobs, db }: App): void {
  for (const resource of ['earnings', 'history'] as const) {
    bus.on(resource, (riderIds) => {
      for (const id of riderIds) sockets.send('rider', id, { type: 'changed', resource });
    });
  }
  jobs.handle('credit.announce', ({ key }) => announceCredit(db, key));
}
