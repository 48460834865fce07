import { isDeepStrictEqual } from 'node:util';

import { isActive } from '@pannier/domain';

import { selectActiveOrders } from '@/src/store';

import type { World } from '../server/harness';
import type { Phone } from '../stand-ins/phone';
import type { Diary } from './diary';

const sameTime = (a: string, b: string) => Date.parse(a) === Date.parse(b);

/** Counts what became of a shift's work, and names everything that is not as the rider was told. */
export async function audit(world: World, riderId: string, phone: Phone, diary: Diary) {
  const rowsOf = (source: string) =>
    world.db.rows<any>(`SELECT * FROM ${source} WHERE rider_id = $1`, [riderId]);
  const [orders, events, reports, credits, pings, tickets] = await Promise.all(
    [
      'orders',
      'status_events',
      'refused_work',
      'transactions',
      'location_pings',
      'support_tickets',
    ].map(rowsOf),
  );
  const shownAsRefused = phone
    .state()
    .notices.flatMap(({ refused }) => Object.keys(refused).map((id) => diary.queued.get(id)));
  const faults = [...diary.stepsBack];
  const check = (holds: unknown, fault: string) => holds || faults.push(fault);
  let refusedCount = 0;

  for (const { orderId, state } of diary.confirmed) {
    const isIt = (row) => row?.orderId === orderId && (row.step ?? row).state === state;
    const applied = events.filter(isIt);
    const refused = shownAsRefused.some(isIt);
    check(
      applied.length === (refused ? 0 : 1),
      `${state}: ${applied.length} events, shown as refused: ${refused}`,
    );
    const tap = [...diary.queued.values()].findLast(isIt);
    if (tap && applied[0] && state !== 'delivered') {
      check(sameTime(applied[0].at, tap.step.at), `${state} lost the time of its tap`);
    }
    if (!refused) continue;
    refusedCount += 1;
    const [report, ...repeats] = reports.filter(isIt);
    check(report && repeats.length === 0, `support does not have the refused ${state} once`);
    check(state !== 'delivered' || report?.photoId, 'support lacks a refused photo');
  }

  for (const { id, state } of orders) {
    const paid = credits.filter(({ orderId, type }) => orderId === id && type === 'delivery');
    check(paid.length === (state === 'delivered' ? 1 : 0), `${state}, paid ${paid.length} times`);
  }
  const statesOf = (list) => Object.fromEntries(list.map(({ id, state }) => [id, state]));
  check(
    isDeepStrictEqual(
      statesOf(selectActiveOrders(phone.state())),
      statesOf(orders.filter(({ state }) => isActive(state))),
    ),
    'the phone and the server disagree on the active orders',
  );
  for (const at of diary.pingTimes) {
    const stored = pings.filter((ping) => sameTime(ping.at, at));
    check(stored.length === 1, `a ping was stored ${stored.length} times`);
  }
  const alerts = tickets.filter(({ category }) => category === 'emergency');
  check(diary.alerts === 0 || alerts.length === 1, `${alerts.length} emergency tickets`);

  return {
    faults,
    confirmed: diary.confirmed.length,
    refused: refusedCount,
    pings: diary.pingTimes.size,
    alerts: diary.alerts,
  };
}
