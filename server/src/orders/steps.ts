import { canMove, type OrderState, type Step, type Tap, trustedTime } from '@pannier/domain';

import type { Transaction } from '../database';
import { type ApiError, notFound } from '../http';
import { belongsTo, isOfferedTo, onceAccepted } from './queries';
import { refusal, type RefusalCode, whyEnded } from './refusals';
import { keepRefusedWork } from './refusedWork';
import { holdOrder, type OrderRow } from './rows';

const RIDER_STATES: OrderState[] = ['at_store', 'picked_up', 'near_customer', 'failed'];

/** Moves a held order and writes the event. Gives the step's time on the server's clock. */
export function moveOrder(tx: Transaction, order: OrderRow, state: OrderState, tap: Tap): string {
  const correctedAt = trustedTime(tap, order.timeline.at(-1)?.at ?? order.createdAt, order.readAt);
  tx.queue(
    `INSERT INTO status_events
       (order_id, rider_id, state, at, corrected_at, received_at, lat, lng, note)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, nullif($9, ''))`,
    [order.id, order.riderId, state, tap.at, correctedAt, order.readAt, tap.lat, tap.lng, tap.note],
  );
  tx.queue(
    `UPDATE orders
        SET state = $2::text, rider_id = $3,
            ended_at = CASE WHEN has_ended($2::text) THEN $4::timestamptz END
      WHERE id = $1`,
    [order.id, state, order.riderId, correctedAt],
  );
  return correctedAt;
}

export interface StepAttempt extends Step {
  riderId: string;
  orderId: string;
  jpeg?: Buffer | undefined;
}

function whyTooLate(riderId: string, order: OrderRow): RefusalCode | undefined {
  if (!belongsTo(riderId, order)) return 'order_withdrawn';
  return order.endedAt ? whyEnded(order.state) : undefined;
}

/**
 * Runs `apply` when the step is the order's next. A step already taken changes nothing. One that
 * comes too late is kept for support, and its refusal is returned so that the keeping commits.
 */
export async function attemptStep(
  tx: Transaction,
  attempt: StepAttempt,
  apply: (order: OrderRow) => Promise<ApiError | undefined>,
): Promise<ApiError | undefined> {
  const { riderId, orderId, state } = attempt;
  const order = await holdOrder(tx, orderId);
  if (belongsTo(riderId, order)) {
    if (order.timeline.some((entry) => entry.state === state)) return undefined;
  } else if (!(await onceAccepted(tx, riderId, orderId))) {
    throw (await isOfferedTo(tx, riderId, orderId)) ? refusal('not_accepted') : notFound('order');
  }
  const reason = whyTooLate(riderId, order);
  if (reason) {
    await keepRefusedWork(tx, order, { ...attempt, reason });
    return refusal(reason);
  }
  if (!canMove(order.state, state)) throw refusal('step_out_of_order');
  return apply(order);
}

export function takeStep(tx: Transaction, attempt: StepAttempt): Promise<ApiError | undefined> {
  if (attempt.state === 'delivered') throw refusal('proof_required');
  if (!RIDER_STATES.includes(attempt.state)) throw refusal('step_not_allowed');
  return attemptStep(tx, attempt, async (order) => {
    moveOrder(tx, order, attempt.state, attempt);
    return undefined;
  });
}
