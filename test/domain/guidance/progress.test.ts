import {
  AT_THE_START,
  distanceM,
  followRoute,
  needsNewRoute,
  nextFooting,
  RouteLine,
} from '@pannier/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { metresFromCentre as at } from '../../stand-ins/routes';

const SEEDED = { seed: 4, numRuns: 60 };
const SHAPES = {
  'crosses itself': [at(0, 0), at(400, 0), at(400, 200), at(200, 200), at(200, -300)],
  'doubles back on the same street': [at(0, 0), at(500, 0), at(100, 0), at(100, 300)],
  'comes back on the other carriageway': [at(0, 0), at(500, 0), at(500, 12), at(0, 12)],
  'goes round a block and along its first street again': [
    at(0, 0),
    at(300, 0),
    at(300, 150),
    at(100, 150),
    at(100, 0),
    at(600, 0),
  ],
  'ends where it began': [at(0, 0), at(300, 0), at(300, 300), at(0, 300), at(0, 0)],
};

describe.each(Object.entries(SHAPES))('on a route that %s', (_name, corners) => {
  const line = new RouteLine(corners);
  const noise = fc.array(fc.integer({ min: -8, max: 8 }), { minLength: 30, maxLength: 30 });

  function worstErrorM(strideM: number, wobble: number[], withHeading: boolean) {
    let [alongM, worstM] = [0, 0];
    for (let step = 0; step * strideM <= line.lengthM; step += 1) {
      const truth = line.at(step * strideM);
      const fix = {
        lat: truth.lat + wobble[step % 30] / 111_200,
        lng: truth.lng + wobble[(step * 7 + 3) % 30] / 73_300,
        ...(withHeading && { heading: truth.bearing, speed: 5 }),
      };
      ({ alongM } = followRoute(line, fix, alongM));
      worstM = Math.max(worstM, Math.abs(alongM - truth.alongM));
    }
    return worstM;
  }

  test.each([5, 50, 120])('progress stays right with a noisy fix every %i m', (strideM) => {
    fc.assert(
      fc.property(
        noise,
        (wobble) => void expect(worstErrorM(strideM, wobble, true)).toBeLessThan(30),
      ),
      SEEDED,
    );
  });

  test('with no headings, progress is never a block out', () => {
    fc.assert(
      fc.property(noise, (wobble) => void expect(worstErrorM(10, wobble, false)).toBeLessThan(100)),
      SEEDED,
    );
  });
});

test('a rider who turns round before the route does is placed on the way back', () => {
  const line = new RouteLine([at(0, 0), at(500, 0), at(0, 0)]);
  const { alongM } = followRoute(line, { ...at(290, 0), heading: 270, speed: 5 }, 300);
  expect(alongM).toBeCloseTo(710, 0);
});

test('a fix is on the route exactly when some part of it lies within 50 m', () => {
  const place = fc
    .tuple(fc.integer({ min: -400, max: 400 }), fc.integer({ min: -400, max: 400 }))
    .map(([east, north]) => at(east, north));
  fc.assert(
    fc.property(fc.array(place, { minLength: 1, maxLength: 6 }), place, (corners, fix) => {
      const line = new RouteLine(corners);
      const metres = Array.from({ length: Math.ceil(line.lengthM) + 1 }, (_, alongM) => alongM);
      const offM = Math.min(...metres.map((alongM) => distanceM(line.at(alongM), fix)));
      fc.pre(Math.abs(offM - 50) > 1);
      expect(followRoute(line, fix).onRoute).toBe(offM < 50);
    }),
    { ...SEEDED, numRuns: 300 },
  );
});

describe('the re-route rule', () => {
  const line = new RouteLine([at(0, 0), at(1000, 0)]);

  /** One fix a second, each so many metres off the route. */
  function reroutes(offsetsM: number[], accuracy = 5) {
    let footing = AT_THE_START;
    return offsetsM.some((offM, second) => {
      footing = nextFooting(line, footing, {
        ...at(second * 5, offM),
        accuracy,
        takenAtMs: second * 1000,
      });
      return needsNewRoute(footing, second * 1000);
    });
  }

  test.each([
    ['60 m off for 3 s', [0, 60, 60, 60, 60], true],
    ['40 m off for as long as it likes', [0, 40, 40, 40, 40, 40, 40], false],
    ['a jump that is back within 3 s', [0, 300, 300, 300, 0, 0], false],
    ['two jumps with one good fix between', [0, 80, 80, 0, 80, 80, 0], false],
  ])('%s', (_name, offsetsM, expected) => {
    expect(reroutes(offsetsM)).toBe(expected);
  });

  test('ignores fixes that state an accuracy worse than 50 m', () => {
    expect(reroutes([90, 90, 90, 90, 90], 51)).toBe(false);
    expect(reroutes([90, 90, 90, 90, 90], 50)).toBe(true);
  });
});
