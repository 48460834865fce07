import { chance, locate } from './ground';
import { streetEastOf } from './names';
import type { Address, Store } from './places';
import {
  blocksApart,
  type Cell,
  DIAGONALS,
  DISTRICTS,
  everyCell,
  isInTown,
  isWithin,
  LAST_COLUMN,
  PARKS,
  ROUNDABOUT,
  SHOPS,
  SOUTH_BANK,
  TOWN_NAME,
} from './plan';
import { isLaneLeftOut } from './streets';
import type { Survey } from './survey';

// In blocks, as all lengths on the plan.
const SETBACK = 0.1;
const SIDE_ROW_START = 0.34;
/** Houses stand wall to wall this far from the centre, and apart beyond. */
const TERRACE_REACH = 9;

function cornersOf([west, south]: Cell, [east, north]: Cell): Cell[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

/** By their south-west corners. */
const BUILT_BLOCKS = everyCell().filter(
  ([column, row]) =>
    row !== SOUTH_BANK &&
    cornersOf([column, row], [column + 1, row + 1]).every(isInTown) &&
    !PARKS.some((park) => isWithin(park, [column + 0.5, row + 0.5])),
);

function isClearOfAvenues(corners: Cell[]): boolean {
  const crossed = DIAGONALS.some(({ from, step, blocks }) => {
    const offsets = corners.map(([column, row]): Cell => [
      (column - from[0]) * step[0],
      (row - from[1]) * step[1],
    ]);
    const beside = offsets.some(([x, y]) => x + y > 0 && x + y < 2 * blocks);
    const sides = offsets.map(([x, y]) => (x - y) / Math.SQRT2);
    return beside && Math.min(...sides) < SETBACK && Math.max(...sides) > -SETBACK;
  });
  return !crossed && corners.every((corner) => blocksApart(corner, ROUNDABOUT) > 0.4);
}

/** A row of houses along one side of a block. `place` turns (along, inward) into a cell. */
function houseRow(
  block: Cell,
  start: number,
  end: number,
  place: (along: number, inward: number) => Cell,
): Cell[][] {
  const terraced = blocksApart(block, [0, 0]) < TERRACE_REACH;
  const count = Math.max(1, Math.round((end - start) / (terraced ? 0.19 : 0.25)));
  const lot = (end - start) / count;
  return Array.from({ length: count }, (_, index) => {
    const along = start + index * lot;
    const luck = (salt: number): number => chance(...place(along, 0), salt);
    const gap = terraced ? 0.004 : lot * (0.14 + 0.14 * luck(1));
    const front = SETBACK + (terraced ? 0 : 0.04 * luck(2));
    const depth = terraced ? 0.14 + 0.09 * luck(3) : 0.09 + 0.06 * luck(3);
    return cornersOf(place(along + gap, front), place(along + lot - gap, front + depth));
  });
}

function housesOf(block: Cell): Cell[][] {
  const [column, row] = block;
  const openWest = isLaneLeftOut(block);
  const openEast = isLaneLeftOut([column + 1, row]);
  const [start, end] = [openWest ? 0 : SETBACK, openEast ? 1 : 1 - SETBACK];
  const sideRow = (place: (along: number, inward: number) => Cell): Cell[][] =>
    houseRow(block, SIDE_ROW_START, 1 - SIDE_ROW_START, place);
  return [
    ...houseRow(block, start, end, (along, inward) => [column + along, row + inward]),
    ...houseRow(block, start, end, (along, inward) => [column + along, row + 1 - inward]),
    ...(openWest ? [] : sideRow((along, inward) => [column + inward, row + along])),
    ...(openEast ? [] : sideRow((along, inward) => [column + 1 - inward, row + along])),
  ].filter(isClearOfAvenues);
}

/** The door in the middle of a block's south side. */
function doorOf(block: Cell): Address {
  const [column, row] = block;
  const street = streetEastOf(block);
  const blocksAlong = street.highway === 'residential' ? Math.abs(column) : column + LAST_COLUMN;
  const district = DISTRICTS.reduce((nearest, other) =>
    blocksApart(other.heart, block) < blocksApart(nearest.heart, block) ? other : nearest,
  );
  return {
    ...locate([column + 0.5, row + SETBACK]),
    address: `${blocksAlong * 8 + 5} ${street.name}, ${TOWN_NAME}`,
    area: district.name,
  };
}

export const ADDRESSES: Address[] = BUILT_BLOCKS.filter((block) =>
  SHOPS.every((shop) => blocksApart(shop.block, block) > 0),
).map(doorOf);

export const STORES: Store[] = SHOPS.map(({ name, block }) => ({ name, ...doorOf(block) }));

export function layBuildings(survey: Survey): void {
  for (const house of BUILT_BLOCKS.flatMap(housesOf)) survey.area(house, { building: 'yes' });
  for (const { name, block } of SHOPS) {
    survey.node([block[0] + 0.5, block[1] + 2 * SETBACK], { shop: 'supermarket', name });
  }
}
