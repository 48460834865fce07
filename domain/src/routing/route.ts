import * as z from 'zod';

import { vehicleSchema } from '../accounts/rider';
import { instantSchema, pointSchema } from '../common/fields';
import type { Point } from '../common/geo';

export const MAX_ROUTES = 3;

/** A point as a query writes it. */
export function formatPoint({ lat, lng }: Point): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** Reads "LAT,LNG". */
export const pointTextSchema = z
  .string()
  .max(80)
  .regex(/^\s*[-+]?\d+(\.\d+)?\s*,\s*[-+]?\d+(\.\d+)?\s*$/, 'Write it as LAT,LNG, like 52.09,5.12.')
  .transform((text) => {
    const [lat = NaN, lng = NaN] = text.split(',').map(Number);
    return { lat, lng };
  })
  .pipe(pointSchema);

export const routeQuerySchema = z.object({
  from: pointTextSchema,
  to: pointTextSchema,
  /** The rider's own by default. */
  vehicle: vehicleSchema.optional(),
  /** Degrees clockwise from north. Send it only while moving: the route then sets off that way. */
  heading: z.coerce.number().min(0).max(360).optional(),
  /** Now by default. */
  departAt: instantSchema.optional(),
});

export const turnSchema = z.enum([
  'depart',
  'straight',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'uturn_left',
  'uturn_right',
  'roundabout',
  'arrive',
]);
export type Turn = z.infer<typeof turnSchema>;

/** A turn, and the stretch of road from it to the next one. */
const routeStepSchema = z.object({
  turn: turnSchema,
  /** The street that the turn leads onto. Empty when it has no name. */
  street: z.string(),
  /** To speak or to show, with no full stop: "Turn left onto Mill Street". */
  instruction: z.string(),
  /** Which exit to take, on a roundabout. */
  exit: z.number().optional(),
  /** Where the turn is, among the points of the route's line. */
  pointIndex: z.number(),
  distanceM: z.number(),
  durationS: z.number(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

const trafficLevelSchema = z.enum(['free', 'slow', 'heavy']);
export type TrafficLevel = z.infer<typeof trafficLevelSchema>;

/** From one point of the route's line to a later one, both included. */
const trafficStretchSchema = z.object({
  level: trafficLevelSchema,
  fromIndex: z.number(),
  toIndex: z.number(),
});
export type TrafficStretch = z.infer<typeof trafficStretchSchema>;

/** How long something takes. About four trips in five end between the earliest and the latest. */
const travelTimeSchema = z.object({
  durationS: z.number(),
  earliestS: z.number(),
  latestS: z.number(),
});
export type TravelTime = z.infer<typeof travelTimeSchema>;

export const routeSchema = travelTimeSchema.extend({
  distanceM: z.number(),
  /** The street that best tells this route from the others. Empty when none has a name. */
  via: z.string(),
  /** Read it with `decodeLine`. */
  polyline: z.string(),
  /** From `depart` to `arrive`. Their durations add up to the route's. */
  steps: z.array(routeStepSchema),
  /** In order. Roads with no live data are in no stretch. */
  traffic: z.array(trafficStretchSchema),
});
export type Route = z.infer<typeof routeSchema>;

/** Fastest first. */
export const routeListSchema = z.object({ routes: z.array(routeSchema).min(1) });
export type RouteList = z.infer<typeof routeListSchema>;

/** The route that the rider follows to an order's next stop. */
export const routeChoiceSchema = z.object({
  polyline: z
    .string()
    .max(60_000)
    .regex(/^[?-~]+$/, 'Send the polyline of one of the routes offered.'),
});

/** How a route that is already being ridden stands now. */
export const routeTrafficSchema = travelTimeSchema.extend({
  traffic: z.array(trafficStretchSchema),
  /** A road on it has been closed, so it cannot be ridden to its end. */
  closed: z.boolean(),
});
export type RouteTraffic = z.infer<typeof routeTrafficSchema>;
