import type { MapLine } from '@pannier/domain';
import { type ReactElement, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import type { Scheme } from '@/src/design-system';
import { LINE_EDGE_WIDTH, LINE_KINDS, lineLooks } from '@/src/design-system/mapLook';

import { toLatLng } from './coordinates';

// Android takes a dash pattern in pixels, though it takes the width in points.
const DASHES = [4, 10].map((points) =>
  Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(points) : points,
);

interface NativeLineProps {
  line: MapLine;
  scheme: Scheme;
  onSelect?: (id: string) => void;
}

/** Each line is of one solid colour: lines of several colours break on iOS. */
export function NativeLine({ line, scheme, onSelect }: NativeLineProps): ReactElement {
  const coordinates = useMemo(() => line.points.map(toLatLng), [line.points]);
  const { width, colors, dashed } = lineLooks[line.kind];
  const [core, edge] = colors[scheme];
  // Android stacks lines by this. React Native also sorts children by it, so it is above any marker's.
  const zIndex = 2 * (LINE_KINDS.indexOf(line.kind) + 1);
  if (dashed) {
    return (
      <Polyline
        coordinates={coordinates}
        strokeColor={core}
        strokeWidth={width}
        lineDashPattern={DASHES}
        zIndex={zIndex}
      />
    );
  }
  const press = line.kind === 'alternative' && {
    tappable: true,
    onPress: () => onSelect?.(line.id),
  };
  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={edge}
        strokeWidth={width + 2 * LINE_EDGE_WIDTH}
        zIndex={zIndex}
        {...press}
      />
      <Polyline
        coordinates={coordinates}
        strokeColor={core}
        strokeWidth={width}
        zIndex={zIndex + 1}
        {...press}
      />
    </>
  );
}
