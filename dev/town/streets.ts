import type { Tags } from '../../server/src/tiles/osm';
import { chance } from './ground';
import { streetEastOf, streetNorthOf } from './names';
import {
  between,
  blocksApart,
  BRIDGES,
  type Cell,
  DIAGONALS,
  everyCell,
  isInTown,
  isWithin,
  MAIN_COLUMNS,
  MAIN_ROWS,
  OLD_TOWN,
  PARKS,
  type Road,
  ROUNDABOUT,
  SOUTH_BANK,
  TURN_BAN,
} from './plan';
import { ring, type Survey, trace } from './survey';

/** One block of a street. A one-way block runs from `from` to `to`. */
export interface StreetBlock extends Road {
  from: Cell;
  to: Cell;
  oneWay?: boolean;
  bridge?: boolean;
}

const ROUNDABOUT_NAME = 'Place de l’Étoile';
const ROUNDABOUT_RADIUS = 0.27;
const SHARE_OF_LANES_LEFT_OUT = 0.3;
const SPEED_LIMITS = {
  primary: '50',
  secondary: '50',
  tertiary: '40',
  residential: '30',
  cycleway: undefined,
};

function blockOf(road: Road, from: Cell, to: Cell, reversed: boolean): StreetBlock[] {
  const middle = between(from, to, 0.5);
  if (!isInTown(from) || !isInTown(to) || PARKS.some((park) => isWithin(park, middle))) return [];
  const oneWay = road.highway === 'residential' && isWithin(OLD_TOWN, middle);
  return [
    oneWay && reversed ? { ...road, from: to, to: from, oneWay } : { ...road, from, to, oneWay },
  ];
}

/** Outside the old town some lanes stop short, which leaves longer blocks. */
export function isLaneLeftOut([column, row]: Cell): boolean {
  const kept = column in MAIN_COLUMNS || isWithin(OLD_TOWN, [column, row + 0.5]);
  return !kept && chance(column, row) < SHARE_OF_LANES_LEFT_OUT;
}

function blocksFrom(from: Cell): StreetBlock[] {
  const [column, row] = from;
  const north: Cell = [column, row + 1];
  const eastward = blockOf(streetEastOf(from), from, [column + 1, row], row % 2 !== 0);
  if (row === SOUTH_BANK) {
    const bridge = BRIDGES[column];
    return bridge ? [...eastward, { ...bridge, from, to: north, bridge: true }] : eastward;
  }
  if (isLaneLeftOut(from)) return eastward;
  return [...eastward, ...blockOf(streetNorthOf(from), from, north, column % 2 !== 0)];
}

export const STREET_BLOCKS: StreetBlock[] = [
  ...everyCell().flatMap(blocksFrom),
  ...DIAGONALS.flatMap(({ highway, name, from, step, blocks }) => {
    const after = (count: number): Cell => [from[0] + step[0] * count, from[1] + step[1] * count];
    return Array.from({ length: blocks }, (_, index) => ({
      highway,
      name,
      from: after(index),
      to: after(index + 1),
    }));
  }),
];

function roadTags({ highway, name }: Road): Tags {
  return { highway, name, maxspeed: SPEED_LIMITS[highway], surface: 'asphalt' };
}

/** A street that leads to the roundabout ends at its edge. */
function endOf(end: Cell, other: Cell): Cell {
  if (blocksApart(end, ROUNDABOUT) > 0) return end;
  return between(end, other, ROUNDABOUT_RADIUS / blocksApart(end, other));
}

export function layStreets(survey: Survey): void {
  for (const { from, to, oneWay, bridge, ...road } of STREET_BLOCKS) {
    survey.way(trace([endOf(from, to), endOf(to, from)]), {
      ...roadTags(road),
      ...(oneWay && { oneway: 'yes' }),
      ...(bridge && { bridge: 'yes', layer: '1' }),
    });
  }

  const circle = (radius: number): Cell[] => ring(ROUNDABOUT, 24, () => radius);
  const roundabout = roadTags({ highway: 'primary', name: ROUNDABOUT_NAME });
  survey.area(circle(ROUNDABOUT_RADIUS), { ...roundabout, junction: 'roundabout' });
  survey.area(circle(ROUNDABOUT_RADIUS * 0.7), { landuse: 'grass' });

  for (const cell of everyCell().filter(isInTown)) {
    const roads = [MAIN_COLUMNS[cell[0]], MAIN_ROWS[cell[1]]];
    const busy = roads.every((road) => road && road.highway !== 'tertiary');
    if (busy && blocksApart(cell, ROUNDABOUT) > 0)
      survey.node(cell, { highway: 'traffic_signals' });
  }
  survey.banTurn(TURN_BAN, 'no_left_turn');
}
