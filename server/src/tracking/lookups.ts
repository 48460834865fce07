import { batchedLookup, type Database } from '../database';
import { type Link, lookUpLinks } from './links';
import { readTrackingRows, readWhereabouts, type TrackingRow, type WhereaboutsRow } from './rows';

/** The routes and the socket feed share these, and so their statements. */
export interface TrackingLookups {
  linkOf: (token: string) => Promise<Link | undefined>;
  trackingOf: (orderId: string) => Promise<TrackingRow | undefined>;
  whereaboutsOf: (orderId: string) => Promise<WhereaboutsRow | undefined>;
}

export function createLookups({ hot }: Database): TrackingLookups {
  return {
    linkOf: batchedLookup('token', (tokens) => lookUpLinks(hot, tokens)),
    trackingOf: batchedLookup('id', (ids) => readTrackingRows(hot, ids)),
    whereaboutsOf: batchedLookup('id', (ids) => readWhereabouts(hot, ids)),
  };
}
