import type { Point, Vehicle } from '@pannier/domain';
import { Actor } from '@valhallajs/valhallajs';

import { noRoute, offMap } from '../failures';
import type { FoundRoute, LocatedEdge, Trace } from './replies';

export const COSTINGS: Record<Vehicle, string> = {
  bike: 'bicycle',
  motorbike: 'motorcycle',
  car: 'auto',
};

// Valhalla's codes for a point with no road near it, and for ends that lie too far apart.
const OFF_MAP_CODES = [154, 171];

// Lets a route begin or end on a closed road. It still passes through none.
const EVEN_IF_CLOSED = { search_filter: { exclude_closures: false } };
const THAT_VERY_ROAD = { ...EVEN_IF_CLOSED, minimum_reachability: 0, node_snap_tolerance: 0 };

const TRACE_ATTRIBUTES = [
  'shape',
  'edge.id',
  'edge.speed',
  'edge.begin_shape_index',
  'edge.end_shape_index',
  'node.transition_time',
  'matched.point',
  'matched.edge_index',
];

export interface Search {
  from: Point;
  to: Point;
  vehicle: Vehicle;
  heading?: number | undefined;
  /** The route may start or end on any road this near to its ends, or else on the nearest. */
  endsWithinM: number;
  /** Costing options. */
  preferences: object;
  alternates: number;
  /** Whether live speeds and closures count. */
  live: boolean;
  avoided: (Point & { bearing: number })[];
  withSteps: boolean;
}

export function toLocation({ lat, lng }: Point): { lat: number; lon: number } {
  return { lat, lon: lng };
}

function explain(error: Error & { code?: number; httpCode?: number }): never {
  if (error.httpCode !== 400) throw error;
  throw OFF_MAP_CODES.includes(error.code ?? 0) ? offMap() : noRoute();
}

/** The three things that Pannier asks of Valhalla. Make one per process: they are never freed. */
export class Valhalla {
  private readonly actor: Actor;

  constructor(config: object) {
    this.actor = new Actor(config);
  }

  async route(search: Search): Promise<FoundRoute[]> {
    const { from, to, heading } = search;
    const costing = COSTINGS[search.vehicle];
    const facing = heading !== undefined && { heading: Math.round(heading) % 360 };
    const nearby = { radius: search.endsWithinM, rank_candidates: false };
    const reply = await this.actor
      .route({
        locations: [
          { ...toLocation(from), ...EVEN_IF_CLOSED, ...nearby, ...facing },
          { ...toLocation(to), ...EVEN_IF_CLOSED, ...nearby },
        ],
        costing,
        costing_options: { [costing]: search.preferences },
        alternates: search.alternates,
        exclude_locations: search.avoided.map((spot) => ({
          ...toLocation(spot),
          heading: Math.round(spot.bearing) % 360,
          ...THAT_VERY_ROAD,
        })),
        ...(search.live && { date_time: { type: 3, value: 'current' } }),
        format: 'osrm',
        directions_type: search.withSteps ? 'instructions' : 'maneuvers',
        filters: { action: 'include', attributes: ['shape_attributes.speed'] },
      })
      .catch(explain);
    return reply.routes;
  }

  /** Finds the roads under GPS fixes, or under the exact line of an earlier route. */
  async trace(points: Point[], vehicle: Vehicle, kind: 'fixes' | 'route'): Promise<Trace> {
    const reply = await this.actor
      .traceAttributes({
        shape: points.map(toLocation),
        costing: COSTINGS[vehicle],
        shape_match: kind === 'route' ? 'walk_or_snap' : 'map_snap',
        ...(kind === 'fixes' && { trace_options: { search_radius: 35, gps_accuracy: 10 } }),
        filters: { action: 'include', attributes: TRACE_ATTRIBUTES },
      })
      .catch(explain);
    return { shape: '', edges: [], matched_points: [], ...reply };
  }

  /** Each direction of the nearest road that the vehicle may use, if one lies within `withinM`. */
  async locate(point: Point, vehicle: Vehicle, withinM: number): Promise<LocatedEdge[]> {
    const reply = await this.actor.locate({
      locations: [{ ...toLocation(point), ...THAT_VERY_ROAD, search_cutoff: withinM }],
      costing: COSTINGS[vehicle],
      verbose: true,
    });
    return reply[0].edges ?? [];
  }
}
