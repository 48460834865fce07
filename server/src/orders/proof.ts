import { countOf, MAX_WRONG_PINS, type Proof, type Tap } from '@pannier/domain';

import type { Transaction } from '../database';
import { ApiError } from '../http';
import { savePhoto } from '../photos';
import type { OrderRow } from './rows';
import { attemptStep, moveOrder } from './steps';

interface CheckedProof extends Tap {
  pin?: string | undefined;
  photoId?: string;
}

/** Writes proof, state and pay of a held order whose rider is at the door. */
export function completeDelivery(tx: Transaction, order: OrderRow, proof: CheckedProof): void {
  tx.queue(
    `INSERT INTO proofs_of_delivery (order_id, photo_id, pin_entered, note, at)
     VALUES ($1, $2, $3, nullif($4, ''), $5)`,
    [order.id, proof.photoId, proof.pin, proof.note, proof.at],
  );
  const deliveredAt = moveOrder(tx, order, 'delivered', proof);
  tx.queue(
    `INSERT INTO transactions (rider_id, type, amount, order_id, at)
     VALUES ($1, 'delivery', $2, $3, $4)`,
    [order.riderId, order.basePay, order.id, deliveredAt],
  );
}

export interface ProofAttempt extends Proof {
  riderId: string;
  jpeg?: Buffer | undefined;
  /** The same for a request that is sent again, so that its wrong PIN counts once. */
  fingerprint: string;
}

function pinRefused(triesLeft: number): ApiError {
  if (triesLeft === 0) {
    const message = 'Too many wrong PINs. Take a photo instead.';
    return new ApiError(422, 'pin_locked', message, { triesLeft });
  }
  const message = `That PIN is not right. ${countOf(triesLeft, 'try', 'tries')} left.`;
  return new ApiError(422, 'wrong_pin', message, { triesLeft });
}

export async function checkPin(
  tx: Transaction,
  order: OrderRow,
  attempt: Pick<ProofAttempt, 'pin' | 'fingerprint'>,
): Promise<ApiError | undefined> {
  if (order.wrongPinTries.length >= MAX_WRONG_PINS) return pinRefused(0);
  if (attempt.pin === order.deliveryPin) return undefined;
  const tries = [...new Set([...order.wrongPinTries, attempt.fingerprint])];
  await tx.run('UPDATE orders SET wrong_pin_tries = $2 WHERE id = $1', [order.id, tries]);
  return pinRefused(MAX_WRONG_PINS - tries.length);
}

/** A wrong PIN's refusal is returned, not thrown, so that its count commits. */
export function submitProof(tx: Transaction, attempt: ProofAttempt): Promise<ApiError | undefined> {
  return attemptStep(tx, { ...attempt, state: 'delivered' }, async (order) => {
    if (attempt.jpeg) {
      const photoId = await savePhoto(tx, order.id, attempt.riderId, attempt.jpeg);
      completeDelivery(tx, order, { ...attempt, pin: undefined, photoId });
      return undefined;
    }
    const refused = await checkPin(tx, order, attempt);
    if (!refused) completeDelivery(tx, order, attempt);
    return refused;
  });
}
