import { View } from 'react-native';

import type { MapProps } from '../../src/services';

/** Draws nothing. Each line is found by the test id `line:<kind>`, each marker by `marker:<kind>`. */
export function MapStandIn({ label, lines = [], markers = [] }: MapProps) {
  return (
    <View aria-label={label}>
      {lines.map(({ id, kind }) => (
        <View key={id} testID={`line:${kind}`} />
      ))}
      {markers.map(({ id, kind }) => (
        <View key={id} testID={`marker:${kind}`} />
      ))}
    </View>
  );
}
