import type { TrackingProgress } from './tracking';

/** What a customer's socket receives. After `order_update`, fetch the order again. */
export type CustomerEvent = { type: 'order_update' } | ({ type: 'position' } & TrackingProgress);
