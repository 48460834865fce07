import { type CaseOrder, isActive, isOnBoard } from '@pannier/domain';

export const REMEDIES = {
  adjust_pay: {
    label: 'Adjust pay',
    effect: "This changes the rider's balance at once. They are told the amount, not the reason.",
  },
  finish_order: {
    label: 'Finish with PIN',
    effect:
      "For when the rider's phone has died. Ask the customer for the PIN on their tracking page. The order becomes delivered and the rider is paid.",
  },
  hand_back: {
    label: 'Hand back',
    effect: 'The rider loses this order, and the dispatcher can offer it again.',
  },
  cancel_order: {
    label: 'Cancel order',
    effect: 'The customer will not get this order. This cannot be undone.',
  },
};

export interface Remedy {
  kind: keyof typeof REMEDIES;
  order?: CaseOrder;
}

export function remediesFor(order: CaseOrder, riderId: string): Remedy['kind'][] {
  if (!isActive(order.state) || order.riderId !== riderId) return ['adjust_pay'];
  return isOnBoard(order.state)
    ? ['adjust_pay', 'finish_order', 'cancel_order']
    : ['adjust_pay', 'finish_order', 'hand_back', 'cancel_order'];
}
