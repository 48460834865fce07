import { setTimeout as sleep } from 'node:timers/promises';

import { MAX_ACTIVE_ORDERS, MINUTE_MS, nextStep } from '@pannier/domain';

import {
  acceptOffer,
  catchUp,
  deliverWithPhoto,
  deliverWithPin,
  failOrder,
  openSession,
  selectActiveOrders,
  takeProofPhoto,
  takeStep,
  toFailure,
} from '@/src/store';
import { raiseAlert } from '@/src/store/support/emergency';

import { startSession } from '../../server/src/auth/sessions';
import type { World } from '../server/harness';
import { audit } from './audit';
import { createDiary } from './diary';
import type { Shift } from './plan';
import { riderWithPhone, until } from './realPhone';

/** Works one shift, lets the phone catch up, and holds what the rider saw against the database. */
export async function rideShift(world: World, { clockAheadMin, events }: Shift) {
  const { rider, phone } = await riderWithPhone(world, clockAheadMin * MINUTE_MS);
  const diary = createDiary(phone);
  const pins = new Map<string, string>();
  const fates: any[] = [];
  let fixAgeMin = 60;
  phone.signal.fate = () => {
    const fate = fates.shift() ?? 'delivered';
    return fate === 'slow' ? sleep(60) : fate;
  };

  const orderAt = (which: number) => {
    const active = selectActiveOrders(phone.state());
    return active[which % active.length];
  };
  /** A refusal is the app telling the rider; anything else is a fault in the app. */
  const attempt = (action) =>
    phone.dispatch<Promise<void>>(action).then(
      () => true,
      (error) => (toFailure(error).code === 'unexpected' ? Promise.reject(error) : false),
    );

  async function tap({ which, twice = false, withPin = false }) {
    const order = orderAt(which);
    if (!order) return;
    const state = nextStep(order.state)!;
    let action = takeStep(order.id, state as any);
    if (state === 'delivered' && withPin) action = deliverWithPin(order.id, pins.get(order.id)!);
    else if (state === 'delivered') {
      await attempt(takeProofPhoto(order.id));
      action = deliverWithPhoto(order.id);
    }
    const outcomes = await Promise.all([attempt(action), twice && attempt(action)]);
    if (outcomes.some(Boolean)) diary.confirmed.push({ orderId: order.id, state });
  }

  async function restart() {
    await phone.launch();
    diary.follow();
  }

  async function signInIfOut() {
    if (phone.state().session.status === 'signedIn') return;
    const token = await world.db.transaction((tx) => startSession(tx, rider.id));
    await phone.dispatch(openSession({ token, accountId: rider.id }));
  }

  const happenings = {
    tap,
    restart,
    async accept() {
      if (!phone.signal.connected) return;
      if (selectActiveOrders(phone.state()).length === MAX_ACTIVE_ORDERS) return;
      const { id, deliveryPin } = await world.order({ rider_id: rider.id });
      pins.set(id, deliveryPin);
      if (await attempt(acceptOffer(id))) diary.confirmed.push({ orderId: id, state: 'accepted' });
    },
    async giveUp({ which }) {
      const orderId = orderAt(which)?.id;
      const gaveUp = orderId && (await attempt(failOrder(orderId, 'Nobody is home')));
      if (gaveUp) diary.confirmed.push({ orderId, state: 'failed' });
    },
    async tapAndDie({ which, ticks }) {
      void tap({ which });
      for (let tick = 0; tick < ticks; tick += 1) await Promise.resolve();
      await restart();
    },
    async alert() {
      await phone.gps.fix();
      // With no fresh fix the app goes on looking for one, long after the alert is saved.
      const raising = attempt(raiseAlert());
      if ((await Promise.race([raising, sleep(1)])) === true) diary.alerts += 1;
      await phone.gps.fix();
    },
    // Dated in the past, so that each is due as a ping without a minute's wait.
    async move() {
      void phone.gps.fix({ takenAtMs: Date.now() - (fixAgeMin -= 1) * MINUTE_MS });
      await sleep(1);
    },
    cancel: ({ which }) =>
      world.db.run(
        `UPDATE orders SET state = 'cancelled' WHERE ended_at IS NULL AND id = (
           SELECT id FROM orders WHERE rider_id = $1 AND ended_at IS NULL
            ORDER BY created_at OFFSET $2 LIMIT 1)`,
        [rider.id, which],
      ),
    loseSignal: phone.signal.cut,
    findSignal: phone.signal.restore,
    spoil: (event) => fates.push(...event.fates),
    revokeToken: () => world.db.run('DELETE FROM sessions WHERE account_id = $1', [rider.id]),
    pause: ({ pauseMs }) => sleep(pauseMs),
  };

  try {
    for (const event of [{ type: 'accept' }, ...events]) {
      await signInIfOut();
      await happenings[event.type](event);
    }
    fates.length = 0;
    await phone.signal.restore();
    await until(async () => {
      await signInIfOut();
      await phone.dispatch(catchUp());
      const { session, queue } = phone.state();
      return session.status === 'signedIn' && queue.entries.length === 0;
    });
    await phone.dispatch(catchUp());
    return await audit(world, rider.id, phone, diary);
  } finally {
    phone.kill();
  }
}
