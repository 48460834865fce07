import type { Rating } from '@pannier/domain';

import type { Transaction } from '../database';
import { ApiError } from '../http';
import { holdOrder } from '../orders';
import { followLink } from './links';

export async function rateDelivery(tx: Transaction, token: string, rating: Rating): Promise<void> {
  const order = await holdOrder(tx, (await followLink(tx, token)).id);
  // An erasure may have got to the order first, and must leave no feedback behind.
  await followLink(tx, token);
  if (order.state !== 'delivered') {
    throw new ApiError(409, 'not_delivered', 'Only a delivered order can be rated.');
  }
  const added = await tx.run(
    `INSERT INTO ratings (order_id, rider_id, stars, feedback) VALUES ($1, $2, $3, nullif($4, ''))
     ON CONFLICT DO NOTHING`,
    [order.id, order.riderId, rating.stars, rating.feedback],
  );
  if (!added) throw new ApiError(409, 'already_rated', 'This delivery has already been rated.');
}
