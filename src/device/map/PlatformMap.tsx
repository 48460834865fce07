import type { MapLine } from '@pannier/domain';
import { Fragment, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle } from 'react-native-maps';

import { Text } from '@/src/components/ui';
import { palettes } from '@/src/design-system';
import { followPadding, NO_INSETS } from '@/src/design-system/mapFraming';
import { LINE_KINDS, MAP_CREDIT } from '@/src/design-system/mapLook';
import type { MapProps } from '@/src/services';

import { moveCamera, nativeCamera } from './camera';
import { toLatLng } from './coordinates';
import { NativeLine } from './NativeLine';
import { NativeMarker } from './NativeMarker';

/** iOS lifts a line to the top when it changes, so only those that may lie there change in place. */
function shapeKey({ id, kind, points }: MapLine): string {
  return kind === 'passed' || kind === 'straight'
    ? id
    : `${id} ${kind} ${points.length} ${points[0]?.lat} ${points[0]?.lng}`;
}

export function PlatformMap(props: MapProps): ReactElement {
  const { scheme, label, camera, zone, onGesture, onSelect } = props;
  const { lines = [], markers = [], insets = NO_INSETS, interactive = true } = props;
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(() => nativeCamera(camera));
  const [ready, setReady] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const usable = ready && size.width > 0 && size.height > 0;
  const following = camera.mode === 'follow';
  const padding = following ? followPadding(insets, size) : insets;
  const { accent } = palettes[scheme];

  const aimed = useRef(false);
  const aim = useEffectEvent(() => {
    if (map.current) moveCamera(map.current, camera, insets, size, aimed.current);
    aimed.current = true;
  });
  const view = JSON.stringify([camera, insets, size]);
  useEffect(() => {
    if (usable) aim();
  }, [usable, view]);

  return (
    <View
      style={[StyleSheet.absoluteFill, { pointerEvents: interactive ? 'auto' : 'none' }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={label}
        initialCamera={initialCamera}
        mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
        userInterfaceStyle={scheme}
        // Android uses its map object to set padding, without checking that it has one yet.
        mapPadding={usable ? padding : undefined}
        showsCompass={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        // Apple Maps never sets `isGesture`, and Android sends no drag for a pinch.
        onPanDrag={onGesture}
        onDoublePress={onGesture}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && onGesture?.()}
      >
        {/* Android loses track of a child inserted before another, so groups are replaced whole. */}
        <Fragment key={[Boolean(zone), ...markers.map(({ id, kind }) => `${id} ${kind}`)].join()}>
          {zone && (
            <Circle
              center={toLatLng(zone.center)}
              radius={zone.radiusKm * 1000}
              strokeColor={accent}
              strokeWidth={1.5}
              fillColor={`${accent}14`}
            />
          )}
          {markers.map((marker) => (
            <NativeMarker
              key={marker.id}
              marker={marker}
              headingUp={following}
              onSelect={onSelect}
            />
          ))}
          <Fragment key={lines.map(shapeKey).join()}>
            {LINE_KINDS.flatMap((kind) => lines.filter((line) => line.kind === kind)).map(
              (line) => (
                <NativeLine key={line.id} line={line} scheme={scheme} onSelect={onSelect} />
              ),
            )}
          </Fragment>
        </Fragment>
      </MapView>
      {lines.length > 0 && (
        <View
          className="absolute self-center rounded bg-card px-1"
          style={{ bottom: insets.bottom + 4 }}
        >
          <Text color="muted" allowFontScaling={false} style={{ fontSize: 10, lineHeight: 16 }}>
            Route {MAP_CREDIT.text}
          </Text>
        </View>
      )}
    </View>
  );
}
