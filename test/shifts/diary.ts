import { ORDER_STATES, type OrderState } from '@pannier/domain';

import { selectEnding, selectOrder } from '@/src/store';

import type { Phone } from '../stand-ins/phone';

/** What the rider was told and shown over a shift, across restarts. */
export function createDiary(phone: Phone) {
  const furthestShown = new Map<string, OrderState>();
  const diary = {
    confirmed: [] as { orderId: string; state: OrderState }[],
    alerts: 0,
    /** Every step that was ever queued, by entry id. */
    queued: new Map<string, { orderId: string; step: { state: OrderState; at: string } }>(),
    pingTimes: new Set<string>(),
    stepsBack: new Set<string>(),
    follow: () => phone.runtime.store.subscribe(look),
  };

  function look() {
    const state = phone.state();
    for (const { id, kind, payload } of state.queue.entries as any[]) {
      if (kind === 'step') diary.queued.set(id, payload);
      if (kind === 'pings') payload.pings.forEach(({ at }) => diary.pingTimes.add(at));
    }
    if (state.session.status !== 'signedIn') return;
    for (const id of new Set([...Object.keys(state.orders.known), ...furthestShown.keys()])) {
      const shown = (selectOrder(state, id) ?? selectEnding(state, id))?.state;
      const before = furthestShown.get(id) ?? 'offered';
      if (!shown) continue;
      if (progress(shown) < progress(before))
        diary.stepsBack.add(`${before} went back to ${shown}`);
      else furthestShown.set(id, shown);
    }
  }

  diary.follow();
  return diary;
}

/** The three endings count alike, since the server may end an order in another way than the rider. */
function progress(state: OrderState) {
  return Math.min(ORDER_STATES.indexOf(state), ORDER_STATES.indexOf('delivered'));
}

export type Diary = ReturnType<typeof createDiary>;
