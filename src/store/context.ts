import type { ClientEvent } from '@pannier/domain';
import type { AxiosInstance } from 'axios';

import type { PhoneServices } from '@/src/services';

import type { Disk } from './disk';
import type { Lane } from './queue/lanes';
import type { InTurn } from './turns';

/**
 * One rider's stay on this phone. Work that outlasts it compares it with the context's, so that
 * nothing of one rider is ever sent or shown as another's.
 */
export interface Session {
  riderId: string;
  /** Rejects while the keychain cannot be read. */
  token(): Promise<string>;
  /** The server no longer takes the token. */
  expire(): Promise<void>;
  /** The rider is having their data deleted, so a refusal of the token is no news. */
  leaving?: boolean;
  lanes: Map<string, Lane>;
  lastPingAtMs?: number;
  sendOnSocket?: (event: ClientEvent) => boolean;
}

/** The third argument of every thunk. */
export interface StoreContext {
  services: PhoneServices;
  disk: Disk;
  http: AxiosInstance;
  /** A step is judged only once the one before it is on disk, or has failed to get there. */
  stepInTurn: InTurn;
  /** Keeps the revoking of an old token apart from the storing of a new one. */
  tokenInTurn: InTurn;
  session?: Session | undefined;
  /** The token of a rider who has signed out, in case the keychain could not store it. */
  leftToken?: string | undefined;
}
