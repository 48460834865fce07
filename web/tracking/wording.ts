import { formatDuration, MINUTE_MS, type Tracking } from '@pannier/domain';

/** "14:05", on the clock of the door. */
export function clockTime(at: string, { timezone }: Tracking): string {
  return new Date(at).toLocaleTimeString('en-GB', { timeStyle: 'short', timeZone: timezone });
}

export function riderName({ rider }: Tracking): string {
  return rider?.firstName ?? 'Your rider';
}

/** "8–12 min", which becomes "2 min" once the range has closed. */
export function minutesLeft(range: NonNullable<Tracking['etaRange']>, nowMs: number): string {
  const minutesTo = (at: string): number =>
    Math.max(1, Math.round((Date.parse(at) - nowMs) / MINUTE_MS));
  const [least, most] = [minutesTo(range.earliestAt), minutesTo(range.latestAt)];
  if (least >= 60) return `About ${formatDuration(((least + most) / 2) * 60)}`;
  return least === most ? `${most} min` : `${least}–${most} min`;
}

export function headline(tracking: Tracking): string {
  const name = riderName(tracking);
  switch (tracking.state) {
    case 'offered':
      return 'Finding you a rider';
    case 'accepted':
      return `${name} will collect your order`;
    case 'at_store':
      return `${name} is at the store`;
    case 'picked_up':
      return tracking.closeBy && !tracking.stopsFirst
        ? `${name} is close by`
        : `${name} is on the way`;
    case 'near_customer':
      return tracking.waitEndsAt ? `${name} is waiting for you` : `${name} has arrived`;
    case 'delivered':
      return 'Your order was delivered';
    case 'cancelled':
      return 'This order was cancelled';
    case 'failed':
      return 'We could not deliver this order';
  }
}
