import type { RouteStep } from '@pannier/domain';
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Icon, Text, type TextColor, usePalette } from '@/src/components/ui';

import { type Dot, GRID, TURN_SHAPES } from './turnShapes';

const STROKE = 6;

/** A bar with round ends from one dot to another. */
function stroke([x1, y1]: Dot, [x2, y2]: Dot): ViewStyle {
  const width = Math.hypot(x2 - x1, y2 - y1) + STROKE;
  return {
    position: 'absolute',
    left: (x1 + x2 - width) / 2,
    top: (y1 + y2 - STROKE) / 2,
    width,
    height: STROKE,
    borderRadius: STROKE / 2,
    transform: [{ rotate: `${Math.atan2(y2 - y1, x2 - x1).toFixed(4)}rad` }],
  };
}

interface TurnArrowProps extends Pick<RouteStep, 'turn' | 'exit'> {
  size: number;
  color: TextColor;
}

/** Drawn from plain views, since the icon font has no turn arrows. */
export const TurnArrow = memo(function TurnArrow({
  turn,
  exit,
  size,
  color,
}: TurnArrowProps): ReactElement {
  const backgroundColor = usePalette()[color];
  if (turn === 'arrive') return <Icon name="location" size={size} color={color} />;
  const strokes = TURN_SHAPES[turn].flatMap((path) =>
    path.slice(1).map((dot, index) => stroke(path[index] ?? dot, dot)),
  );
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View style={{ width: GRID, height: GRID, transform: [{ scale: size / GRID }] }}>
        {strokes.map((style, index) => (
          <View key={index} style={[style, { backgroundColor }]} />
        ))}
        {turn === 'roundabout' && (
          <Text
            variant="subheading"
            color={color}
            allowFontScaling={false}
            className="mt-2 text-center"
          >
            {exit}
          </Text>
        )}
      </View>
    </View>
  );
});
