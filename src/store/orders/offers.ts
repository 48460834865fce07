import { MAX_ACTIVE_ORDERS } from '@pannier/domain';

import { UNTRACKED } from '../api/api';
import { ordersApi } from '../api/ordersApi';
import { refresh, refreshOrders } from '../api/refresh';
import { toFailure } from '../failure';
import { orderLane, sendLane } from '../queue';
import { acceptSettled, acceptStarted, offerGone, ordersReceived } from '../slices/ordersSlice';
import type { AppThunk } from '../store';
import { selectEnding, selectHeldOrders } from './selectors';

const NEEDS_CONNECTION = 'Accepting an order needs a connection. Check your signal and try again.';

/** A delivery that still waits in the queue holds its slot on the server. */
function freeSlot(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const held = selectHeldOrders(getState());
    const ended =
      held.length < MAX_ACTIVE_ORDERS ? [] : held.filter(({ id }) => selectEnding(getState(), id));
    return Promise.all(ended.map(({ id }) => dispatch(sendLane(orderLane(id)))));
  };
}

export function acceptOffer(orderId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(acceptStarted(orderId));
    try {
      await dispatch(freeSlot());
      const accepted = dispatch(ordersApi.endpoints.accept.initiate(orderId, UNTRACKED));
      dispatch(ordersReceived({ orders: [await accepted.unwrap()] }));
    } catch (error) {
      const cause = toFailure(error);
      throw cause.code === 'unreachable' ? { ...cause, message: NEEDS_CONNECTION } : cause;
    } finally {
      dispatch(acceptSettled(orderId));
      dispatch(refresh(['orders', 'rider']));
    }
  };
}

export function declineOffer(orderId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await dispatch(ordersApi.endpoints.decline.initiate(orderId, UNTRACKED)).unwrap();
    } catch (error) {
      // An offer that was taken or has expired is as gone as the rider wants it.
      if (toFailure(error).status !== 409) throw error;
      void dispatch(refreshOrders());
    }
    dispatch(offerGone({ orderId }));
  };
}
