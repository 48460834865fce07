import type { Order } from '@pannier/domain';
import type { FastifyRequest } from 'fastify';

import { caller } from '../auth';
import type { Transaction } from '../database';
import { type ApiError, writeOnce } from '../http';
import { showOrder } from './queries';

/** Makes a change once, and replies with the order as it then stands. */
export function changeOrder(
  request: FastifyRequest,
  orderId: string,
  change: (
    tx: Transaction,
    riderId: string,
    orderId: string,
  ) => Promise<ApiError | undefined | void>,
): Promise<Order> {
  const riderId = caller(request).accountId;
  return writeOnce(
    request,
    async (tx) => (await change(tx, riderId, orderId)) ?? showOrder(tx, riderId, orderId),
    orderId,
  );
}
