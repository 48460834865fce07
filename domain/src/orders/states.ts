/** The steps of a delivery, in the only order allowed. */
export const DELIVERY_STEPS = [
  'accepted',
  'at_store',
  'picked_up',
  'near_customer',
  'delivered',
] as const;
export type DeliveryStep = (typeof DELIVERY_STEPS)[number];

export const ORDER_STATES = ['offered', ...DELIVERY_STEPS, 'cancelled', 'failed'] as const;
export type OrderState = (typeof ORDER_STATES)[number];

export const STATE_LABELS: Record<OrderState, string> = {
  offered: 'Offered',
  accepted: 'Accepted',
  at_store: 'Arrived at store',
  picked_up: 'Picked up',
  near_customer: 'Arrived at customer',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
  failed: 'Not delivered',
};

export const OFFER_LIFE_S = 60;
export const MAX_ACTIVE_ORDERS = 2;

export function hasEnded(state: OrderState): boolean {
  return state === 'delivered' || state === 'cancelled' || state === 'failed';
}

export function isActive(state: OrderState): boolean {
  return state !== 'offered' && !hasEnded(state);
}

/** Whether the rider carries the bags. */
export function isOnBoard(state: OrderState): boolean {
  return state === 'picked_up' || state === 'near_customer';
}

function stepIndex(state: OrderState): number {
  return DELIVERY_STEPS.findIndex((step) => step === state);
}

export function nextStep(state: OrderState): DeliveryStep | undefined {
  return hasEnded(state) ? undefined : DELIVERY_STEPS[stepIndex(state) + 1];
}

export function canMove(from: OrderState, to: OrderState): boolean {
  if (hasEnded(from)) return false;
  return to === 'cancelled' || to === 'failed' || to === nextStep(from);
}
