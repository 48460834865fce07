/** The parts of Valhalla's replies that Pannier reads. Routes come in its OSRM format. */

export interface FoundStep {
  name: string;
  ref?: string;
  driving_side: 'left' | 'right';
  maneuver: {
    type: string;
    modifier?: string;
    instruction?: string;
    exit?: number;
  };
  intersections: { geometry_index: number; turn_duration?: number }[];
}

export interface FoundRoute {
  geometry: string;
  /** Time, plus a price on everything that the vehicle would rather avoid. */
  weight: number;
  legs: [{ steps: FoundStep[]; annotation?: { speed?: number[] } }];
}

export interface TracedEdge {
  id: number;
  /** Km/h. */
  speed: number;
  begin_shape_index: number;
  end_shape_index: number;
  end_node?: { transition_time?: number };
}

export interface Trace {
  shape: string;
  edges: TracedEdge[];
  /** One per fix. A fix that fits no road has no valid `edge_index`. */
  matched_points: { lat: number; lon: number; edge_index?: number }[];
}

export interface LocatedEdge {
  /** Metres from the point asked about. */
  distance: number;
  heading: number;
  edge_id: { value: number };
  edge_info: { shape: string; names?: string[] };
  /** `forward` is whether the edge runs the same way as its shape. */
  edge: { forward: boolean; speeds: { default: number } };
}
