import type { ErrorReply } from '@pannier/domain';
import type { FastifyRequest } from 'fastify';

import type { Transaction } from '../database';
import { fingerprint } from '../hashing';
import { ApiError } from './errors';

const MAX_KEY_LENGTH = 255;
/** Refusals that time could lift. A late twin must not then do what its sender was told failed. */
const KEPT_REFUSALS = [409, 422];

/** Throwing an `ApiError` undoes the work. Returning one commits the work, then refuses. */
type Work<Reply> = (tx: Transaction) => Promise<Reply | ApiError>;

interface Claim {
  key: string;
  accountId: string | undefined;
  orderId: string | undefined;
}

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
  const { session, method, routeOptions, params } = request;
  return fingerprint(JSON.stringify([session?.accountId, method, routeOptions.url, params, key]));
}

function replay<Reply>({ status, body }: StoredReply): Reply | ApiError {
  if (status === 200) return body as Reply;
  const { code, message, ...details } = (body as ErrorReply).error;
  return new ApiError(status, code, message, details);
}

async function runClaimed<Reply>(
  tx: Transaction,
  { key, accountId, orderId }: Claim,
  work: Work<Reply>,
): Promise<Reply | ApiError> {
  // A twin request that is still under way makes this insert wait for its outcome.
  const claimed = await tx.run(
    `INSERT INTO stored_replies (key, account_id, order_id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [key, accountId, orderId],
  );
  if (!claimed) {
    return replay(await tx.one('SELECT status, body FROM stored_replies WHERE key = $1', [key]));
  }
  const result = await work(tx);
  const [status, body] =
    result instanceof ApiError ? [result.statusCode, result.body] : [200, result];
  tx.queue(
    `UPDATE stored_replies
        SET status = $2, body = $3, order_id = coalesce(order_id, ($3::json ->> 'orderId')::uuid)
      WHERE key = $1`,
    [key, status, JSON.stringify(body)],
  );
  return result;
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
  const claim = key && { key, accountId: request.session?.accountId, orderId };
  const run = (attempt: Work<Reply>): Promise<Reply | ApiError> =>
    request.server.db.transaction((tx) => (claim ? runClaimed(tx, claim, attempt) : attempt(tx)));

  const outcome = await run(work).catch((error: unknown) => {
    const isKept = key && error instanceof ApiError && KEPT_REFUSALS.includes(error.statusCode);
    if (!isKept) throw error;
    return run(async () => error);
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

/** `writeOnce` for a gateway's work, for which no transaction may wait. */
export async function callOnce<Reply>(
  request: FastifyRequest,
  call: () => Promise<Reply>,
  orderId?: string,
): Promise<Reply> {
  const key = idempotencyKey(request);
  if (!key) return call();
  const isRepeat = await request.server.db.run('SELECT FROM stored_replies WHERE key = $1', [key]);
  const reply = isRepeat ? undefined : await call();
  return writeOnce(request, async () => reply as Reply, orderId);
}
