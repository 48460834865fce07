import { distanceM, MINUTE_MS, type Point } from '@pannier/domain';

import type { Sql } from '../../database';
import type { Moment } from './layers';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function clockOf(timeZone: string): (atMs: number) => Moment {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'short',
    hour: 'numeric',
    hourCycle: 'h23',
  });
  let last = { minute: NaN, day: 0, hour: 0 };
  return (atMs) => {
    const minute = Math.floor(atMs / MINUTE_MS);
    if (minute === last.minute) return last;
    const parts = new Map(format.formatToParts(atMs).map(({ type, value }) => [type, value]));
    last = {
      minute,
      day: DAYS.indexOf(parts.get('weekday') ?? ''),
      hour: Number(parts.get('hour')),
    };
    return last;
  };
}

/** Tells the local time of the week at a place, by the time zone of the nearest zone. */
export class ZoneClocks {
  private zones: (Point & { timezone: string })[] = [];
  private readonly clocks = new Map<string, (atMs: number) => Moment>();

  constructor(private readonly sql: Sql) {}

  async catchUp(): Promise<void> {
    this.zones = await this.sql.rows(
      'SELECT center_lat AS lat, center_lng AS lng, timezone FROM zones',
    );
  }

  momentAt(place: Point, atMs: number): Moment {
    let nearest = { timezone: 'UTC', awayM: Infinity };
    for (const zone of this.zones) {
      const awayM = distanceM(zone, place);
      if (awayM < nearest.awayM) nearest = { timezone: zone.timezone, awayM };
    }
    const clock = this.clocks.get(nearest.timezone) ?? clockOf(nearest.timezone);
    this.clocks.set(nearest.timezone, clock);
    return clock(atMs);
  }
}
