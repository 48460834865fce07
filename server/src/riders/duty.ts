import type { Sql } from '../database';
import { pushToRiders } from './pushes';
import { holdRider } from './queries';

const IDLE_SILENCE_LIMIT_MIN = 30;

export async function setDuty(tx: Sql, riderId: string, onDuty: boolean): Promise<void> {
  // Holding the rider first lets the update see a sign-out or deletion that got there before it.
  await holdRider(tx, riderId);
  await tx.run(
    `UPDATE riders
        SET on_duty = $2, on_duty_since = CASE WHEN $2 THEN now() END, set_offline_at = NULL
      WHERE id = $1 AND EXISTS (SELECT FROM sessions WHERE account_id = $1)`,
    [riderId, onDuty],
  );
}

/** Offers should not wait on a phone that is switched off. A rider with an order is left alone. */
export async function switchOffSilentRiders(tx: Sql): Promise<void> {
  const switchedOff = await tx.rows<{ id: string; setOfflineAt: string }>(
    `UPDATE riders SET on_duty = false, set_offline_at = now()
      WHERE id IN (
        SELECT id FROM riders LEFT JOIN rider_positions ON rider_id = id
         WHERE on_duty AND active_orders = 0
           AND greatest(on_duty_since, heard_at) < now() - $1 * interval '1 minute'
           FOR NO KEY UPDATE OF riders SKIP LOCKED
      )
      RETURNING id, set_offline_at`,
    [IDLE_SILENCE_LIMIT_MIN],
  );
  await pushToRiders(
    tx,
    switchedOff.map(({ id, setOfflineAt }) => ({
      riderId: id,
      kind: 'set_offline',
      occasion: setOfflineAt,
      title: 'You are now offline',
      body: `We had no signal from you for ${IDLE_SILENCE_LIMIT_MIN} minutes. Go online to receive orders.`,
      path: '',
    })),
  );
}
