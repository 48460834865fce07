import { FRESH_POSITION_S } from '@pannier/domain';

import type { App } from '../http';
import { openWorklist } from '../realtime';

const CLOSE_BY_S = 180;
// However fast pings come, ETAs take only this much of the server's time.
const PACE = { most: 500, gatherMs: 250 };

async function noticeIfDueSoon(
  { db, directions }: App,
  orderId: string,
  riderId: string,
): Promise<void> {
  const arrivals = await directions.arrivalsOf(riderId);
  if (!arrivals.some((arrival) => arrival.orderId === orderId && arrival.etaS <= CLOSE_BY_S))
    return;
  await db.run(
    `INSERT INTO customer_notices (order_id, kind)
     SELECT id, 'approaching' FROM orders WHERE id = $1 AND state = 'picked_up'
     ON CONFLICT DO NOTHING`,
    [orderId],
  );
}

/** Records `approaching` for these riders' orders that are three minutes from their door. */
export async function judgeApproaches(app: App, riderIds: string[]): Promise<void> {
  const untold = await app.db.hot.rows<{ id: string; riderId: string }>(
    `SELECT id, rider_id FROM orders JOIN rider_positions USING (rider_id)
      WHERE rider_id = ANY ($1) AND ended_at IS NULL AND state = 'picked_up'
        AND at > now() - $2 * interval '1 second'
        AND NOT EXISTS (SELECT FROM customer_notices WHERE order_id = id AND kind = 'approaching')`,
    [riderIds, FRESH_POSITION_S],
  );
  await Promise.all(untold.map(({ id, riderId }) => noticeIfDueSoon(app, id, riderId)));
}

/** Judges the riders whose pings this server took. One that is missed is judged at their next. */
export function watchApproaches(app: App): void {
  let stopped = false;
  let judging: Promise<void> | undefined;
  const judge = openWorklist(async (riderIds) => {
    if (stopped) return;
    judging = judgeApproaches(app, riderIds).catch((err) =>
      app.log.warn({ err }, 'approaches were not judged'),
    );
    await judging;
  }, PACE);

  app.pings.on('moved', (riderIds) => riderIds.forEach(judge));
  app.addHook('onClose', async () => {
    stopped = true;
    await judging;
  });
}
