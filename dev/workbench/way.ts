import {
  decodeLine,
  distanceM,
  estimateRide,
  formatPoint,
  type OrderList,
  type Point,
  type Rider,
  RouteLine,
  type RouteList,
  type StopPlan,
  stopsOf,
} from '@pannier/domain';

import type { Bench } from './bench';

const ON_ROUTE_M = 30;

export interface Way {
  points: Point[];
  metresPerS: number;
}

function restOf(polyline: string, from: Point): Point[] | undefined {
  const line = new RouteLine(decodeLine(polyline));
  const [nearest] = line.spotsNear(from).sort((a, b) => distanceM(a, from) - distanceM(b, from));
  return nearest && distanceM(nearest, from) < ON_ROUTE_M ? line.slice(nearest.alongM) : undefined;
}

/** The way to the next stop: the route that the app follows, or else the fastest, or a straight line. */
export async function findWay(
  { db, serverUrl }: Bench,
  token: string | null,
  from: Point,
): Promise<Way> {
  async function ask<Reply>(path: string): Promise<Reply | undefined> {
    const reply = await fetch(serverUrl + path, { headers: { authorization: `Bearer ${token}` } });
    return reply.ok ? reply.json() : undefined;
  }

  const [rider, list, plan] = await Promise.all([
    ask<Rider>('/me'),
    ask<OrderList>('/orders'),
    ask<StopPlan>(`/plan?from=${formatPoint(from)}`),
  ]);
  const next = plan?.stops[0];
  const stop = list?.orders
    .flatMap(stopsOf)
    .find(({ orderId, kind }) => orderId === next?.orderId && kind === next.kind);
  if (!rider || !stop) throw new Error('There is no route yet. Accept an order first.');

  const found = await ask<RouteList>(
    `/route?from=${formatPoint(from)}&to=${formatPoint(stop.point)}`,
  );
  const fastest = found?.routes[0];
  const chosen = await db.first<{ polyline: string }>(
    "SELECT choice ->> 'polyline' AS polyline FROM journeys WHERE rider_id = $1 AND choice @> $2",
    [rider.id, { orderId: stop.orderId, kind: stop.kind }],
  );
  const timed = fastest ?? estimateRide(from, stop.point, rider.vehicleType);
  return {
    points:
      (chosen && restOf(chosen.polyline, from)) ??
      (fastest ? decodeLine(fastest.polyline) : [from, stop.point]),
    metresPerS: Math.max(timed.distanceM, 1) / Math.max(timed.durationS, 1),
  };
}
