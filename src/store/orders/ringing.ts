import { appLink, formatMoney, type Order } from '@pannier/domain';

import type { PhoneServices, Stop } from '@/src/services';

import { selectRider } from '../api/riderApi';
import { ignoreFailure } from '../failure';
import { sendSocketEvent } from '../socket';
import type { AppStore, AppThunk } from '../store';
import { watch } from '../watch';
import { selectOffers } from './selectors';

function without(offers: Order[], others: Order[]): Order[] {
  const keyOf = ({ id, offerExpiresAt }: Order): string => id + offerExpiresAt;
  const keys = new Set(others.map(keyOf));
  return offers.filter((offer) => !keys.has(keyOf(offer)));
}

function ring({ id, basePay, currency, storeName }: Order): AppThunk {
  return (_dispatch, getState, { services: { haptics, notifications, speech } }) => {
    const { phone, connection } = getState();
    const pushRings = !phone.onScreen && connection.pushable;
    const cameByItsPush = phone.screenRequest?.path === `/orders/${id}`;
    if (pushRings || cameByItsPush || selectRider(getState())?.notifyOffers === false) return;

    const title = `New order: ${formatMoney(basePay, currency)}`;
    haptics.play('offer');
    if (phone.permissions.notifications !== 'granted') return speech.say(title);
    notifications
      .ring({ id, title, body: `Pick up at ${storeName}.`, url: appLink(`orders/${id}`) })
      .catch(ignoreFailure);
  };
}

/** Rings for new offers. Only an app on screen confirms them, which stops the server's push. */
export function ringOffers(store: AppStore, { notifications }: PhoneServices): Stop {
  return watch(store, selectOffers, (offers, before) => {
    for (const { id } of without(before, offers)) notifications.dismiss(id).catch(ignoreFailure);
    const fresh = without(offers, before);
    if (fresh[0]) store.dispatch(ring(fresh[0]));
    if (!store.getState().phone.onScreen) return;
    for (const { id } of fresh) store.dispatch(sendSocketEvent({ type: 'ack', orderId: id }));
  });
}
