import { randomInt } from 'node:crypto';

import type { Point } from '@pannier/domain';

import type { Sql } from '../../server/src/database';
import type { Places } from '../town';
import { dispatchOrder } from './orders';
import { WORKBENCH_RIDERS } from './riders';

const SERIES = 'AUTO';
const ROUND_EVERY_MS = 2000;

export interface Dispatcher {
  paused: boolean;
  stop(): void;
}

export async function offerToIdleRiders(sql: Sql, places: Places): Promise<void> {
  const idle = await sql.rows<Point & { id: string }>(
    `SELECT r.id, coalesce(p.lat, $1) AS lat, coalesce(p.lng, $2) AS lng
       FROM (${WORKBENCH_RIDERS}) r LEFT JOIN rider_positions p ON p.rider_id = r.id
      WHERE r.status = 'online' AND r.on_duty_since < now() - interval '2 seconds'
        AND NOT EXISTS (SELECT FROM live_offers WHERE rider_id = r.id)
        AND NOT EXISTS (
          SELECT FROM orders WHERE rider_id = r.id AND ended_at > now() - interval '15 seconds'
        )`,
    [places.zone.center.lat, places.zone.center.lng],
  );
  for (const rider of idle) {
    await dispatchOrder(sql, places, {
      series: SERIES,
      riderId: rider.id,
      near: rider,
      dueInMinutes: randomInt(22, 40),
      urgent: randomInt(5) === 0,
      chilled: randomInt(2) === 0,
      pay: randomInt(45, 90) * 10,
    });
  }
}

async function cancelUnwanted(sql: Sql): Promise<void> {
  await sql.run(
    `UPDATE orders SET state = 'cancelled'
      WHERE state = 'offered' AND platform_ref LIKE $1
        AND offer_expires_at < now() - interval '5 minutes'`,
    [`${SERIES}-%`],
  );
}

/** Stands in for the platform: with plain SQL, it keeps one offer before each idle rider. */
export function startDispatcher(sql: Sql, places: Places): Dispatcher {
  let stopped = false;
  const dispatcher: Dispatcher = { paused: false, stop: () => void (stopped = true) };

  async function round(): Promise<void> {
    if (stopped) return;
    if (!dispatcher.paused) {
      await Promise.all([offerToIdleRiders(sql, places), cancelUnwanted(sql)]).catch(
        (error: Error) => console.error(`  [dispatcher] ${error.message}`),
      );
    }
    setTimeout(round, ROUND_EVERY_MS).unref();
  }

  void round();
  return dispatcher;
}
