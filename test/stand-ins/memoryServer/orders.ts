import {
  canMove,
  DELIVERY_STEPS,
  type DeliveryStep,
  DONE,
  isActive,
  type Order,
  type OrderState,
  rankOrders,
  stepSchema,
} from '@pannier/domain';

import { Refusal, type Router } from './router';
import { inMinutes, PIN, sampleOrder } from './samples';

const shown = (order: Order): Order =>
  isActive(order.state)
    ? order
    : { ...order, dropAddress: order.maskedAddress, notes: null, pickupCode: null };
const isLiveOffer = ({ state, offerExpiresAt }: Order) =>
  state === 'offered' && Date.parse(offerExpiresAt) > Date.now();

export function serveOrders({ route }: Router, emit: (event: object) => void) {
  const orders = new Map<string, Order>();

  function find(id = '') {
    const order = orders.get(id);
    if (!order) throw new Refusal(404, 'not_found', 'This order could not be found.');
    if (order.state === 'offered' && !isLiveOffer(order)) {
      throw new Refusal(409, 'offer_expired', 'This offer has expired.');
    }
    return order;
  }

  function change(id: string, changes: Partial<Order>) {
    const order = { ...find(id), ...changes, version: find(id).version + 1 };
    orders.set(id, order);
    emit({ type: 'order_update', orderId: id, order: shown(order) });
    return shown(order);
  }

  function move(id: string, state: OrderState, at = inMinutes(0)) {
    const order = find(id);
    if (order.timeline.some((entry) => entry.state === state)) return shown(order);
    if (order.state === 'cancelled') {
      throw new Refusal(409, 'order_cancelled', 'This order was cancelled.');
    }
    if (!canMove(order.state, state)) {
      throw new Refusal(409, 'step_out_of_order', 'Finish the earlier steps first.');
    }
    return change(id, { state, timeline: [...order.timeline, { state, at }] });
  }

  function checkPin({ id, pinTriesLeft }: Order, pin: string) {
    if (pin === PIN && pinTriesLeft > 0) return;
    const triesLeft = change(id, { pinTriesLeft: Math.max(0, pinTriesLeft - 1) }).pinTriesLeft;
    throw triesLeft
      ? new Refusal(422, 'wrong_pin', 'That PIN is not right.', { triesLeft })
      : new Refusal(422, 'pin_locked', 'Too many wrong PINs. Take a photo instead.', { triesLeft });
  }

  route('GET /orders', () => {
    const listed = [...orders.values()].filter((each) => isActive(each.state) || isLiveOffer(each));
    return { orders: rankOrders(listed.map(shown), Date.now()) };
  });
  route('GET /orders/:id', ({ params }) => shown(find(params.id)));
  route('POST /orders/:id/accept', ({ params }) => move(params.id!, 'accepted'));
  route('POST /orders/:id/decline', ({ params }) => orders.delete(find(params.id).id) && DONE);
  route('POST /orders/:id/state', ({ params, body }) => {
    const step = stepSchema.parse(body);
    return move(params.id!, step.state, step.correctedAt);
  });
  route('POST /orders/:id/refused-work', () => DONE);
  route('POST /proof', ({ body }) => {
    if (!body.photo) checkPin(find(body.orderId), body.pin);
    return move(body.orderId, 'delivered', body.correctedAt);
  });

  return {
    order: (id: string) => orders.get(id)!,
    offer(details: Partial<Order> = {}) {
      const order = sampleOrder(details);
      orders.set(order.id, order);
      emit({ type: 'offer', order: shown(order) });
      return order;
    },
    /** An order that the rider has already taken as far as `state`. */
    orderAt(state: DeliveryStep, details: Partial<Order> = {}) {
      const steps = DELIVERY_STEPS.slice(0, DELIVERY_STEPS.indexOf(state) + 1);
      const timeline = steps.map((step) => ({ state: step, at: inMinutes(0) }));
      const order = sampleOrder({ state, timeline, ...details });
      orders.set(order.id, order);
      return change(order.id, {});
    },
    cancel: (id: string) => move(id, 'cancelled'),
  };
}
