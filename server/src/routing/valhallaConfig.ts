import { availableParallelism } from 'node:os';

import type { DrivingSide } from './drivingSide';

/** A point with no road this near is off the map. */
export const FARTHEST_FROM_ROAD_M = 500;
export const MAX_AVOIDED_ROADS = 200;
export const MAX_TRACE_POINTS = 16_000;
export const LONGEST_ROUTE_M = 200_000;

export interface BuildConfig {
  logging: object;
  mjolnir: object;
}

export function buildConfig(folder: string, side: DrivingSide): BuildConfig {
  return {
    logging: { type: 'std_out', color: false },
    mjolnir: {
      tile_dir: folder,
      concurrency: Math.max(1, Math.floor(availableParallelism() / 2)),
      // A shortcut has a speed of its own, and would carry routes straight through a jam or closure.
      shortcuts: false,
      // With no database of borders, asking for one makes every road drive on the left.
      data_processing: { use_admin_db: side === 'left' },
    },
  };
}

const vehicleLimits = {
  max_distance: LONGEST_ROUTE_M,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

/** Valhalla has no built-in defaults for these. Where nothing is said, they are its stock values. */
export function engineConfig(folder: string, trafficFile?: string): object {
  return {
    logging: { type: '' },
    mjolnir: { tile_dir: folder, traffic_extract: trafficFile, max_cache_size: 256 * 2 ** 20 },
    loki: {
      actions: ['locate', 'route', 'trace_attributes'],
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: FARTHEST_FROM_ROAD_M,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {},
    odin: {},
    meili: {
      mode: 'auto',
      customizable: ['search_radius', 'gps_accuracy'],
      default: {
        sigma_z: 4.07,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        breakage_distance: 2000,
        interpolation_distance: 10,
        search_radius: 50,
        turn_penalty_factor: 200,
      },
      grid: { size: 500, cache_size: 100_240 },
    },
    service_limits: {
      auto: vehicleLimits,
      motorcycle: vehicleLimits,
      bicycle: vehicleLimits,
      pedestrian: {
        ...vehicleLimits,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 1,
      },
      trace: {
        max_distance: LONGEST_ROUTE_M,
        max_gps_accuracy: 100,
        max_search_radius: 100,
        max_shape: MAX_TRACE_POINTS,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      isochrone: {
        max_contours: 0,
        max_time_contour: 0,
        max_distance: 0,
        max_locations: 0,
        max_distance_contour: 0,
      },
      skadi: { max_shape: 0, min_resample: 10 },
      max_exclude_locations: MAX_AVOIDED_ROADS,
      max_exclude_polygons_length: 0,
      max_exclude_polygons_vertices: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: LONGEST_ROUTE_M,
      max_alternates: 2,
    },
  };
}
