import type { MapMarker, MapScene, Order, Point } from '@pannier/domain';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AppMap } from '@/src/components/map';
import { selectLatestFix, useAppSelector } from '@/src/store';

function sceneOf(order: Order, rider: Point | null): MapScene {
  const store = { lat: order.storeLat, lng: order.storeLng };
  const dropOff = { lat: order.dropLat, lng: order.dropLng };
  const markers: MapMarker[] = [
    { id: 'store', kind: 'store', label: order.storeName, position: store },
    { id: 'customer', kind: 'customer', label: order.dropArea, position: dropOff },
  ];
  if (rider) markers.unshift({ id: 'rider', kind: 'rider', label: 'You', position: rider });
  const points = markers.map(({ position }) => position);
  return {
    label: `Map of the trip from ${order.storeName} to ${order.dropArea}`,
    camera: { mode: 'fit', points },
    lines: [{ id: 'trip', kind: 'straight', points }],
    markers,
    interactive: false,
  };
}

interface TripMapProps {
  order: Order;
}

/** Where an offer would take the rider. The first fix is enough for the minute that it lasts. */
export function TripMap({ order }: TripMapProps): ReactElement {
  const firstFix = useAppSelector(selectLatestFix, (one, other) => !one === !other);
  const scene = useMemo(() => sceneOf(order, firstFix), [order, firstFix]);
  return (
    <View className="h-44 overflow-hidden rounded-card border border-line bg-fill">
      <AppMap {...scene} />
    </View>
  );
}
