import type { MapCamera, MapInsets } from '@pannier/domain';
import { LngLatBounds, type Map as MapLibre, MercatorCoordinate } from 'maplibre-gl';

import { fitPadding, followPadding } from '../../../src/design-system/mapFraming';
import { mapCamera } from '../../../src/design-system/mapLook';
import { toLngLat } from './sceneLayers';

const FOLLOW_ZOOM = 16.4;
const CLOSEST_FIT_ZOOM = 16;
const WORLD_PIXELS_AT_ZOOM_0 = 512;

export function moveCamera(
  map: MapLibre,
  camera: MapCamera,
  insets: MapInsets,
  animate: boolean,
): void {
  const { clientWidth: width, clientHeight: height } = map.getContainer();
  if (width === 0 || height === 0) return;
  const motion = { animate, duration: mapCamera.glideMs };

  if (camera.mode === 'follow') {
    map.easeTo({
      ...motion,
      // At an even pace one second's glide runs into the next.
      easing: (share) => share,
      center: toLngLat(camera.center),
      bearing: camera.heading,
      pitch: mapCamera.followPitch,
      zoom: FOLLOW_ZOOM,
      padding: followPadding(insets, { width, height }),
    });
  } else if (camera.mode === 'fit' && camera.points.length > 0) {
    // `fitBounds` would add to the padding that following left behind.
    const bounds = camera.points.reduce(
      (box, point) => box.extend(toLngLat(point)),
      new LngLatBounds(),
    );
    const near = MercatorCoordinate.fromLngLat(bounds.getNorthWest());
    const far = MercatorCoordinate.fromLngLat(bounds.getSouthEast());
    const padding = fitPadding(insets, { width, height }, camera.margin);
    const worldPixels = Math.min(
      (width - padding.left - padding.right) / (far.x - near.x),
      (height - padding.top - padding.bottom) / (far.y - near.y),
    );
    const zoom = Math.min(Math.log2(worldPixels / WORLD_PIXELS_AT_ZOOM_0), CLOSEST_FIT_ZOOM);
    map.easeTo({ ...motion, center: bounds.getCenter(), bearing: 0, pitch: 0, zoom, padding });
  }
}
