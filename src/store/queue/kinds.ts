import type { ApiRequest } from '../api/transport';
import type { Failure } from '../failure';
import type { Reaction } from '../store';

export const EMERGENCY_LANE = 'emergency';
export const PINGS_LANE = 'pings';

export function orderLane(orderId: string): string {
  return `order ${orderId}`;
}

/** One kind of work that waits in the queue. Its payload is stored as JSON. */
export interface CallKind<Payload, Reply> {
  /** Stored with each entry, so it never changes once released. */
  kind: string;
  /** A lane's entries go one at a time, in order. Lanes do not wait for each other. */
  lane(payload: Payload): string;
  /** What the list of waiting work calls it. */
  label(payload: Payload): string | null;
  subject?(payload: Payload): string;
  request(payload: Payload): ApiRequest<Reply>;
  /** Dispatched while the entry is still queued, so that no screen sees a gap between the two. */
  onSent?(reply: Reply, payload: Payload): Reaction;
  onRefused?(refusal: Failure, payload: Payload): Reaction;
  /**
   * Gives refused work to support. Such work builds on what went before, so a refusal also takes
   * the lane's later entries that have this.
   */
  handOver?(payload: Payload, reason: string): ApiRequest;
}

export const callKinds = new Map<string, CallKind<unknown, unknown>>();
