import { ApiError } from '../http';

export function noMap(): ApiError {
  return new ApiError(503, 'no_map', 'Routes are unavailable: this server has no usable map.');
}

export function routingUnavailable(why: 'starting' | 'restarting' | 'busy'): ApiError {
  return new ApiError(503, 'routing_unavailable', `Routing is ${why}. Try again in a moment.`, {
    retryAfterS: why === 'starting' ? 5 : 2,
  });
}

export function offMap(): ApiError {
  return new ApiError(422, 'off_map', 'The start or the end is not near any road on the map.');
}

export function noRoute(): ApiError {
  return new ApiError(422, 'no_route', 'No open road leads there for this vehicle.');
}

/** For `catch`: gives undefined where the map has no answer, and throws anything else again. */
export function unlessUnroutable(error: unknown): undefined {
  if (error instanceof ApiError && error.statusCode === 422) return undefined;
  throw error;
}
