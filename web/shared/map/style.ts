import type { Tileset } from '@pannier/domain';
import type { FeatureCollection } from 'geojson';
import type { StyleSpecification } from 'maplibre-gl';

import type { Scheme } from '../../../src/design-system';
import { baseMapColors } from '../../../src/design-system/mapLook';
import { BASE_SOURCE, baseLayers } from './baseLayers';
import { labelLayers } from './labelLayers';
import { SCENE_SOURCE, sceneLayers } from './sceneLayers';

/** Without a tileset, the scene is drawn on bare ground. */
export function mapStyle(
  scheme: Scheme,
  serverUrl: string,
  tileset: Tileset | null,
  shapes: FeatureCollection,
): StyleSpecification {
  return {
    version: 8,
    sources: {
      [SCENE_SOURCE]: { type: 'geojson', data: shapes },
      ...(tileset && {
        [BASE_SOURCE]: {
          type: 'vector',
          tiles: [`${serverUrl}/tiles/${tileset.version}/{z}/{x}/{y}`],
          minzoom: tileset.minZoom,
          maxzoom: tileset.maxZoom,
        },
      }),
    },
    layers: [
      {
        id: 'ground',
        type: 'background',
        paint: { 'background-color': baseMapColors[scheme].ground },
      },
      ...(tileset ? [...baseLayers(scheme), ...labelLayers(scheme)] : []),
      ...sceneLayers(scheme),
    ],
  };
}
