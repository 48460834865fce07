import type { Database } from '../../database';
import { addMessage, openTicket } from '../tickets';

const SILENCE_LIMIT_MIN = 10;
// After a carrier's outage the rest follow on later runs, each well within its lease.
const TICKETS_PER_RUN = 500;
// Those of two orders, which can arrive in any sequence.
const LATEST_STEPS = 10;

/** Opens one ticket for each silence of a rider who has an order. The order stays theirs. */
export async function reportSilentRiders(db: Database): Promise<void> {
  const silent = await db.rows<{ riderId: string; orderId: string; occasion: string }>(
    `SELECT riders.id AS rider_id, silence.occasion,
            (SELECT id FROM orders WHERE rider_id = riders.id AND ended_at IS NULL AND is_active(state)
              ORDER BY due_at LIMIT 1) AS order_id
       FROM riders
       LEFT JOIN rider_positions ON rider_id = riders.id,
            LATERAL (SELECT greatest(heard_at, max(received_at)) AS at
                       FROM (SELECT received_at FROM status_events WHERE rider_id = riders.id
                              ORDER BY corrected_at DESC LIMIT $3) steps) last_sign,
            concat('silence:', riders.id, ':', extract(epoch FROM last_sign.at)) silence (occasion)
      WHERE active_orders > 0
        AND (heard_at IS NULL OR heard_at < now() - $1 * interval '1 minute')
        AND last_sign.at < now() - $1 * interval '1 minute'
        AND NOT EXISTS (SELECT FROM support_tickets WHERE occasion = silence.occasion)
      LIMIT $2`,
    [SILENCE_LIMIT_MIN, TICKETS_PER_RUN, LATEST_STEPS],
  );
  for (const rider of silent) {
    await db.transaction(async (tx) => {
      const ticket = await openTicket(tx, { ...rider, category: 'delay', subject: 'No signal' });
      await addMessage(tx, ticket, {
        author: 'system',
        clientId: 'silence',
        text: `The phone has sent nothing for ${SILENCE_LIMIT_MIN} minutes during an order. Support will check that all is well.`,
      });
    });
  }
}
