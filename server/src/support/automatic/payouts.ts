import { formatMoney } from '@pannier/domain';

import type { Database } from '../../database';
import { PAYOUT_IS_STUCK } from '../../earnings';
import { addMessage, openTicket } from '../tickets';

// After a provider's outage the rest follow on later runs, each well within its lease.
const TICKETS_PER_RUN = 500;

const TROUBLES = [
  {
    name: 'stuck',
    condition: PAYOUT_IS_STUCK,
    subject: 'Payout is taking too long',
    describe: (sum: string): string =>
      `The payout of ${sum} has not been confirmed after an hour. The money stays reserved while support asks the provider.`,
  },
  {
    name: 'unpaid',
    condition: `closing AND payouts.status = 'failed'`,
    subject: 'Closing payout failed',
    describe: (sum: string): string =>
      `The last payout of this deleted account failed. The ${sum} is still owed and stays in the ledger.`,
  },
];

export async function reportTroubledPayouts(db: Database): Promise<void> {
  for (const { name, condition, subject, describe } of TROUBLES) {
    const payouts = await db.rows<{
      id: string;
      riderId: string;
      amount: number;
      currency: string;
    }>(
      `SELECT payouts.id, rider_id, amount, currency
         FROM payouts JOIN riders ON riders.id = rider_id JOIN zones ON zones.id = zone_id
        WHERE ${condition}
          AND NOT EXISTS (SELECT FROM support_tickets WHERE occasion = $1 || payouts.id::text)
        LIMIT $2`,
      [`${name}:`, TICKETS_PER_RUN],
    );
    for (const { id, riderId, amount, currency } of payouts) {
      await db.transaction(async (tx) => {
        const about = { riderId, payoutId: id, subject, occasion: `${name}:${id}` };
        const ticket = await openTicket(tx, { ...about, category: 'payment' });
        const text = describe(formatMoney(amount, currency));
        await addMessage(tx, ticket, { author: 'system', clientId: name, text });
      });
    }
  }
}
