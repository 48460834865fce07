import { setImmediate } from 'node:timers/promises';

import { type Point, RouteLine } from '@pannier/domain';
import { expect, test, vi } from 'vitest';

import { Journey, type KeptJourney } from '../../../src/services/journey';
import { metresFromCentre as at, routeThrough } from '../../stand-ins/routes';

const STOP = at(1000, 600);
const MAIN = [at(0, 0), at(1000, 0), STOP];
const SIDE = [at(0, 0), at(200, 0), at(200, 600), STOP];
const main = routeThrough(MAIN, { via: 'Main' });
const side = routeThrough(SIDE, { via: 'Side', speed: 3.6 });

function setOff(kept?: KeptJourney, stop = STOP) {
  let nowMs = 0;
  const ports = {
    findRoutes: vi.fn(async (_from) => [main, side]),
    checkTraffic: vi.fn(async ({ durationS }) => ({ durationS, traffic: [], closed: false })),
    report: vi.fn(async (_route) => undefined),
    keep: vi.fn(),
    say: vi.fn(),
    nowMs: () => nowMs,
  };
  const journey = new Journey(stop, ports, kept);
  journey.start();

  async function standAt(point: Point & object, seconds = 1) {
    for (let second = 0; second < seconds; second += 1) {
      journey.takeFix({ ...point, takenAtMs: (nowMs += 1000) });
      await setImmediate();
    }
  }
  async function ride(corners: Point[]) {
    const line = new RouteLine(corners);
    for (let alongM = 0; alongM <= line.lengthM; alongM += 5) {
      const spot = line.at(alongM);
      await standAt({ ...spot, heading: spot.bearing, speed: 5 });
    }
  }
  async function trafficChanges(durationS: number, closed = false) {
    ports.checkTraffic.mockResolvedValue({ durationS, traffic: [], closed });
    journey.refresh();
    await setImmediate();
  }
  const via = () => journey.state.followed?.course.route.via;
  return {
    journey,
    ports,
    standAt,
    ride,
    trafficChanges,
    via,
    said: () => ports.say.mock.calls.flat(),
  };
}

test('a whole ride asks for one route and says each thing once', async () => {
  const { ports, ride, said } = setOff();
  await ride(MAIN);
  expect(ports.findRoutes).toHaveBeenCalledOnce();
  expect(said()).toEqual([
    'Set off on Street 0. Continue for 1 kilometre.',
    'In 200 metres, turn left onto Street 1.',
    'Turn left onto Street 1.',
    'Continue for 600 metres.',
    'In 200 metres, arrive at your stop.',
    'You have arrived.',
  ]);
});

test('riding down an alternative takes it, with no need of a signal', async () => {
  const { ports, ride, via } = setOff();
  await ride([at(0, 0), at(200, 0), at(200, 120)]);
  expect(via()).toBe('Side');
  expect(ports.findRoutes).toHaveBeenCalledOnce();
  expect(ports.report).toHaveBeenLastCalledWith(side);
});

test('a rider going backwards on the route is told once to turn around, and keeps it', async () => {
  const { ports, ride, standAt, said } = setOff();
  await ride([at(0, 0), at(600, 0)]);
  ports.say.mockClear();
  await standAt({ ...at(600, 0), heading: 270, speed: 2 }, 3);
  await ride([at(600, 0), at(620, 0)]);
  expect(said()).toEqual([]);

  await ride([at(620, 0), at(500, 0)]);
  await standAt(at(500, 0), 10);
  await ride([at(500, 0), at(400, 0)]);
  await ride([at(400, 0), at(500, 0)]);
  expect(said()).toEqual([
    'Wrong way. Turn around when it is safe.',
    expect.stringMatching(/^Continue for/),
  ]);
  expect(ports.findRoutes).toHaveBeenCalledOnce();
});

test('setting off the other way takes an alternative that leads there', async () => {
  const { ports, ride, standAt, via, said } = setOff();
  const round = routeThrough([at(0, 0), at(-100, 0), at(-100, 600), STOP], { via: 'Round' });
  ports.findRoutes.mockResolvedValue([main, round]);
  await standAt(at(0, 0));
  await ride([at(0, 0), at(-30, 0)]);
  expect(via()).toBe('Round');
  expect(said().join()).not.toContain('Wrong way');
});

test('an alternative goes once its turning is passed', async () => {
  const { journey, ride } = setOff();
  await ride([at(0, 0), at(180, 0)]);
  expect(journey.state.alternatives).toHaveLength(1);
  await ride([at(180, 0), at(280, 0)]);
  expect(journey.state.alternatives).toEqual([]);
});

test('a choice made with no signal reaches the server later', async () => {
  const { journey, ports, standAt } = setOff();
  await standAt(at(0, 0));
  ports.report.mockRejectedValueOnce(new Error('no signal'));
  journey.choose(journey.state.alternatives[0].id);
  await standAt(at(0, 0), 10);
  expect(ports.report.mock.calls.flat()).toEqual([main, side, side]);
});

test('a failed search is repeated less and less often, and recovers', async () => {
  const { journey, ports, standAt } = setOff();
  ports.findRoutes.mockRejectedValue(new Error('down'));
  await standAt(at(0, 0), 58);
  expect(journey.state.search).toBe('failed');
  expect(ports.findRoutes).toHaveBeenCalledTimes(6);

  ports.findRoutes.mockResolvedValue([main]);
  await standAt(at(0, 0), 15);
  expect(journey.state.search).toBe('none');
});

test('off the route with no signal, going back to it resumes guidance', async () => {
  const { journey, ports, standAt, via } = setOff();
  await standAt(at(0, 0));
  ports.findRoutes.mockRejectedValue(new Error('no signal'));
  await standAt(at(500, -90), 5);
  expect(journey.state.search).toBe('failed');
  await standAt(at(520, -10));
  expect([journey.state.search, via()]).toEqual(['none', 'Main']);
});

test('a kept route guides from the middle with no signal', async () => {
  const { journey, ports, standAt } = setOff({ route: side, toleratedS: 0 });
  for (const call of [ports.findRoutes, ports.report, ports.checkTraffic])
    call.mockRejectedValue(new Error('no signal'));
  await standAt(at(200, 300), 5);
  expect(journey.state.search).toBe('none');
  expect(journey.state.followed?.guidance.toNextM).toBeCloseTo(300, 0);
});

test('a rider far from any road, or walking to the door, is not re-routed over and over', async () => {
  const { ports, standAt, ride } = setOff(undefined, at(1080, 600));
  await standAt(at(0, -80), 20);
  await ride(MAIN);
  await standAt(at(1075, 600), 20);
  expect(ports.findRoutes).toHaveBeenCalledOnce();
});

test('a jam re-times the route and offers a faster one, but never switches by itself', async () => {
  const { journey, standAt, trafficChanges, via, said } = setOff();
  await standAt(at(0, 0));
  await trafficChanges(480);
  expect(journey.state.offering).toBe(false);
  await trafficChanges(700);
  expect(journey.state.followed?.guidance.leftS).toBeCloseTo(700, 0);
  expect([via(), journey.state.offering]).toEqual(['Main', true]);
  expect(journey.state.alternatives.map(({ course }) => course.route.via)).toEqual(['Side']);
  expect(said().slice(1)).toEqual(['There is a faster route.']);
});

test('a declined offer comes back only when it gains another minute', async () => {
  const { journey, standAt, trafficChanges } = setOff();
  await standAt(at(0, 0));
  await trafficChanges(700);
  journey.declineOffer();
  await trafficChanges(740);
  expect(journey.state.offering).toBe(false);
  await trafficChanges(780);
  expect(journey.state.offering).toBe(true);
});

test('a closed route is not kept as an alternative to its detour', async () => {
  const { journey, standAt, trafficChanges, said } = setOff();
  await standAt(at(0, 0));
  await trafficChanges(320, true);
  expect(said()).toContain('A road ahead is closed.');
  journey.choose(journey.state.alternatives[0].id);
  expect(journey.state).toMatchObject({ closed: false, alternatives: [] });
});

test('a kept route survives a first fix that lies far from it', async () => {
  const { journey, ports, standAt, via } = setOff({ route: side, toleratedS: 0 });
  ports.findRoutes.mockRejectedValue(new Error('no signal'));
  await standAt(at(-900, -900));
  expect(journey.state.search).toBe('failed');
  await standAt(at(200, 300));
  expect([journey.state.search, via()]).toEqual(['none', 'Side']);
});

test('a GPS jump far along the route does not silence the turns before it', async () => {
  const { standAt, ride, said } = setOff();
  await standAt(at(500, 0));
  await standAt(at(1000, 500));
  await ride([at(505, 0), at(990, 0)]);
  expect(said().at(-1)).toBe('Turn left onto Street 1.');
});
