import { distanceM, formatDistance, type MapMarker, zoneOutline } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';
import { selectLatestFix, useAppSelector, useRider } from '@/src/store';

import { AppMap } from './AppMap';

/** At this scale a smaller move shifts no pixel, so it redraws nothing. */
const VISIBLE_MOVE_M = 40;
const MARGIN = { top: 8, right: 16, bottom: 8, left: 16 };
/** A rider farther out than this many radii would shrink the zone to a dot. */
const FARTHEST_RIDER_FITTED = 3;

/** A card with the rider's zone, and the rider in it. */
export function ZoneMap(): ReactElement {
  const zone = useRider()?.zone;
  const position = useAppSelector(selectLatestFix, (one, other) =>
    one && other ? distanceM(one, other) < VISIBLE_MOVE_M : one === other,
  );
  const frame = 'h-40 overflow-hidden rounded-card border border-line bg-fill';
  if (!zone) return <View className={frame} />;

  const radiusM = zone.radiusKm * 1000;
  const fromCentreM = position ? distanceM(position, zone.center) : 0;
  const outsideM = fromCentreM - radiusM;
  const points = zoneOutline(zone, 4);
  if (position && fromCentreM < radiusM * FARTHEST_RIDER_FITTED) points.push(position);
  const markers: MapMarker[] = position
    ? [{ id: 'rider', kind: 'rider', label: 'You', position }]
    : [];

  return (
    <View className={frame}>
      <AppMap
        label={`Map of your zone, ${zone.name}`}
        camera={{ mode: 'fit', points, margin: MARGIN }}
        zone={zone}
        markers={markers}
        interactive={false}
      />
      <View className="m-2 flex-row items-center gap-1 self-start rounded-badge border border-line bg-card px-2 py-1">
        <Icon name="location" size={14} color={outsideM > VISIBLE_MOVE_M ? 'warning' : 'accent'} />
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} className="max-w-56">
          {outsideM > VISIBLE_MOVE_M
            ? `${formatDistance(outsideM)} outside ${zone.name}`
            : `Zone: ${zone.name}`}
        </Text>
      </View>
    </View>
  );
}
