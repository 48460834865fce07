import type { Point } from '@pannier/domain';
import type { LatLng } from 'react-native-maps';

export function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}
