import { doneSchema, hasEnded, orderSchema, STATE_LABELS, type Step } from '@pannier/domain';

import { refreshOrders } from '../api/refresh';
import { defineQueuedCall, orderLane } from '../queue';
import { orderLost, ordersReceived, versionSeen } from '../slices/ordersSlice';

const NO_LONGER_THE_RIDERS = ['order_cancelled', 'order_withdrawn', 'order_ended', 'not_found'];

export interface QueuedStep {
  orderId: string;
  /** Names the order once the phone has forgotten it. */
  storeName: string;
  step: Step;
  /** The proof of a delivery. */
  photo?: string | undefined;
}

export const queuedSteps = defineQueuedCall({
  kind: 'step',
  lane: ({ orderId }: QueuedStep) => orderLane(orderId),
  label: ({ step }) => STATE_LABELS[step.state],
  subject: ({ storeName }) => storeName,
  request: ({ orderId, step: { state, ...tap }, photo }) => ({
    method: 'POST',
    reply: orderSchema,
    ...(state === 'delivered'
      ? { url: '/proof', body: { ...tap, orderId }, photo }
      : { url: `/orders/${orderId}/state`, body: { ...tap, state } }),
  }),
  onSent: (order) => (dispatch, getState) => {
    if (getState().orders.known[order.id] || hasEnded(order.state)) {
      return dispatch(ordersReceived({ orders: [order] }));
    }
    // A repeat gets the first reply, which may show an order that has since been cancelled.
    dispatch(versionSeen(order));
    return dispatch(refreshOrders());
  },
  onRefused:
    ({ code }, { orderId }) =>
    (dispatch) => {
      if (NO_LONGER_THE_RIDERS.includes(code)) dispatch(orderLost(orderId));
      void dispatch(refreshOrders());
    },
  handOver: ({ orderId, step, photo }, reason) => ({
    url: `/orders/${orderId}/refused-work`,
    method: 'POST',
    body: { ...step, reason },
    photo,
    reply: doneSchema,
  }),
});
