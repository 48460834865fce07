import 'maplibre-gl/dist/maplibre-gl.css';

import type { MapScene } from '@pannier/domain';
import type { GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef } from 'react';

import { palettes, type Scheme } from '../../../src/design-system';
import { NO_INSETS } from '../../../src/design-system/mapFraming';
import { moveCamera } from './camera';
import { GlidingMarker } from './GlidingMarker';
import { MapCredit } from './MapCredit';
import { SCENE_SOURCE, sceneShapes } from './sceneLayers';
import { mapStyle } from './style';
import { useMapLibre } from './useMapLibre';
import { useTileset } from './useTileset';

export interface MapCanvasProps extends MapScene {
  scheme: Scheme;
  serverUrl: string;
  /** Where maplibre's worker file is served, which differs by bundler. */
  workerUrl: string;
}

export function MapCanvas({
  scheme,
  serverUrl,
  workerUrl,
  ...scene
}: MapCanvasProps): ReactElement {
  const { camera, lines, zone, markers = [], insets = NO_INSETS, onSelect } = scene;
  const [container, map] = useMapLibre(workerUrl, scene);
  const tileset = useTileset(serverUrl);
  const shapes = useMemo(() => sceneShapes({ lines, zone }), [lines, zone]);
  const latestShapes = useEffectEvent(() => shapes);

  useEffect(() => {
    map?.setStyle(mapStyle(scheme, serverUrl, tileset, latestShapes()));
  }, [map, scheme, serverUrl, tileset]);

  useEffect(() => {
    void map?.getSource<GeoJSONSource>(SCENE_SOURCE)?.setData(shapes);
  }, [map, shapes]);

  // Compared by value, so that a render with the same view leaves a person's panning alone.
  const view = JSON.stringify([camera, insets]);
  const aimed = useRef<MapLibre>(null);
  const aim = useEffectEvent((animate: boolean) => map && moveCamera(map, camera, insets, animate));
  useEffect(() => {
    aim(aimed.current === map);
    aimed.current = map;
  }, [map, view]);
  useEffect(() => map?.on('resize', () => aim(false)).unsubscribe, [map]);

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      {map &&
        markers.map((marker) => (
          <GlidingMarker
            key={`${marker.kind} ${marker.id}`}
            map={map}
            marker={marker}
            palette={palettes[scheme]}
            onSelect={onSelect}
          />
        ))}
      <MapCredit palette={palettes[scheme]} insets={insets} />
    </>
  );
}
