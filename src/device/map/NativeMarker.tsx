import type { MapMarker } from '@pannier/domain';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { type MapMarker as MarkerHandle, Marker } from 'react-native-maps';

import { glide } from '@/src/design-system/mapFraming';
import { mapCamera, pinLooks } from '@/src/design-system/mapLook';

import { toLatLng } from './coordinates';
import { NativeMarkerFace, PIN_HEIGHT } from './NativeMarkerFace';

// Apple Maps moves its camera at a pace of its own, whatever duration it is given.
const APPLE_GLIDE_MS = 400;

// Android places a marker by `anchor`, and Apple Maps by `centerOffset`.
const ON_ITS_TIP = { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -PIN_HEIGHT / 2 } };
const ON_ITS_MIDDLE = { anchor: { x: 0.5, y: 0.5 } };

interface NativeMarkerProps {
  marker: MapMarker;
  headingUp: boolean;
  onSelect?: (id: string) => void;
}

export function NativeMarker({ marker, headingUp, onSelect }: NativeMarkerProps): ReactElement {
  const { id, kind, label, position } = marker;
  const { lat, lng } = position;
  const handle = useRef<MarkerHandle>(null);
  const [start] = useState(() => toLatLng(position));
  const shown = useRef(position);

  useEffect(() => {
    if (shown.current.lat === lat && shown.current.lng === lng) return;
    if (Platform.OS === 'android') {
      shown.current = { lat, lng };
      handle.current?.animateMarkerToCoordinate(toLatLng({ lat, lng }), mapCamera.glideMs);
      return;
    }
    // On iOS that call takes whole seconds only, and drops a move that comes during another.
    return glide(shown.current, { lat, lng }, APPLE_GLIDE_MS, (point) => {
      shown.current = point;
      handle.current?.setCoordinates(toLatLng(point));
    });
  }, [lat, lng]);

  // Android shows a picture of the view, which must be taken again when the view changes.
  useEffect(() => handle.current?.redraw(), [label, headingUp]);

  return (
    <Marker
      ref={handle}
      coordinate={start}
      accessibilityLabel={label}
      zIndex={kind === 'rider' ? 1 : 0}
      onPress={kind === 'callout' ? () => onSelect?.(id) : undefined}
      {...(kind in pinLooks ? ON_ITS_TIP : ON_ITS_MIDDLE)}
    >
      <View collapsable={false}>
        <NativeMarkerFace marker={marker} headingUp={headingUp} />
      </View>
    </Marker>
  );
}
