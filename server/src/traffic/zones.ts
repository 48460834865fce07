import { distanceM, MINUTE_MS, type Point } from '@pannier/domain';

import type { Sql } from '../database';
import type { Moment } from './usual/layers';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function clockOf(timeZone: string): (atMs: number) => Moment {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'short',
    hour: 'numeric',
    minute: 'numeric',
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
      hour: Number(parts.get('hour')) + Number(parts.get('minute')) / 60,
    };
    return last;
  };
}

interface ZoneCentre extends Point {
  id: string;
  timezone: string;
}

const NO_ZONE: ZoneCentre = { id: '', timezone: 'UTC', lat: 0, lng: 0 };

/** Tells which zone a place belongs to, and the time of the week there. */
export class Zones {
  private centres: ZoneCentre[] = [];
  private readonly clocks = new Map<string, (atMs: number) => Moment>();

  constructor(private readonly sql: Sql) {}

  async catchUp(): Promise<void> {
    this.centres = await this.sql.rows(
      'SELECT id, timezone, center_lat AS lat, center_lng AS lng FROM zones',
    );
  }

  nearest(place: Point): ZoneCentre {
    return this.centres.reduce(
      (best, zone) => (distanceM(zone, place) < distanceM(best, place) ? zone : best),
      this.centres[0] ?? NO_ZONE,
    );
  }

  momentAt(place: Point, atMs: number): Moment {
    const { timezone } = this.nearest(place);
    const clock = this.clocks.get(timezone) ?? clockOf(timezone);
    this.clocks.set(timezone, clock);
    return clock(atMs);
  }
}
