import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { ErrorReply } from '@pannier/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isPassingFault } from '../database';

type ErrorDetails = Omit<ErrorReply['error'], 'code' | 'message'>;

/** A refusal that the caller is told of. Its message is shown to people as it stands. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }

  get body(): ErrorReply {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

/** Also the answer for someone else's id, so that ids cannot be probed. */
export function notFound(what = 'page'): ApiError {
  return new ApiError(404, 'not_found', `This ${what} could not be found.`);
}

export function serverBusy(): ApiError {
  return new ApiError(503, 'busy', 'The server is busy. Try again in a moment.', {
    retryAfterS: 2,
  });
}

function toApiError(error: Partial<FastifyError> & Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validationContext === 'params') return notFound();
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new ApiError(400, 'invalid_request', `${field}: ${issue.message}`);
  }
  if (error.statusCode === 413) return new ApiError(413, 'too_large', 'This is too large to send.');
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  }
  if (isPassingFault(error)) return serverBusy();
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const answer = toApiError(error);
  if (answer !== error && answer.statusCode >= 500) {
    request.log.error({ err: error, req: request }, 'request failed');
  }
  if (answer.details.retryAfterS) reply.header('retry-after', answer.details.retryAfterS);
  reply.code(answer.statusCode).type('application/json').send(answer.body);
}

const UNREADABLE: Partial<Record<string, ApiError>> = {
  ERR_HTTP_REQUEST_TIMEOUT: new ApiError(408, 'too_slow', 'This took too long to send. Try again.'),
  HPE_HEADER_OVERFLOW: new ApiError(431, 'too_large', 'The address or a header is too long.'),
};
const NOT_HTTP = new ApiError(400, 'invalid_request', 'This request could not be read.');

/** For what Node's parser refuses, before Fastify has a request to reply to. */
export function refuseUnreadable(error: NodeJS.ErrnoException, socket: Socket): void {
  const { statusCode, body } = UNREADABLE[error.code ?? ''] ?? NOT_HTTP;
  const text = JSON.stringify(body);
  const head = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${text.length}`,
  ];
  if (socket.writable) socket.write([...head, '', text].join('\r\n'));
  socket.destroy();
}
