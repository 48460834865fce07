import { type ErrorReply, SERVER_TIME_HEADER } from '@pannier/domain';

import { noteServerTime } from './serverClock';

const TIMEOUT_MS = 15_000;
const UNREACHABLE = {
  code: 'unreachable',
  message: 'Pannier could not be reached. Check your connection and try again.',
};

/** Its message is a sentence for a person. `status` is 0 when Pannier's server did not answer. */
export class RequestError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly details: ErrorReply['error'],
  ) {
    super(details.message);
    this.code = details.code;
  }
}

/** Whether the server turned the request down, so that asking again will not help. */
export function isRefusal(error: unknown): error is RequestError {
  return error instanceof RequestError && error.status >= 400 && error.status < 500;
}

export interface RequestOptions {
  /** POST when there is a body, GET otherwise. */
  method?: string;
  body?: unknown;
  token?: string | undefined;
  idempotencyKey?: string;
}

export async function request<Reply>(path: string, options: RequestOptions = {}): Promise<Reply> {
  const { body, method = body === undefined ? 'GET' : 'POST', token, idempotencyKey } = options;
  const response = await fetch(path, {
    method,
    body: JSON.stringify(body),
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
    },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => undefined);

  // A proxy's error page and a Wi-Fi portal have neither of these.
  const serverTime = response?.headers.get(SERVER_TIME_HEADER);
  const reply: unknown = await response?.json().catch(() => undefined);
  if (!response || !serverTime || reply === undefined) throw new RequestError(0, UNREACHABLE);

  noteServerTime(Number(serverTime));
  if (!response.ok) throw new RequestError(response.status, (reply as ErrorReply).error);
  return reply as Reply;
}
