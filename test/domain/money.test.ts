import {
  addDays,
  chartSpans,
  currencySign,
  formatMoney,
  formatMoneyChange,
  MAX_AMOUNT,
  onTimePercent,
  payoutFee,
  periodAround,
  plainAmount,
  readTypedAmount,
} from '@pannier/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const SEEDED = { seed: 6, numRuns: 500 };
const anyAmount = fc.bigInt(0n, BigInt(MAX_AMOUNT)).map(Number);

describe('showing money', () => {
  test.each([
    ['CLP', 'CLP 1,000'],
    ['USD', '$10.00'],
    ['KWD', 'KWD 1.000'],
    ['EUR', '€10.00'],
    // Intl alone would show these without decimals, a hundred or a thousand times too large.
    ['IQD', 'IQD 1.000'],
    ['RSD', 'RSD 10.00'],
  ])('1,000 minor units of %s read %s', (currency, shown) => {
    expect(formatMoney(1000, currency).replace(/\s/, ' ')).toBe(shown);
  });

  test('a change carries its sign', () => {
    expect([650, -75].map((amount) => formatMoneyChange(amount, 'EUR'))).toEqual([
      '+€6.50',
      '−€0.75',
    ]);
  });

  test('a currency has a sign, or else its code', () => {
    expect(['EUR', 'MXN', 'KWD'].map(currencySign)).toEqual(['€', 'MX$', 'KWD']);
  });
});

describe('a typed amount', () => {
  test.each([
    ['12,50', 'EUR', 1250],
    ['12.5', 'EUR', 1250],
    ['€ 12.50', 'EUR', 1250],
    [' 12,5 eur ', 'EUR', 1250],
    ['12,50€', 'EUR', 1250],
    ['12', 'EUR', 1200],
    ['12.', 'EUR', 1200],
    [',5', 'EUR', 50],
    ['19.99', 'EUR', 1999],
    ['1.250,50', 'EUR', 125_050],
    ['1,250.50', 'EUR', 125_050],
    ['1\u202f250,50', 'EUR', 125_050],
    ["1'250.50", 'CHF', 125_050],
    ['1,25,000', 'INR', 12_500_000],
    ['$ 200', 'MXN', 20_000],
    ['1.000', 'CLP', 1000],
    ['1,000', 'CLP', 1000],
    ['１２５０', 'JPY', 1250],
    ['1.250', 'KWD', 1250],
    ['1,25', 'KWD', 1250],
    ['١٫٢٥٠', 'KWD', 1250],
  ])('%s in %s is %i', (text, currency, amount) => {
    expect(readTypedAmount(text, currency)).toEqual({ amount });
  });

  test.each([
    ['1,250', 'EUR', [125, 125_000]],
    ['12.500', 'EUR', [1250, 1_250_000]],
    ['12.505', 'EUR', [1_250_500]],
    ['1,250', 'KWD', [1250, 1_250_000]],
  ])('%s in %s is questioned', (text, currency, readings) => {
    expect(readTypedAmount(text, currency)).toEqual({
      problem: expect.stringMatching(/^Do you mean .*\?$/),
      readings,
    });
  });

  test.each(['ten', '-12', '$12', '12 50', '1,2,3', '1.2345', '1e3', '.', '12.50.00', '1.250.00'])(
    '%s is refused with an example',
    (text) => {
      expect(readTypedAmount(text, 'EUR')).toEqual({
        problem: 'Enter an amount in EUR, like 12.50.',
      });
    },
  );

  test('nothing, too much, and decimals that the currency lacks each name their cause', () => {
    expect(readTypedAmount(' ', 'EUR').problem).toBe('Enter an amount.');
    expect(readTypedAmount('9'.repeat(20), 'EUR').problem).toBe('This amount is too large.');
    expect(readTypedAmount('1250.5', 'CLP').problem).toBe('Enter an amount in CLP, like 1250.');
  });

  test('whatever the app writes reads back as the same amount', () => {
    const currencies = fc.constantFrom('EUR', 'USD', 'CLP', 'KWD', 'MXN', 'XOF', 'INR');
    fc.assert(
      fc.property(fc.oneof(anyAmount, fc.nat(2_000_000)), currencies, (amount, currency) => {
        expect(readTypedAmount(plainAmount(amount, currency), currency)).toEqual({ amount });
        expect(readTypedAmount(formatMoney(amount, currency), currency)).toEqual({ amount });
      }),
      SEEDED,
    );
  });
});

describe('the payout fee', () => {
  test.each([
    [1000, 50],
    [3366, 50],
    [3367, 51],
    [3500, 53],
    [5000, 75],
  ])('of %i is %i', (amount, fee) => {
    expect(payoutFee(amount)).toBe(fee);
  });

  test('agrees with whole-number arithmetic, also on exact halves', () => {
    const halves = fc.nat(1e9).map((step) => step * 200 + 100);
    fc.assert(
      fc.property(fc.oneof(anyAmount, halves), (amount) => {
        expect(payoutFee(amount)).toBe(Math.max(50, Number((BigInt(amount) * 15n + 500n) / 1000n)));
      }),
      SEEDED,
    );
  });
});

describe('periods', () => {
  test('a week runs from Monday to Sunday, and a month knows leap years', () => {
    expect(periodAround('2027-01-03', 'week')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
    expect(periodAround('2028-02-10', 'month')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  });

  test("a chart's bars cover the week or the month with no gap or overlap", () => {
    const days = fc.nat(4000).map((offset) => addDays('2024-01-01', offset));
    fc.assert(
      fc.property(days, fc.constantFrom('day', 'week', 'month'), (day, period) => {
        const whole = periodAround(day, period === 'month' ? 'month' : 'week');
        const spans = chartSpans(day, period);
        expect([...spans.map((span) => span.from), addDays(whole.to, 1)]).toEqual([
          whole.from,
          ...spans.map((span) => addDays(span.to, 1)),
        ]);
      }),
      SEEDED,
    );
  });
});

test('the on-time share never rounds a late delivery away', () => {
  const shares = [
    [0, 0],
    [0, 5],
    [1, 300],
    [2, 3],
    [299, 300],
    [300, 300],
  ].map(([onTime, count]) => onTimePercent(onTime, count));
  expect(shares).toEqual([null, 0, 1, 67, 99, 100]);
});
