import type { Point } from '../common';

/** What a customer's socket receives. */
export type CustomerEvent =
  | { type: 'order_update' }
  | { type: 'position'; position: Point & { at: string }; etaAt: string | null };
