import type { Point } from '@pannier/domain';

import type { NotificationTap } from '../../src/services/notifications';
import type { Permission } from '../../src/services/permission';

export interface Position extends Point {
  heading?: number | null;
  speed?: number | null;
  accuracy?: number | null;
}

export interface Permissions {
  location: Permission;
  background: Permission;
  notifications: Permission;
  camera: Permission;
  /** False when the rider allows only an approximate position. */
  precise: boolean;
  /** The phone's own location switch. */
  gps: boolean;
}

/** Something that the app asked the phone to do. */
export interface Effect {
  kind: 'dialled' | 'opened' | 'settings' | 'spoken' | 'rang';
  text: string;
  /** What a tap on a ringing offer opens. */
  url?: string;
  atMs: number;
}

/** The phone that the app believes it runs on in a browser. */
export interface HandsetState {
  connected: boolean;
  /** Locked and in a pocket: only background fixes come. */
  locked: boolean;
  permissions: Permissions;
  /** Null when GPS has no fix. */
  position: Position | null;
  /** How far the phone's clock is ahead of the true time. */
  clockErrorMs: number;
  /** The keychain. */
  token: string | null;
  /** A session for the app to take up when it next starts, in place of its sign-in screens. */
  startSignedIn: { token: string; accountId: string } | null;
  /** A tap on a notification that the app has yet to hear of. */
  tap: NotificationTap | null;
  effects: Effect[];
}

export const NEW_HANDSET: HandsetState = {
  connected: true,
  locked: false,
  permissions: {
    location: 'unasked',
    background: 'unasked',
    notifications: 'unasked',
    camera: 'unasked',
    precise: true,
    gps: true,
  },
  position: null,
  clockErrorMs: 0,
  token: null,
  startSignedIn: null,
  tap: null,
  effects: [],
};

export const ALL_ALLOWED: Permissions = {
  ...NEW_HANDSET.permissions,
  location: 'granted',
  background: 'granted',
  notifications: 'granted',
  camera: 'granted',
};

export function storageKeyOf(part: string): string {
  return `handset.${part}`;
}
