import type { MapMarker } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, usePalette } from '@/src/components/ui';
import { pinLooks } from '@/src/design-system/mapLook';

export const PIN_HEIGHT = 48;

// The icon points north-east.
const POINTING_UP = { transform: [{ rotate: '-45deg' }] };
const DISC = 'h-10 w-10 items-center justify-center rounded-full border-[3px] border-card';

interface NativeMarkerFaceProps {
  marker: MapMarker;
  /** Apple Maps cannot turn a marker, so the rider is an arrow only while their heading is up. */
  headingUp: boolean;
}

export function NativeMarkerFace({
  marker: { kind, label },
  headingUp,
}: NativeMarkerFaceProps): ReactElement {
  const palette = usePalette();
  if (kind === 'callout') {
    return (
      <View className="rounded-badge border border-edge bg-card px-2.5 py-1">
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    );
  }
  if (kind === 'rider') {
    return headingUp ? (
      <View className={`${DISC} bg-accent`}>
        <View style={POINTING_UP}>
          <Icon name="navigate" size={20} color="onAccent" />
        </View>
      </View>
    ) : (
      <View className="h-6 w-6 rounded-full border-[3px] border-card bg-accent" />
    );
  }
  const ground = { backgroundColor: palette[pinLooks[kind].color] };
  return (
    <View className="items-center" style={{ height: PIN_HEIGHT }}>
      <View className={DISC} style={ground}>
        <Icon name={pinLooks[kind].icon} size={18} color="onAccent" />
      </View>
      <View className="w-[3px] flex-1" style={ground} />
    </View>
  );
}
