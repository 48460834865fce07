import { type Order, orderSchema, SECOND_MS } from '@pannier/domain';
import * as z from 'zod';

import type { Stop } from '@/src/services';

import { ordersApi } from '../api/ordersApi';
import { refresh, refreshOrders } from '../api/refresh';
import { serverNowMs } from '../clock';
import { toFailure } from '../failure';
import { defineKept, forgetEndedOrders } from '../kept';
import { orderLane } from '../queue';
import { noticeRaised } from '../slices/noticesSlice';
import { offerGone, ordersListed, ordersRanked } from '../slices/ordersSlice';
import type { AppStore, AppThunk } from '../store';
import { every, runWhile, stopAll, watch } from '../watch';
import { discardProofPhoto, keptProofPhoto } from './proof';
import { selectHeldOrders, selectOffers } from './selectors';

const LONG_EXPIRED_MS = 5 * SECOND_MS;

const keptOrders = defineKept('orders', z.array(orderSchema));

export function restoreOrders(): AppThunk {
  return (dispatch, getState) => {
    const orders = keptOrders.select(getState());
    if (orders) dispatch(ordersListed({ orders }));
    dispatch(ordersRanked(dispatch(serverNowMs())));
    dispatch(forgetEndedOrders());
  };
}

function dropExpiredOffers(): AppThunk {
  return (dispatch, getState) => {
    const nowMs = dispatch(serverNowMs());
    const { acceptingIds } = getState().orders;
    for (const { id, offerExpiresAt } of selectOffers(getState())) {
      const overdueMs = nowMs - Date.parse(offerExpiresAt);
      if (overdueMs < 0 || acceptingIds.includes(id)) continue;
      dispatch(offerGone({ orderId: id, expired: true }));
      // The phone's clock may have jumped. A reply corrects for that, and brings the offer back.
      if (overdueMs > LONG_EXPIRED_MS) void dispatch(refreshOrders());
    }
  };
}

/** A card must not just vanish from under a rider who is on their way. */
function explainLoss({ id, storeName }: Order): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const endState = (): string | undefined => getState().orders.lastNews[id]?.ending?.state;
    const asked = ordersApi.endpoints.getOrder.initiate(id, {
      subscribe: false,
      forceRefetch: true,
    });
    const error = endState() ? undefined : (await dispatch(asked)).error;
    const wasCancelled = endState() === 'cancelled';
    if (!wasCancelled && toFailure(error).code !== 'order_withdrawn') return;
    services.haptics.play('warning');
    dispatch(
      noticeRaised({
        lane: orderLane(id),
        title: wasCancelled ? 'Order cancelled' : 'Support took an order back',
        reason: `You no longer need to deliver the order from ${storeName}.`,
        refused: {},
      }),
    );
  };
}

/** Keeps active orders on disk, ends offers on time, and forgets what has ended. */
export function keepOrders(store: AppStore): Stop {
  const { dispatch } = store;
  return stopAll(
    watch(
      store,
      (state) => state.orders.listed && selectHeldOrders(state),
      (held, before) => {
        if (!held) return;
        void dispatch(keptOrders.save(held));
        const lost = (before || []).filter(({ id }) => !held.some((order) => order.id === id));
        if (lost.length === 0) return;
        for (const { id } of lost) {
          dispatch(discardProofPhoto(keptProofPhoto.select(store.getState(), id)));
        }
        dispatch(forgetEndedOrders());
        for (const order of lost) void dispatch(explainLoss(order));
        if (!store.getState().connection.live) dispatch(refresh(['rider', 'earnings', 'history']));
      },
    ),
    watch(
      store,
      (state) => state.orders.known,
      () => {
        dispatch(ordersRanked(dispatch(serverNowMs())));
        dispatch(dropExpiredOffers());
      },
    ),
    runWhile(
      store,
      (state) => selectOffers(state).length > 0,
      () => every(SECOND_MS / 4, () => dispatch(dropExpiredOffers())),
    ),
  );
}
