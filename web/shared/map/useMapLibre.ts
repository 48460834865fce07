import type { MapScene } from '@pannier/domain';
import { Map as MapLibre, setWorkerUrl } from 'maplibre-gl';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

const FARTHEST_ZOOM = 8;
const CLOSEST_ZOOM = 19;
const TAP_REACH = 16;

/** Makes a map in the element that gets the ref, and reports what a person does to it. */
export function useMapLibre(
  workerUrl: string,
  { label, interactive = true, onGesture, onSelect }: Omit<MapScene, 'camera'>,
): [RefObject<HTMLDivElement | null>, MapLibre | null] {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const reportGesture = useEffectEvent(() => onGesture?.());
  const reportSelection = useEffectEvent((id: string) => onSelect?.(id));

  useEffect(() => {
    if (!container.current) return;
    setWorkerUrl(workerUrl);
    const made = new MapLibre({
      container: container.current,
      style: { version: 8, sources: {}, layers: [] },
      interactive,
      attributionControl: false,
      minZoom: FARTHEST_ZOOM,
      maxZoom: CLOSEST_ZOOM,
      dragRotate: false,
      touchPitch: false,
    });
    made.touchZoomRotate.disableRotation();
    void made.once('style.load', () => setMap(made));
    made.on('movestart', ({ originalEvent }) => originalEvent && reportGesture());
    made.on('wheel', () => interactive && reportGesture());
    made.on('click', ({ point: { x, y }, originalEvent }) => {
      if (originalEvent.target !== made.getCanvas()) return;
      const [line] = made.queryRenderedFeatures(
        [
          [x - TAP_REACH, y - TAP_REACH],
          [x + TAP_REACH, y + TAP_REACH],
        ],
        { layers: ['route', 'alternative'] },
      );
      if (line?.layer.id === 'alternative') reportSelection(String(line.properties.id));
    });
    // A tile that does not arrive leaves bare ground, which needs no report.
    made.on('error', (event) => 'tile' in event || console.error(event.error));
    return () => {
      setMap(null);
      made.remove();
    };
  }, [workerUrl, interactive]);

  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);

  return [container, map];
}
