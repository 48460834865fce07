import { distanceM, mayShowPosition } from '@pannier/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const at = '2030-01-01T12:00:00Z';

const shifted = ({ lat, lng }, [northM, eastM]: number[]) => ({
  lat: lat + northM / 111_195,
  lng: lng + eastM / 111_195 / Math.cos((lat * Math.PI) / 180),
});
const within = (metres: number) =>
  fc.tuple(fc.integer({ min: -metres, max: metres }), fc.integer({ min: -metres, max: metres }));
const anywhere = within(6_500_000).map(([north, east]) => ({ lat: north / 1e5, lng: east / 4e4 }));

function shows(position, door, otherDoors) {
  const times = { heardAt: at, pickedUpAt: at };
  return mayShowPosition({
    ...times,
    position: { ...position, at },
    store: door,
    door,
    otherDoors,
  });
}

test("a rider is hidden at another customer's door, and shown well away from it", () => {
  fc.assert(
    fc.property(anywhere, within(50), within(900), (other, near, elsewhere) => {
      const door = shifted(other, [2000, 0]);
      expect(shows(shifted(other, near), door, [other])).toBe(false);
      const position = shifted(other, elsewhere);
      if (distanceM(position, other) > 400) expect(shows(position, door, [other])).toBe(true);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('a customer sees the rider at their own door, however near the neighbour is', () => {
  fc.assert(
    fc.property(anywhere, within(300), (door, gap) => {
      expect(shows(door, door, [shifted(door, gap)])).toBe(true);
    }),
    { seed: 5 },
  );
});
