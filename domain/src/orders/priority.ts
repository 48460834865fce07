import { MINUTE_MS } from '../common/time';
import type { Order } from './order';

const URGENT_HEAD_START_MIN = 15;
const PERISHABLE_HEAD_START_MIN = 5;

type Scorable = Pick<Order, 'dueAt' | 'urgent' | 'items'>;
type Rankable = Scorable & Pick<Order, 'id' | 'distanceToStoreM'>;

/** Lower ranks first. */
export function priorityScore(order: Scorable, nowMs: number): number {
  const minutesToDue = Math.ceil((Date.parse(order.dueAt) - nowMs) / MINUTE_MS);
  const perishable = order.items.some((item) => item.perishable);
  return (
    minutesToDue -
    (order.urgent ? URGENT_HEAD_START_MIN : 0) -
    (perishable ? PERISHABLE_HEAD_START_MIN : 0)
  );
}

/** Best first: by score, then by the nearer store, then by id so that cards never swap idly. */
export function rankOrders<T extends Rankable>(orders: readonly T[], nowMs: number): T[] {
  return [...orders].sort(
    (a, b) =>
      priorityScore(a, nowMs) - priorityScore(b, nowMs) ||
      (a.distanceToStoreM ?? 0) - (b.distanceToStoreM ?? 0) ||
      (a.id < b.id ? -1 : 1),
  );
}
