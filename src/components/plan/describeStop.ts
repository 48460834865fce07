import type { Order, StopKind } from '@pannier/domain';

export interface StopWords {
  /** "Pick up at Corner Market", "Deliver to Camille". */
  task: string;
  name: string;
  address: string | null;
  notes: string | null;
  pin: 'store' | 'customer';
}

export function describeStop(order: Order, kind: StopKind): StopWords {
  const { storeName, customerFirstName } = order;
  return kind === 'pickup'
    ? {
        task: `Pick up at ${storeName}`,
        name: storeName,
        address: order.storeAddress,
        notes: order.pickupNotes,
        pin: 'store',
      }
    : {
        task: `Deliver to ${customerFirstName}`,
        name: customerFirstName,
        address: order.dropAddress,
        notes: order.notes,
        pin: 'customer',
      };
}
