import { canMove, hasEnded, isActive, type Order, rankOrders } from '@pannier/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { type Ending, endingOf } from '../slices/ordersSlice';
import type { RootState } from '../store';
import { type QueuedStep, queuedSteps } from './queuedSteps';

const SAME_WHILE_UNCHANGED = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

const afterStep = weakMapMemoize((order: Order, { orderId, step }: QueuedStep): Order => {
  if (orderId !== order.id || !canMove(order.state, step.state)) return order;
  const { state, correctedAt, at } = step;
  return { ...order, state, timeline: [...order.timeline, { state, at: correctedAt ?? at }] };
});

/** The server's last word on each order, with the rider's queued steps on top. */
const selectStepped = createSelector(
  [(state: RootState) => state.orders.known, queuedSteps.selectWaiting],
  (known, steps) =>
    Object.values(known).map((order) => steps.reduce((now, step) => afterStep(now, step), order)),
);

export const selectOrders = createSelector(
  [selectStepped, (state: RootState) => state.orders.rankedAtMs],
  (orders, nowMs) =>
    rankOrders(
      orders.filter(({ state }) => !hasEnded(state)),
      nowMs,
    ),
  SAME_WHILE_UNCHANGED,
);

export const selectActiveOrders = createSelector(
  [selectOrders],
  (orders) => orders.filter(({ state }) => isActive(state)),
  SAME_WHILE_UNCHANGED,
);

export const selectOffers = createSelector(
  [selectOrders],
  (orders) => orders.filter(({ state }) => state === 'offered'),
  SAME_WHILE_UNCHANGED,
);

/** The active orders as the server has them, whatever waits in the queue. */
export const selectHeldOrders = createSelector(
  [(state: RootState) => state.orders.known],
  (known) => Object.values(known).filter(({ state }) => isActive(state)),
  SAME_WHILE_UNCHANGED,
);

export function selectOrder(state: RootState, orderId: string): Order | undefined {
  return selectOrders(state).find(({ id }) => id === orderId);
}

export interface OrderEnding extends Ending {
  /** The last step is on this phone, and not yet on the server. */
  waiting: boolean;
}

export function selectEnding(state: RootState, orderId: string): OrderEnding | undefined {
  const stepped = selectStepped(state).find(({ id }) => id === orderId);
  if (stepped && hasEnded(stepped.state)) return { ...endingOf(stepped), waiting: true };
  const ending = state.orders.lastNews[orderId]?.ending;
  return ending && { ...ending, waiting: false };
}
