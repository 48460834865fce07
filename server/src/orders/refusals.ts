import { MAX_ACTIVE_ORDERS, type OrderState } from '@pannier/domain';

import { ApiError } from '../http';

const MESSAGES = {
  offer_taken: 'Another rider took this order.',
  offer_expired: 'This offer has expired.',
  offer_declined: 'You declined this offer.',
  rider_offline: 'Go online to accept orders.',
  rider_full: `You already have ${MAX_ACTIVE_ORDERS} orders. Finish one first.`,
  not_accepted: 'Accept this order first.',
  order_cancelled: 'This order was cancelled.',
  order_withdrawn: 'Support took this order back.',
  order_ended: 'This order has already ended.',
  step_out_of_order: 'Finish the earlier steps first.',
  step_not_allowed: 'A rider cannot set this status.',
  proof_required: "Confirm the delivery with a photo or the customer's PIN.",
} as const;

export type RefusalCode = keyof typeof MESSAGES;

export function whyEnded(state: OrderState): RefusalCode {
  return state === 'cancelled' ? 'order_cancelled' : 'order_ended';
}

/** The order is not in a state that allows what the rider asked for. */
export function refusal(code: RefusalCode): ApiError {
  return new ApiError(409, code, MESSAGES[code]);
}
