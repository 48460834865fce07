import { appLink, DAY_MS, type Rider, type RiderPushKind } from '@pannier/domain';

import { batchedLookup, type Sql } from '../database';
import type { Push } from '../gateways';
import { fingerprint } from '../hashing';
import type { App } from '../http';
import { scheduleJobs } from '../jobs';

const JOB = 'push.rider';
// One open offer rings a whole zone.
const PUSHES_AT_ONCE = 32;

type Preferences = Pick<Rider, 'notifyOffers' | 'notifySupport' | 'notifyEarnings'>;

/** The setting that silences each kind. The other kinds always go out. */
const PREFERENCE: Partial<Record<RiderPushKind, keyof Preferences>> = {
  offer: 'notifyOffers',
  support_reply: 'notifySupport',
  earnings: 'notifyEarnings',
};

/** Its text shows on a locked screen, so it holds nobody's personal details. */
export interface RiderPush extends Omit<Push, 'recipient' | 'kind' | 'url'> {
  riderId: string;
  kind: RiderPushKind;
  /** What caused it, such as a message's id. A rider gets one push of a kind per occasion. */
  occasion: string;
  /** The app's screen to open, such as `orders/<id>`. */
  path: string;
}

/** Sends these once the transaction commits, retrying until they expire or a day has passed. */
export function pushToRiders(tx: Sql, pushes: RiderPush[]): Promise<void> {
  return scheduleJobs(
    tx,
    pushes.map(({ occasion, ...push }) => ({
      kind: JOB,
      key: fingerprint(push.riderId, push.kind, occasion),
      payload: push,
    })),
  );
}

export function registerRiderPushes({ jobs, db, gateways }: App): void {
  const preferencesOf = batchedLookup('id', (riderIds) =>
    db.hot.rows<Preferences & { id: string }>(
      `SELECT id, notify_offers, notify_support, notify_earnings
         FROM riders JOIN sessions ON account_id = id WHERE id = ANY ($1)`,
      [riderIds],
    ),
  );
  jobs.handle<Omit<RiderPush, 'occasion'>>(
    JOB,
    async ({ key, createdAt, payload: { riderId, path, ...push } }) => {
      const endMs = push.expiresAt ? Date.parse(push.expiresAt) : Date.parse(createdAt) + DAY_MS;
      if (!gateways.push || endMs <= Date.now()) return;
      const signedIn = await preferencesOf(riderId);
      const preference = PREFERENCE[push.kind];
      if (!signedIn || (preference && !signedIn[preference])) return;
      await gateways.push.send(key, { ...push, recipient: riderId, url: appLink(path) });
    },
    PUSHES_AT_ONCE,
  );
}
