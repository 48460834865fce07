import { type Point, RouteLine } from '@pannier/domain';

import type { Sql } from '../../server/src/database';
import { segmentMiddles } from '../../server/src/traffic/grid';
import {
  endReports,
  listOperatorReports,
  reportTraffic,
  type RoadSpot,
} from '../../server/src/traffic/live/reports';

const JAM_KMH = 4;
const MINUTES = 15;

/** A point means both directions of the road there. A line means the roads under it, its own way. */
export type Roads = Point | Point[];

function spotsOf(roads: Roads): RoadSpot[] {
  if (!Array.isArray(roads)) return [{ lat: roads.lat, lng: roads.lng, heading: null }];
  return segmentMiddles(new RouteLine(roads)).map(({ lat, lng, bearing }) => ({
    lat,
    lng,
    heading: bearing,
  }));
}

export function jamRoad(sql: Sql, roads: Roads, speedKmh = JAM_KMH): Promise<void> {
  return reportTraffic(sql, spotsOf(roads), { speedKmh, minutes: MINUTES });
}

export function closeRoad(sql: Sql, roads: Roads): Promise<void> {
  return jamRoad(sql, roads, 0);
}

/** Lifts every jam and closure that was set by hand. */
export async function clearTraffic(sql: Sql): Promise<void> {
  const reports = await listOperatorReports(sql);
  await endReports(
    sql,
    reports.map(({ id }) => id),
  );
}
