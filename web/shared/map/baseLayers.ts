import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import type { Scheme } from '../../../src/design-system';
import { baseMapColors } from '../../../src/design-system/mapLook';

export const BASE_SOURCE = 'base';

/** From the lowest road to the topmost, with its width in pixels at zoom 11, 14 and 18. */
const ROADS: [kind: string, color: 'street' | 'mainRoad', widths: Widths][] = [
  ['lane', 'street', [0, 0.8, 10]],
  ['street', 'street', [0.5, 3.2, 28]],
  ['through', 'street', [1, 5, 34]],
  ['main', 'mainRoad', [1.5, 6, 40]],
  ['major', 'mainRoad', [2.2, 8, 48]],
];

type Widths = [far: number, middle: number, near: number];

function byZoom([far, middle, near]: Widths): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.6], ['zoom'], 11, far, 14, middle, 18, near];
}

/** The start of a style layer that draws some kinds from one layer of the tiles. */
export function fromTiles(
  layer: string,
  ...kinds: string[]
): { source: string; 'source-layer': string; filter: ExpressionSpecification } {
  return {
    source: BASE_SOURCE,
    'source-layer': layer,
    filter: ['in', ['get', 'kind'], ['literal', kinds]],
  };
}

/** Land, water, buildings and roads: all that lies under a route. */
export function baseLayers(scheme: Scheme): LayerSpecification[] {
  const colors = baseMapColors[scheme];
  const fill = (layer: string, kind: 'wood' | 'park' | 'grass' | 'water'): LayerSpecification => ({
    id: kind,
    type: 'fill',
    ...fromTiles(layer, kind),
    paint: { 'fill-color': colors[kind] },
  });
  const line = (
    id: string,
    layer: string,
    kind: string,
    color: string,
    widths: Widths,
    paint = {},
  ): LayerSpecification => ({
    id,
    type: 'line',
    ...fromTiles(layer, kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': byZoom(widths), ...paint },
  });

  return [
    fill('land', 'grass'),
    fill('land', 'park'),
    fill('land', 'wood'),
    fill('water', 'water'),
    line('river', 'waterway', 'river', colors.water, [1, 3, 24]),
    line('stream', 'waterway', 'stream', colors.water, [0, 1, 6]),
    // An extract has no shape for the sea, only a coastline with the water on its right.
    line('coast', 'waterway', 'coast', colors.water, [12, 40, 200], {
      'line-offset': byZoom([6, 20, 100]),
    }),
    {
      id: 'building',
      type: 'fill',
      ...fromTiles('building', 'building'),
      paint: { 'fill-color': colors.building, 'fill-outline-color': colors.buildingEdge },
    },
    line('path', 'road', 'path', colors.rail, [0, 0.6, 2], { 'line-dasharray': [1, 2.5] }),
    line('rail', 'road', 'rail', colors.rail, [0.5, 0.9, 2.5]),
    line('cycleway', 'road', 'cycleway', colors.cycleway, [0.3, 1, 4], {
      'line-dasharray': [2, 2],
    }),
    ...ROADS.map(([kind, color, [far, middle, near]]) =>
      line(`${kind}-edge`, 'road', kind, colors[`${color}Edge`], [
        far * 1.7,
        middle + 1.4,
        near + 2.5,
      ]),
    ),
    ...ROADS.map(([kind, color, widths]) => line(kind, 'road', kind, colors[color], widths)),
  ];
}
