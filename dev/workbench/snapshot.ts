import type { Rider, Zone } from '@pannier/domain';

import { fingerprint } from '../../server/src/hashing';
import { WORKBENCH_RIDERS } from '../demo/riders';
import type { InboxEntry } from '../gateways/inbox';
import type { ProviderMode } from '../money';
import type { Bench } from './bench';
import { readRows, type Rows } from './rows';

export interface Login extends Pick<Rider, 'id' | 'displayName' | 'status' | 'vehicleType'> {
  phone: string;
  email: string;
  /** Whether the handset holds this rider's token. */
  onHandset: boolean;
}

/** All that the workbench's page shows. */
export interface Snapshot extends Rows {
  zone: Zone;
  serverUrl: string;
  dispatcherPaused: boolean;
  fleetRiding: boolean;
  payoutMode: ProviderMode;
  riders: Login[];
  inbox: InboxEntry[];
}

export async function takeSnapshot(bench: Bench, token: string | null): Promise<Snapshot> {
  const { db, places } = bench;
  return {
    ...(await readRows(db)),
    zone: places.zone,
    serverUrl: bench.serverUrl,
    dispatcherPaused: bench.dispatcher.paused,
    fleetRiding: bench.fleet.riding,
    payoutMode: bench.payouts.mode,
    inbox: bench.inbox.entries,
    riders: await db.rows(
      `SELECT id, display_name, phone, email, status, vehicle_type,
              EXISTS (SELECT FROM sessions WHERE account_id = r.id AND token_hash = $1) AS on_handset
         FROM (${WORKBENCH_RIDERS}) r ORDER BY created_at`,
      [fingerprint(token ?? '')],
    ),
  };
}
