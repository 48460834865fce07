import type { ErrorReply } from '@pannier/domain';
import type { FastifyRequest } from 'fastify';

import type { Sql } from '../database';
import { fingerprint } from '../hashing';
import { ApiError } from './errors';

const MAX_KEY_LENGTH = 255;

/** Throwing an `ApiError` undoes the work. Returning one commits the work, then refuses. */
type Work<Reply> = (tx: Sql) => Promise<Reply | ApiError>;

interface StoredReply {
  status: number;
  body: unknown;
}

/** The request's Idempotency-Key, scoped to its caller and route. */
export function idempotencyKey(request: FastifyRequest): string | undefined {
  const key = request.headers['idempotency-key']?.toString();
  if (!key) return undefined;
  if (key.length > MAX_KEY_LENGTH) {
    const message = `Idempotency-Key: use at most ${MAX_KEY_LENGTH} characters.`;
    throw new ApiError(400, 'invalid_request', message);
  }
  return fingerprint(request.session?.accountId ?? '', request.method, request.url, key);
}

function replay<Reply>({ status, body }: StoredReply): Reply | ApiError {
  if (status === 200) return body as Reply;
  const { code, message, ...details } = (body as ErrorReply).error;
  return new ApiError(status, code, message, details);
}

/**
 * Runs a route's write in one transaction, together with its Idempotency-Key, so that a repeat
 * gets the first reply. That reply is erased with the customer of `orderId`, by default its own.
 */
export async function writeOnce<Reply>(
  request: FastifyRequest,
  work: Work<Reply>,
  orderId?: string,
): Promise<Reply> {
  const key = idempotencyKey(request);
  const outcome = await request.server.db.transaction(async (tx) => {
    if (!key) return work(tx);
    // A twin request that is still under way makes this insert wait for its outcome.
    const claimed = await tx.run(
      `INSERT INTO stored_replies (key, account_id, order_id) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING`,
      [key, request.session?.accountId, orderId],
    );
    if (!claimed) {
      return replay<Reply>(
        await tx.one('SELECT status, body FROM stored_replies WHERE key = $1', [key]),
      );
    }
    const result = await work(tx);
    const [status, body] =
      result instanceof ApiError ? [result.statusCode, result.body] : [200, result];
    await tx.run(
      `UPDATE stored_replies
          SET status = $2, body = $3, order_id = coalesce(order_id, ($3::json ->> 'orderId')::uuid)
        WHERE key = $1`,
      [key, status, JSON.stringify(body)],
    );
    return result;
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
