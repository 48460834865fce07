import type { CourseStep } from '@pannier/domain';
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Icon, type TextColor, usePalette } from '@/src/components/ui';

import { type Dot, GRID, RING, roundaboutShape, TURN_SHAPES } from './turnShapes';

const STROKE = 6;
const ROUNDABOUT_STROKE = 5;

/** A bar with round ends. It is placed by a transform, which is not rounded to whole pixels. */
function bar([x1, y1]: Dot, [x2, y2]: Dot, thickness: number): ViewStyle {
  const width = Math.round(Math.hypot(x2 - x1, y2 - y1)) + thickness;
  return {
    position: 'absolute',
    left: 0,
    top: 0,
    width,
    height: thickness,
    borderRadius: thickness / 2,
    transform: [
      { translateX: (x1 + x2 - width) / 2 },
      { translateY: (y1 + y2 - thickness) / 2 },
      { rotate: `${Math.atan2(y2 - y1, x2 - x1).toFixed(4)}rad` },
    ],
  };
}

const RING_SIZE = 2 * RING.radius + ROUNDABOUT_STROKE;
const RING_STYLE: ViewStyle = {
  width: RING_SIZE,
  height: RING_SIZE,
  borderRadius: RING_SIZE / 2,
  borderWidth: ROUNDABOUT_STROKE,
  opacity: 0.3,
};

interface TurnArrowProps {
  step: CourseStep;
  size: number;
  color: TextColor;
}

/** Drawn from plain views, since the icon font has no turn arrows. */
export const TurnArrow = memo(function TurnArrow({
  step: { turn, circling = { exitAngle: 0, clockwise: false } },
  size,
  color,
}: TurnArrowProps): ReactElement {
  const ink = usePalette()[color];
  if (turn === 'arrive') return <Icon name="location" size={size} color={color} />;
  const round = turn === 'roundabout';
  const bars = (round ? roundaboutShape(circling) : TURN_SHAPES[turn]).flatMap((path) =>
    path
      .slice(1)
      .map((dot, index) => bar(path[index] ?? dot, dot, round ? ROUNDABOUT_STROKE : STROKE)),
  );
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View
        className="items-center justify-center"
        style={{ width: GRID, height: GRID, transform: [{ scale: size / GRID }] }}
      >
        {round && <View style={[RING_STYLE, { borderColor: ink }]} />}
        {bars.map((style, index) => (
          <View key={index} style={[style, { backgroundColor: ink }]} />
        ))}
      </View>
    </View>
  );
});
