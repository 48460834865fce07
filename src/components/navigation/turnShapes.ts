import type { Circling, Turn } from '@pannier/domain';

/** A place in a square of `GRID` units, from its top left. */
export type Dot = readonly [x: number, y: number];

export const GRID = 48;

/** Angles are in degrees, clockwise from the right. */
function dotAt([x, y]: Dot, radius: number, degrees: number): Dot {
  const angle = (degrees * Math.PI) / 180;
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}

function arc(center: Dot, radius: number, from: number, to: number): Dot[] {
  const pieces = Math.ceil(Math.abs(to - from) / 18);
  return Array.from({ length: pieces + 1 }, (_, piece) =>
    dotAt(center, radius, from + ((to - from) * piece) / pieces),
  );
}

/** A path that ends at `tip`, and the head on that end. */
function arrow(tail: Dot[], tip: Dot, barbLength = 13): Dot[][] {
  const [x, y] = tail.at(-1) ?? tip;
  const back = Math.atan2(y - tip[1], x - tip[0]);
  const barb = (side: number): Dot => {
    const angle = back + (side * Math.PI) / 4;
    return [tip[0] + barbLength * Math.cos(angle), tip[1] + barbLength * Math.sin(angle)];
  };
  return [
    [...tail, tip],
    [barb(-1), tip, barb(1)],
  ];
}

function mirrored(paths: Dot[][]): Dot[][] {
  return paths.map((path) => path.map(([x, y]) => [GRID - x, y]));
}

const straight = arrow([[24, 43]], [24, 6]);
const slight = arrow([[16, 43], ...arc([28, 29], 12, 180, 220)], [35, 7]);
const square = arrow([[10, 43], ...arc([20, 27], 10, 180, 270)], [41, 17]);
const sharp = arrow([[10, 43], ...arc([15, 12], 5, 180, 315)], [40, 32]);
const around = arrow([[9, 43], ...arc([21, 18], 12, 180, 360)], [33, 37]);

/** Each turn as the paths that draw it. Arriving has an icon instead. */
export const TURN_SHAPES: Record<Exclude<Turn, 'arrive' | 'roundabout'>, Dot[][]> = {
  depart: straight,
  straight,
  slight_right: slight,
  slight_left: mirrored(slight),
  right: square,
  left: mirrored(square),
  sharp_right: sharp,
  sharp_left: mirrored(sharp),
  uturn_right: around,
  uturn_left: mirrored(around),
};

export const RING = { center: [24, 24] as Dot, radius: 10 };

/** The way into a roundabout, round it and out. */
export function roundaboutShape({ exitAngle, clockwise }: Circling): Dot[][] {
  const eighths = Math.round(exitAngle / 45);
  // An exit that leads straight back would be drawn over the road in, so it stops one short.
  const exit = 45 * (Math.abs(eighths) < 4 ? eighths : clockwise ? 3 : -3) - 90;
  const round = arc(RING.center, RING.radius, clockwise ? -270 : 90, exit);
  return arrow([dotAt(RING.center, 22, 90), ...round], dotAt(RING.center, 26, exit), 8);
}
