import {
  decodeLine,
  distanceM,
  DONE,
  doneSchema,
  pointSchema,
  routeChoiceSchema,
  RouteLine,
  routeListSchema,
  routeQuerySchema,
  routeTrafficSchema,
  stopPlanQuerySchema,
  stopPlanSchema,
  type Vehicle,
} from '@pannier/domain';
import type { FastifyRequest } from 'fastify';

import { caller } from '../auth';
import { ApiError, type App, idParamsSchema, writeOnce } from '../http';
import { chooseRoute } from './journeys/choice';
import { LONGEST_ROUTE_M } from './valhallaConfig';

const config = { access: 'rider' } as const;

async function vehicleOf(request: FastifyRequest): Promise<Vehicle> {
  const { vehicleType } = await request.server.db.one<{ vehicleType: Vehicle }>(
    'SELECT vehicle_type FROM riders WHERE id = $1',
    [caller(request).accountId],
  );
  return vehicleType;
}

/** A few bytes can draw a line round the world, so its length is checked before any work on it. */
function readLine(polyline: string): RouteLine {
  const points = decodeLine(polyline);
  const lengthM = (): number =>
    points.reduce((sum, to, nth) => sum + distanceM(points[nth - 1] ?? to, to), 0);
  const isOnEarth = points.every((point) => pointSchema.safeParse(point).success);
  if (points.length < 2 || !isOnEarth || lengthM() > LONGEST_ROUTE_M) {
    throw new ApiError(400, 'invalid_request', 'polyline: this is not the line of a route.');
  }
  return new RouteLine(points);
}

export function registerRoutingRoutes(app: App): void {
  const { directions } = app;

  app.get(
    '/route',
    {
      config,
      schema: {
        summary: 'Up to three routes with steps and traffic, fastest first',
        querystring: routeQuerySchema,
        response: { 200: routeListSchema },
      },
    },
    async (request) => {
      const { vehicle = await vehicleOf(request), departAt, ...ends } = request.query;
      const departAtMs = departAt ? Date.parse(departAt) : undefined;
      return { routes: await directions.ask('findRoutes', { ...ends, vehicle, departAtMs }) };
    },
  );

  app.post(
    '/route/traffic',
    {
      config,
      schema: {
        summary: 'The time and traffic on a route as they are now; changes nothing',
        body: routeChoiceSchema,
        response: { 200: routeTrafficSchema },
      },
    },
    async (request) => {
      const { points } = readLine(request.body.polyline);
      return directions.ask('retimeRoute', { points, vehicle: await vehicleOf(request) });
    },
  );

  app.put(
    '/orders/:id/route',
    {
      config,
      schema: {
        summary: "Say which route the rider follows to the order's next stop",
        params: idParamsSchema,
        body: routeChoiceSchema,
        response: { 200: doneSchema },
      },
    },
    async (request) => {
      const riderId = caller(request).accountId;
      const { polyline } = request.body;
      const chosen = { riderId, orderId: request.params.id, polyline, line: readLine(polyline) };
      await writeOnce(request, (tx) => chooseRoute(tx, chosen).then(() => DONE));
      // The ETA that goes with the position has changed.
      app.bus.publish('position', [riderId]);
      return DONE;
    },
  );

  app.get(
    '/plan',
    {
      config,
      schema: {
        summary: "The rider's stops in sequence, and what each offer would add",
        querystring: stopPlanQuerySchema,
        response: { 200: stopPlanSchema },
      },
    },
    (request) => directions.stopPlanOf(caller(request).accountId, request.query.from),
  );
}
