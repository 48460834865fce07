import type { Point } from '@pannier/domain';

import type { Permission } from './permission';
import type { Stop } from './subscription';

export interface Fix extends Point {
  /** Degrees from north. */
  heading: number | null;
  /** Metres a second. */
  speed: number | null;
  /** Metres. */
  accuracy: number | null;
  /** On the phone's own clock. */
  takenAtMs: number;
}

export interface LocationAccess {
  foreground: Permission;
  background: Permission;
  /** False when the rider allows only an approximate position. */
  precise: boolean;
  /** The phone's own location switch. */
  switchedOn: boolean;
}

/** `active` is a rider with an order, `idle` one who waits for offers. */
export type TrackingPace = 'active' | 'idle';

/** Fixes may come faster than the pace asks; the app picks those that become pings. */
export interface LocationService {
  access(): Promise<LocationAccess>;
  askForeground(): Promise<void>;
  askBackground(): Promise<void>;
  /** The phone's cached position, without waiting for GPS. */
  lastKnown(): Promise<Fix | null>;
  /** Fixes while the app is on screen. */
  watch(pace: TrackingPace, listener: (fix: Fix) => void): Promise<Stop>;
  /** Keeps fixes coming with the phone locked. On Android it rejects unless the app is on screen. */
  startBackground(pace: TrackingPace): Promise<void>;
  stopBackground(): Promise<void>;
  /** The phone keeps the app awake until the handler's promise settles. */
  onBackgroundFixes(handler: (fixes: Fix[]) => Promise<void>): Stop;
}
