import { appLink, formatMoney, type Order, SECOND_MS } from '@pannier/domain';

import type { PhoneServices, Stop } from '@/src/services';

import { selectRider } from '../api/riderApi';
import { ignoreFailure } from '../failure';
import { sendSocketEvent } from '../socket';
import type { AppStore, AppThunk } from '../store';
import { stopAll, watch } from '../watch';
import { selectOffers } from './selectors';

// An offer that arrives this soon after a tap on its push has rung already.
const TAP_TO_OFFER_MS = 5 * SECOND_MS;

function without(offers: Order[], others: Order[]): Order[] {
  const keyOf = ({ id, offerExpiresAt }: Order): string => id + offerExpiresAt;
  const keys = new Set(others.map(keyOf));
  return offers.filter((offer) => !keys.has(keyOf(offer)));
}

function ring({ id, basePay, currency, storeName }: Order): AppThunk {
  return (_dispatch, getState, { services: { haptics, notifications, speech } }) => {
    const { phone, connection } = getState();
    const pushRings = !phone.onScreen && connection.pushable;
    if (pushRings || selectRider(getState())?.notifyOffers === false) return;

    const title = `New offer: ${formatMoney(basePay, currency)}`;
    haptics.play('offer');
    if (phone.permissions.notifications !== 'granted') return speech.say(title);
    notifications
      .ring({ id, title, body: `Pick up at ${storeName}.`, url: appLink(`orders/${id}`) })
      .catch(ignoreFailure);
  };
}

/** Rings for new offers. Only an app on screen confirms them, which stops the server's push. */
export function ringOffers(store: AppStore, { notifications, clock }: PhoneServices): Stop {
  let tappedAtMs = clock.nowMs();
  const cameByItsPush = ({ id }: Order): boolean =>
    store.getState().phone.screenRequest?.path === `/orders/${id}` &&
    clock.nowMs() - tappedAtMs < TAP_TO_OFFER_MS;

  function follow(offers: Order[], before: Order[]): void {
    for (const { id } of without(before, offers)) notifications.dismiss(id).catch(ignoreFailure);
    const fresh = without(offers, before);
    if (fresh[0] && !fresh.some(cameByItsPush)) store.dispatch(ring(fresh[0]));
    if (!store.getState().phone.onScreen) return;
    for (const { id } of fresh) store.dispatch(sendSocketEvent({ type: 'ack', orderId: id }));
  }

  return stopAll(
    watch(store, selectOffers, follow),
    watch(
      store,
      (state) => state.phone.screenRequest,
      () => (tappedAtMs = clock.nowMs()),
    ),
  );
}
