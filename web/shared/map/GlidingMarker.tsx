import type { MapMarker } from '@pannier/domain';
import { type Map as MapLibre, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { Palette } from '../../../src/design-system';
import { glide } from '../../../src/design-system/mapFraming';
import { mapCamera, pinLooks } from '../../../src/design-system/mapLook';
import { MarkerFace } from './MarkerFace';

interface GlidingMarkerProps {
  map: MapLibre;
  marker: MapMarker;
  palette: Palette;
  onSelect?: ((id: string) => void) | undefined;
}

export function GlidingMarker({
  map,
  marker,
  palette,
  onSelect,
}: GlidingMarkerProps): ReactElement {
  const {
    id,
    kind,
    label,
    position: { lat, lng },
  } = marker;
  const heading = marker.heading ?? 0;
  const [placed] = useState(() =>
    new Marker({
      element: document.createElement('div'),
      anchor: kind in pinLooks ? 'bottom' : 'center',
      rotation: heading,
      rotationAlignment: kind === 'rider' ? 'map' : 'viewport',
      pitchAlignment: 'viewport',
      subpixelPositioning: kind === 'rider',
    }).setLngLat([lng, lat]),
  );

  useEffect(() => {
    placed.addTo(map);
    return () => void placed.remove();
  }, [map, placed]);

  useEffect(() => {
    const fromHeading = placed.getRotation();
    const turn = ((((heading - fromHeading) % 360) + 540) % 360) - 180;
    const still = matchMedia('(prefers-reduced-motion: reduce)').matches;
    return glide(placed.getLngLat(), { lat, lng }, still ? 0 : mapCamera.glideMs, (point, share) =>
      placed.setLngLat(point).setRotation(fromHeading + turn * share),
    );
  }, [placed, lat, lng, heading]);

  return createPortal(
    <div
      role="img"
      aria-label={label}
      onClick={kind === 'callout' ? () => onSelect?.(id) : undefined}
    >
      <MarkerFace marker={marker} palette={palette} />
    </div>,
    placed.getElement(),
  );
}
