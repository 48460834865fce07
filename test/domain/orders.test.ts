import {
  blurPoint,
  distanceM,
  formatDistance,
  formatDuration,
  maskAddress,
  priorityScore,
  rankOrders,
  trustedTime,
} from '@pannier/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const SEEDED = { seed: 20_270_108 };
const NOW = Date.parse('2027-01-08T12:00:00Z');
const at = (seconds) => new Date(NOW + seconds * 1000).toISOString();

describe('priority', () => {
  const order = (dueInS, urgent = false, perishable = false) => ({
    dueAt: at(dueInS),
    urgent,
    items: [{ name: 'Milk', qty: 1, perishable }],
  });

  test.each([
    [order(1199, true), 5],
    [order(599), 10],
    [order(601), 11],
    [order(600, true, true), -10],
    [order(-90), -1],
  ])('%j scores %i', (scored, score) => {
    expect(priorityScore(scored, NOW)).toBe(score);
  });

  test('ranks by score, then distance, whatever the order of arrival', () => {
    const anyOrder = fc
      .tuple(fc.uuid(), fc.integer({ min: -300, max: 900 }), fc.boolean(), fc.boolean(), fc.nat(3))
      .map(([id, dueInS, urgent, perishable, distanceToStoreM]) => ({
        ...order(dueInS, urgent, perishable),
        id,
        distanceToStoreM,
      }));
    fc.assert(
      fc.property(fc.uniqueArray(anyOrder, { selector: ({ id }) => id }), (orders) => {
        const ranked = rankOrders(orders, NOW);
        const keys = ranked.map((each) => priorityScore(each, NOW) * 10 + each.distanceToStoreM);
        expect(keys).toEqual(keys.toSorted((a, b) => a - b));
        expect(rankOrders(orders.toReversed(), NOW)).toEqual(ranked);
      }),
      SEEDED,
    );
  });
});

describe('masking', () => {
  test.each([
    ['Flat 4B, 12 Rue de la Paix, 75002 Paris', 'Rue de la Paix, Paris'],
    ['12 bis Avenue Foch, Bât. C, 3e étage, Lyon', 'Avenue Foch, Lyon'],
    ['Oudegracht 123-A, 3511 AB Utrecht', 'Oudegracht, Utrecht'],
    ['Oudegracht 123 a\n3511AB Utrecht', 'Oudegracht, Utrecht'],
    ['221B Baker Street, London NW1 6XE', 'Baker Street, London'],
    ['350 5th Avenue Apt #12, 3rd floor, New York', '5th Avenue, New York'],
    ['Flat C, Second Floor, 9 Mill Lane, Leeds', 'Mill Lane, Leeds'],
    ['Rua das Flores, n.º 41, 2º esq., Porto', 'Rua das Flores, Porto'],
    ['House 12, Khayaban-e-Ittehad, Clifton', 'Khayaban-e-Ittehad, Clifton'],
    ['12 OAK LANE, YORK', 'OAK LANE, YORK'],
    ['Hauptstraße 5', 'Hauptstraße'],
    ['Hauptstr.12, Hinterhaus, Berlin', 'Hauptstr., Berlin'],
    ['Rose Cottage, Mill Lane, Stroud GL5 1AB', 'Mill Lane, Stroud'],
    ['Flat 2, Oak Court, 9 Elm Rd, Leeds', 'Elm Rd, Leeds'],
    ['Top floor flat, 9 The Headrow, Leeds', 'The Headrow, Leeds'],
    ['12, rue de la Paix, escalier B, porte gauche, Paris', 'rue de la Paix, Paris'],
    ['350 5th Ave #12, New York, NY 10118', '5th Ave, New York'],
  ])('%j shows as %j', (address, masked) => {
    expect(maskAddress(address, null).address).toBe(masked);
  });

  test("the dispatcher's area is used where there is one", () => {
    expect(maskAddress('Résidence Les Lilas, 12 Rue de la Paix, Paris', 'Opéra')).toEqual({
      address: 'Rue de la Paix, Opéra',
      area: 'Opéra',
    });
  });

  test('no house number survives, wherever it stands', () => {
    const house = fc.tuple(fc.integer({ min: 1, max: 9999 }), fc.constantFrom('', 'A', '-2', '/3'));
    const layout = fc.constantFrom(
      '# Mill Lane, Leeds',
      'Mill Lane #, Leeds',
      'Mill Lane, #',
      'Apt.#',
    );
    fc.assert(
      fc.property(house, layout, (number, text) => {
        expect(maskAddress(text.replace('#', number.join('')), null).address).not.toMatch(/\d/);
      }),
      SEEDED,
    );
  });

  test('a blurred point is near the door, and blurring it again tells nothing more', () => {
    const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
    fc.assert(
      fc.property(degrees(70), degrees(179), (lat, lng) => {
        const blurred = blurPoint({ lat, lng });
        expect(distanceM({ lat, lng }, blurred)).toBeLessThan(145);
        expect(distanceM(blurPoint(blurred), blurred)).toBe(0);
      }),
      SEEDED,
    );
  });
});

test("a phone's time is held between the previous event and receipt", () => {
  fc.assert(
    fc.property(fc.integer({ min: -900, max: 900 }), (claimedS) => {
      const trusted = trustedTime({ at: at(9999), correctedAt: at(claimedS) }, at(-300), at(0));
      expect(trusted).toBe(at(claimedS < -300 ? -300 : claimedS > 0 ? 0 : claimedS));
    }),
    SEEDED,
  );
});

test('distances and durations read as people say them', () => {
  expect([84, 996, 1240, 14_200].map(formatDistance)).toEqual([
    '80 m',
    '1.0 km',
    '1.2 km',
    '14 km',
  ]);
  expect([5, 61, 3600, 3900].map(formatDuration)).toEqual(['1 min', '2 min', '1 h', '1 h 5 min']);
});
