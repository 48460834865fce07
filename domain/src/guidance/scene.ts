import type { Point } from '../common/geo';

/**
 * `route` is the way to go. `free`, `slow` and `heavy` are traffic painted over it, and `passed`
 * greys what lies behind the rider. `straight` is dashed, because it follows no road.
 */
export type MapLineKind =
  'alternative' | 'straight' | 'route' | 'free' | 'slow' | 'heavy' | 'passed';

export interface MapLine {
  id: string;
  kind: MapLineKind;
  points: Point[];
}

/** A `callout` shows its label as text. The others show an icon. */
export type MapMarkerKind = 'rider' | 'store' | 'customer' | 'emergency' | 'callout';

export interface MapMarker {
  id: string;
  kind: MapMarkerKind;
  /** A marker that keeps its id glides to a new position. */
  position: Point;
  label: string;
  /** Degrees clockwise from north. A rider with a heading is an arrow, and without one a dot. */
  heading?: number | null;
}

export type MapCamera =
  /** North up, with all of `points` in view and `margin` around them. */
  | { mode: 'fit'; points: Point[]; margin?: MapInsets }
  /** Close and tilted, with `heading` up. */
  | { mode: 'follow'; center: Point; heading: number }
  /** Wherever the person left it. */
  | { mode: 'free' };

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** What a map shows. The phone's map and the web's map draw the same scenes. */
export interface MapScene {
  /** What a screen reader calls the map. */
  label: string;
  camera: MapCamera;
  /** Keep each line's object between renders: a new one is drawn again. */
  lines?: MapLine[];
  markers?: MapMarker[];
  zone?: { center: Point; radiusKm: number };
  /** How much of each edge other things cover. The camera and the credit keep clear of it. */
  insets?: MapInsets;
  /** False gives a still picture that lets the page scroll. True by default. */
  interactive?: boolean;
  /** The person dragged or zoomed the map. */
  onGesture?: () => void;
  /** An `alternative` line or a `callout` was tapped. */
  onSelect?: (id: string) => void;
}
