import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatClock, formatCountdown, formatDay, secondsUntil } from '../../src/utils/time';

const ZONES = ['Europe/Amsterdam', 'America/St_Johns', 'Asia/Kathmandu', 'Pacific/Auckland', 'UTC'];

test("a time reads as the zone's clocks show it, all year round", () => {
  const instants = fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2030, 0) });
  fc.assert(
    fc.property(instants, fc.constantFrom(...ZONES), (ms, timeZone) => {
      const expected = new Date(ms).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
      expect(formatClock(ms, timeZone)).toBe(expected);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['2026-03-29T22:00:00Z', 'Today'],
  ['2026-03-29T21:59:00Z', 'Yesterday'],
  ['2026-03-28T23:00:00Z', 'Yesterday'],
  ['2026-03-28T22:59:00Z', 'Sat 28 Mar'],
  ['2026-03-30T22:00:00Z', 'Tomorrow'],
  ['2025-12-31T22:59:00Z', '31 Dec 2025'],
])('the day after clocks change in Amsterdam, %s is "%s"', (instant, expected) => {
  expect(formatDay(instant, Date.parse('2026-03-30T08:00:00Z'), 'Europe/Amsterdam')).toBe(expected);
});

test.each([
  [-5000, '0:00'],
  [1, '0:01'],
  [60_000, '1:00'],
  [899_001, '15:00'],
  [3_900_000, '1:05:00'],
])('%i ms ahead counts down as %s', (aheadMs, expected) => {
  expect(formatCountdown(secondsUntil(1e12 + aheadMs, 1e12))).toBe(expected);
});
