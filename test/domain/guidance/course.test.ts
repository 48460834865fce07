import { guidanceAt, prepareCourse, remainderOf, retimed, spokenDistance } from '@pannier/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { metresFromCentre as at, routeThrough } from '../../stand-ins/routes';

const route = routeThrough([at(0, 0), at(600, 0), at(600, 60), at(1000, 60)]);
const course = prepareCourse(route);

test('gives the next turn, one that follows closely, and what is left', () => {
  const guidance = guidanceAt(course, 100);
  expect(guidance).toMatchObject({
    next: { turn: 'left', street: 'Street 1' },
    soonAfter: { turn: 'right' },
    toNextM: expect.closeTo(500, 0),
    leftM: expect.closeTo(960, 0),
    leftS: expect.closeTo(192, 0),
    arrived: false,
  });
  expect(guidanceAt(course, 1050)).toMatchObject({ next: { turn: 'arrive' }, arrived: true });
});

test('a route of no length has arrived', () => {
  const guidance = guidanceAt(prepareCourse(routeThrough([at(0, 0), at(0, 0)])), 0);
  expect(guidance).toMatchObject({ arrived: true, leftM: 0, leftS: 0 });
});

test('names the worst jam ahead, and none that lies behind', () => {
  const traffic = [
    { level: 'heavy' as const, fromIndex: 5, toIndex: 10 },
    { level: 'slow' as const, fromIndex: 15, toIndex: 20 },
    { level: 'free' as const, fromIndex: 20, toIndex: 40 },
  ];
  const jammed = prepareCourse({ ...route, traffic });
  expect([0, 250, 450].map((alongM) => guidanceAt(jammed, alongM).jamAhead)).toEqual([
    'heavy',
    'slow',
    undefined,
  ]);
});

test('the remainder of a route guides exactly as the route does from there', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1059 }), (metres) => {
      const whole = guidanceAt(course, metres + 0.5);
      const slowed = retimed(remainderOf(course, metres + 0.5), {
        durationS: whole.leftS * 2,
        traffic: [],
      });
      expect(guidanceAt(prepareCourse(slowed), 0)).toMatchObject({
        next: { instruction: whole.next.instruction },
        turnsLeft: whole.turnsLeft,
        toNextM: expect.closeTo(whole.toNextM, 0),
        leftM: expect.closeTo(whole.leftM, 0),
        leftS: expect.closeTo(whole.leftS * 2, 0),
      });
    }),
    { seed: 4 },
  );
});

test.each([
  [42, '40 metres'],
  [195, '200 metres'],
  [960, '1 kilometre'],
  [1430, '1.5 kilometres'],
])('%i m is spoken as "%s"', (metres, words) => {
  expect(spokenDistance(metres)).toBe(words);
});

test('a roundabout knows which way its exit points', () => {
  const around = routeThrough([
    at(0, -200),
    at(0, -30),
    at(30, 0),
    at(0, 30),
    at(-30, 0),
    at(-300, 0),
  ]);
  const [depart, enter, , , leave, arrive] = around.steps;
  const steps = [depart, { ...enter, turn: 'roundabout' as const, exit: 3 }, leave, arrive];
  expect(guidanceAt(prepareCourse({ ...around, steps }), 0).next.circling).toEqual({
    exitAngle: expect.closeTo(-90, 0),
    clockwise: false,
  });
});
