import { type MapCamera, type MapInsets, zoneOutline } from '@pannier/domain';
import type MapView from 'react-native-maps';
import type { Camera } from 'react-native-maps';

import { fitPadding, type MapSize } from '@/src/design-system/mapFraming';
import { mapCamera } from '@/src/design-system/mapLook';

import { toLatLng } from './coordinates';

// Google Maps reads `zoom`, and Apple Maps `altitude`.
const CLOSE = { zoom: 17.4, altitude: 420 };
const FAR = { zoom: 13, altitude: 9000 };
/** Points that lie together would otherwise be fitted at the closest zoom there is. */
const LEAST_FIT_RADIUS_KM = 0.1;

/** The whole of a following camera, and a fair start for a fitting one. */
export function nativeCamera(camera: MapCamera): Camera | undefined {
  if (camera.mode === 'follow') {
    return {
      ...CLOSE,
      center: toLatLng(camera.center),
      heading: camera.heading,
      pitch: mapCamera.followPitch,
    };
  }
  const first = camera.mode === 'fit' ? camera.points[0] : undefined;
  return first && { ...FAR, center: toLatLng(first), heading: 0, pitch: 0 };
}

/** Call it only once the map is ready and laid out: Android throws on fitting a map of no size. */
export function moveCamera(
  map: MapView,
  camera: MapCamera,
  insets: MapInsets,
  size: MapSize,
  animated: boolean,
): void {
  const target = nativeCamera(camera);
  if (!target) return;
  if (camera.mode !== 'fit') {
    return animated
      ? map.animateCamera(target, { duration: mapCamera.glideMs })
      : map.setCamera(target);
  }
  const center = { lat: target.center.latitude, lng: target.center.longitude };
  const points = [...camera.points, ...zoneOutline({ center, radiusKm: LEAST_FIT_RADIUS_KM }, 4)];
  // Both platforms add this to the map's own padding, and Android wants whole numbers.
  const padding = fitPadding(insets, size, camera.margin);
  const beyond = (edge: keyof MapInsets): number =>
    Math.max(0, Math.floor(padding[edge] - insets[edge]));
  const edgePadding = {
    top: beyond('top'),
    right: beyond('right'),
    bottom: beyond('bottom'),
    left: beyond('left'),
  };
  map.setCamera({ heading: 0, pitch: 0 });
  map.fitToCoordinates(points.map(toLatLng), { edgePadding, animated });
}
