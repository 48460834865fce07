import { type MapScene, type Point, zoneOutline } from '@pannier/domain';
import type { Feature, FeatureCollection } from 'geojson';
import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';

import { palettes, type Scheme } from '../../../src/design-system';
import { LINE_EDGE_WIDTH, LINE_KINDS, lineLooks } from '../../../src/design-system/mapLook';

export const SCENE_SOURCE = 'scene';

export function toLngLat({ lat, lng }: Point): [number, number] {
  return [lng, lat];
}

export function sceneShapes({
  lines = [],
  zone,
}: Pick<MapScene, 'lines' | 'zone'>): FeatureCollection {
  const features = lines.map(({ id, kind, points }): Feature => ({
    type: 'Feature',
    properties: { id, kind },
    geometry: { type: 'LineString', coordinates: points.map(toLngLat) },
  }));
  if (zone) {
    const coordinates = [zoneOutline(zone).map(toLngLat)];
    features.push({
      type: 'Feature',
      properties: { kind: 'zone' },
      geometry: { type: 'Polygon', coordinates },
    });
  }
  return { type: 'FeatureCollection', features };
}

/** The zone and the lines. The layer of a line's core has the line's kind as its id. */
export function sceneLayers(scheme: Scheme): LayerSpecification[] {
  const only = (kind: string): ExpressionSpecification => ['==', ['get', 'kind'], kind];
  const stroke = (
    id: string,
    kind: string,
    color: string,
    width: number,
    paint = {},
  ): LineLayerSpecification => ({
    id,
    type: 'line',
    source: SCENE_SOURCE,
    filter: only(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['linear'],
        ['zoom'],
        12,
        width * 0.7,
        15,
        width,
        17,
        width * 1.5,
      ],
      ...paint,
    },
  });
  const { accent } = palettes[scheme];

  return [
    {
      id: 'zone',
      type: 'fill',
      source: SCENE_SOURCE,
      filter: only('zone'),
      paint: { 'fill-color': accent, 'fill-opacity': 0.06 },
    },
    stroke('zone-edge', 'zone', accent, 2),
    ...LINE_KINDS.flatMap((kind) => {
      const { width, colors, dashed } = lineLooks[kind];
      const [core, edge] = colors[scheme];
      if (dashed) return [stroke(kind, kind, core, width, { 'line-dasharray': [1, 2] })];
      return [
        stroke(`${kind}-edge`, kind, edge, width + 2 * LINE_EDGE_WIDTH),
        stroke(kind, kind, core, width),
      ];
    }),
  ];
}
