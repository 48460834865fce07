export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every reply carries the server's clock here, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

export interface PhoneTime {
  /** The phone's own clock, which may be wrong. */
  at: string;
  /** The same moment on the server's clock, as far as the phone knew the offset. */
  correctedAt?: string | undefined;
}

/** When something reported by a phone happened: never before `earliest`, nor after its receipt. */
export function trustedTime(reported: PhoneTime, earliest: string, receivedAt: string): string {
  const claimedMs = Date.parse(reported.correctedAt ?? reported.at);
  const heldMs = Math.min(Math.max(claimedMs, Date.parse(earliest)), Date.parse(receivedAt));
  return new Date(heldMs).toISOString();
}
