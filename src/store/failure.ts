import type { ErrorReply } from '@pannier/domain';

/** Why something did not work. Its message is a sentence for the rider. */
export type Failure = ErrorReply['error'] & {
  /** Set only when our own server gave the answer. */
  status?: number;
};

const MESSAGES = {
  unreachable: 'No connection. Check your signal and try again.',
  not_saved: 'This was not saved, because your phone is full. Free some space and try again.',
  signed_out: 'You were signed out. Sign in again to carry on.',
  location_needed: 'Pannier needs your location before you can go online.',
  camera_denied: "Allow the camera in your phone's settings, then try again.",
  photo_missing: 'The photo is no longer on this phone. Take another one.',
  order_moved_on: 'This order has changed. Check where it stands now.',
  unexpected: 'Something went wrong. Try again.',
} as const;

export function failure(code: keyof typeof MESSAGES): Failure {
  return { code, message: MESSAGES[code] };
}

/** A library's error has a code and a message too, but also a stack, and words not meant for riders. */
function isFailure(error: unknown): error is Failure {
  if (typeof error !== 'object' || error === null) return false;
  return 'code' in error && 'message' in error && !('stack' in error);
}

export function toFailure(error: unknown): Failure {
  if (isFailure(error)) return error;
  // RTK Query aborts whatever is under way when the session ends.
  return failure((error as Error | undefined)?.name === 'AbortError' ? 'signed_out' : 'unexpected');
}

export function describeError(error: unknown): string {
  return toFailure(error).message;
}

export function isPassingStatus(status: number): boolean {
  return status === 408 || status >= 500;
}

/** Whether the server has said no for good, so that sending the same again is pointless. */
export function isRefusal({ status }: Failure): boolean {
  return status !== undefined && status !== 401 && status !== 429 && !isPassingStatus(status);
}

/** For work that the app carries on without, such as a cached copy or a vibration. */
export function ignoreFailure(): undefined {
  return undefined;
}
