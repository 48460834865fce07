import {
  bestSchedule,
  estimateRide,
  legalSequences,
  scheduleStops,
  stopsOf,
} from '@pannier/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const NOW = Date.parse('2030-01-01T12:00:00Z');
const START = { lat: 52, lng: 5 };
const rideS = (from, to) => estimateRide(from?.point ?? START, to.point, 'bike').durationS;

const near = (degrees: number) => fc.integer({ min: -30, max: 30 }).map((n) => degrees + n / 1000);
const orderWith = (id: string, ...states) =>
  fc.record({
    id: fc.constant(id),
    state: fc.constantFrom(...states),
    dueAt: fc
      .integer({ min: -5, max: 90 })
      .map((min) => new Date(NOW + min * 60_000).toISOString()),
    storeLat: near(START.lat),
    storeLng: near(START.lng),
    dropLat: near(START.lat),
    dropLng: near(START.lng),
  });
const anOrder = (id, state) => fc.sample(orderWith(id, state), { seed: 1, numRuns: 1 })[0];

test('the plan is legal, and no legal sequence is less late, or as late and quicker', () => {
  const states = ['accepted', 'at_store', 'picked_up', 'near_customer'];
  const lateS = (visits) => visits.reduce((sum, visit) => sum + visit.lateS, 0);
  fc.assert(
    fc.property(orderWith('a', ...states), orderWith('b', ...states), (...orders) => {
      const sequences = legalSequences(orders);
      const best = bestSchedule(sequences, rideS, NOW);
      for (const order of orders) {
        const own = best.map((visit) => visit.stop).filter((stop) => stop.orderId === order.id);
        expect(own).toEqual(stopsOf(order));
      }
      for (const other of sequences.map((stops) => scheduleStops(stops, rideS, NOW))) {
        expect(lateS(best)).toBeLessThanOrEqual(lateS(other));
        if (lateS(best) < lateS(other)) continue;
        expect(best.at(-1).arrivalS).toBeLessThanOrEqual(other.at(-1).arrivalS);
      }
    }),
    { seed: 7 },
  );
});

test('two orders have six sequences, and three once the rider is at a store', () => {
  expect(legalSequences([anOrder('a', 'accepted'), anOrder('b', 'accepted')])).toHaveLength(6);
  const fromTheStore = legalSequences([anOrder('a', 'accepted'), anOrder('b', 'at_store')]);
  expect(fromTheStore.map(([first]) => first.orderId)).toEqual(['b', 'b', 'b']);
});

test('two pick-ups at one store share one stay', () => {
  const [pickup, dropoff] = stopsOf(anOrder('a', 'accepted'));
  const visits = scheduleStops([pickup, { ...pickup, orderId: 'b' }, dropoff], () => 0, NOW);
  expect(visits.map((visit) => visit.arrivalS)).toEqual([0, 0, 180]);
});
