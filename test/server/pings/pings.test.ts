import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import { dropOldPingDays } from '../../../server/src/pings';
import { storePings } from '../../../server/src/pings/storage';
import { createWorld, inMinutes, now, STORE } from '../harness';

const world = await createWorld();
afterAll(world.close);

const DAY_MIN = 24 * 60;
const fix = (fields = {}) => ({ ...STORE, heading: 90, speed: 4, at: now(), ...fields });

async function pinger() {
  const rider = await world.rider();
  return {
    id: rider.id,
    send: async (...pings) => (await rider.post('/pings', { pings })).status,
    position: () =>
      world.db.first<any>('SELECT * FROM rider_positions WHERE rider_id = $1', [rider.id]),
    trail: () =>
      world.db.rows<any>('SELECT * FROM location_pings WHERE rider_id = $1 ORDER BY at', [
        rider.id,
      ]),
  };
}

describe('POST /pings', () => {
  test('stores every fix, and the newest becomes the position', async () => {
    const rider = await pinger();
    const newest = fix({ lat: 48.3 });
    const earlier = [-2, -1].map((minutes) => fix({ at: inMinutes(minutes) }));
    expect(await rider.send(earlier[0], newest, earlier[1])).toBe(200);
    expect(await rider.trail()).toMatchObject([...earlier, newest]);
    expect(await rider.position()).toMatchObject(newest);
  });

  test('repeated, outdated and inaccurate fixes move nothing', async () => {
    const rider = await pinger();
    const good = fix({ at: inMinutes(-1), accuracy: 50 });
    await rider.send(good, good);
    const { heardAt } = await rider.position();
    const pings = [
      good,
      fix({ lat: 1, at: inMinutes(-5) }),
      fix({ lat: 2, at: '1970-01-01T00:00:00Z' }),
      fix({ lat: 3, at: inMinutes(-0.5), accuracy: 51 }),
      fix({ lat: 4, accuracy: -1 }),
    ];
    expect(await storePings(world.db, [{ riderId: rider.id, pings }])).toEqual([]);
    const position = await rider.position();
    expect(position).toMatchObject({ lat: good.lat, at: good.at });
    expect(position.heardAt > heardAt).toBe(true);
    expect((await rider.trail()).map(({ lat, usable }) => [lat, usable])).toEqual([
      [1, true],
      [good.lat, true],
      [3, false],
      [4, false],
    ]);
  });

  test('a wrong phone clock is stored as sent, and the corrected time decides', async () => {
    const rider = await pinger();
    await rider.send(fix({ lat: 1, at: inMinutes(600), correctedAt: inMinutes(-1) }));
    const slow = fix({ lat: 2, at: '2001-01-01T00:00:00.000Z', correctedAt: now() });
    await rider.send(slow);
    expect(await rider.position()).toMatchObject({ lat: 2, at: slow.correctedAt });
    expect((await rider.trail())[0]).toMatchObject(slow);
  });

  test('a fix from the future neither freezes the marker nor counts again when resent', async () => {
    const rider = await pinger();
    const ahead = [fix({ lat: 1, at: inMinutes(9e5) }), fix({ lat: 2, at: inMinutes(9e5 + 1) })];
    await rider.send(...ahead);
    expect((await rider.position()).lat).toBe(2);
    await rider.send(fix({ lat: 3, at: inMinutes(0.1) }));
    await rider.send(...ahead);
    expect((await rider.position()).lat).toBe(3);
    expect(await rider.trail()).toHaveLength(3);
  });

  test('a fix from the future does not count again when resent after its date', async () => {
    const rider = await pinger();
    const resend = await world.db.transaction(async (tx) => {
      // The database's clock stands still in a transaction, so this fix is surely ahead of it.
      const { at } = await tx.one<any>(`SELECT now() + interval '5 ms' AS at`);
      const batch = [{ riderId: rider.id, pings: [fix({ at })] }];
      expect(await storePings(tx, batch)).toEqual([rider.id]);
      await tx.run('SELECT pg_sleep_until($1)', [at]);
      return batch;
    });
    expect(await storePings(world.db, resend)).toEqual([]);
    expect(await rider.trail()).toHaveLength(1);
  });

  test('a request with no fix counts as a sign of life', async () => {
    const rider = await pinger();
    expect(await rider.send()).toBe(200);
    expect(await rider.position()).toMatchObject({ lat: null, heardAt: expect.any(String) });
  });

  test("no odd value fails its batch or another rider's", async () => {
    const [odd, steady] = [await pinger(), await pinger()];
    const anyNumber = fc.option(fc.double({ noNaN: true, noDefaultInfinity: true }));
    const anyTime = fc.oneof(
      fc
        .date({ min: new Date('1000-01-02'), max: new Date('8999-12-30'), noInvalidDate: true })
        .map((date) => date.toISOString()),
      fc.integer({ min: -9 * DAY_MIN, max: 9 * DAY_MIN }).map(inMinutes),
      fc.constant(now().replace('Z', `${'9'.repeat(300)}+15:59`)),
    );
    const anyFix = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
      heading: anyNumber,
      speed: anyNumber,
      accuracy: anyNumber,
      at: anyTime,
      correctedAt: fc.option(anyTime, { nil: undefined }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(anyFix, { maxLength: 10 }), async (fixes) => {
        expect(await Promise.all([odd.send(...fixes), steady.send(fix())])).toEqual([200, 200]);
      }),
      { seed: 5, numRuns: 60 },
    );
  });

  test('takes 500 fixes and refuses 501', async () => {
    const rider = await pinger();
    const backlog = Array.from({ length: 501 }, (_, index) => fix({ at: inMinutes(-index) }));
    expect(await rider.send(...backlog)).toBe(400);
    expect(await rider.send(...backlog.slice(1))).toBe(200);
    expect(await rider.trail()).toHaveLength(500);
  });

  test('servers that store the same fixes in opposite order do not deadlock', async () => {
    const riders = await Promise.all(Array.from({ length: 8 }, pinger));
    for (let round = 0; round < 20; round += 1) {
      const pings = Array.from({ length: 20 }, (_, i) => fix({ at: inMinutes(-i * 30 - round) }));
      const forwards = riders.map(({ id }) => ({ riderId: id, pings }));
      const backwards = riders.map(({ id }) => ({ riderId: id, pings: pings.toReversed() }));
      const silent = riders.map(({ id }) => ({ riderId: id, pings: [] }));
      await Promise.all(
        [forwards, backwards.reverse(), silent.reverse()].map((all) => storePings(world.db, all)),
      );
    }
    expect(await riders[0].trail()).toHaveLength(400);
  });
});

describe('dropping old days', () => {
  async function riderWithOldDay() {
    await world.db.run('SELECT make_ping_day(utc_day(now()) - 40)');
    const rider = await pinger();
    await rider.send(fix({ at: inMinutes(-40 * DAY_MIN) }), fix({ at: inMinutes(-DAY_MIN) }));
    expect(await rider.trail()).toHaveLength(2);
    return rider;
  }

  /** Starts a drop behind a reader that it has to wait for, and runs `meanwhile`. */
  async function dropBehindReader(meanwhile) {
    const { dropping } = await world.db.transaction(async (reader) => {
      await reader.run('SELECT count(*) FROM location_pings');
      const dropping = dropOldPingDays(world.db, 30).catch((error) => error);
      await expect
        .poll(() => world.db.run('SELECT FROM pg_inherits WHERE inhdetachpending'))
        .toBe(1);
      await meanwhile(dropping);
      return { dropping };
    });
    return dropping;
  }

  test('holds up no ping, not even one of the day that goes', async () => {
    const rider = await riderWithOldDay();
    await dropBehindReader(async () => {
      expect(await rider.send(fix(), fix({ at: inMinutes(-40 * DAY_MIN) }))).toBe(200);
    });
    expect((await rider.trail()).map(({ at }) => at > inMinutes(-2 * DAY_MIN))).toEqual([
      true,
      true,
    ]);
  });

  test('finishes a drop that was cut short', async () => {
    const rider = await riderWithOldDay();
    const outcome = await dropBehindReader(async (dropping) => {
      await world.db.run(
        `SELECT pg_cancel_backend(pid) FROM pg_stat_activity
          WHERE datname = current_database() AND query LIKE 'ALTER TABLE%'`,
      );
      await dropping;
    });
    expect(outcome).toBeInstanceOf(Error);
    await dropOldPingDays(world.db, 30);
    expect(await rider.trail()).toHaveLength(1);
    expect(await world.db.rows('SELECT day FROM ping_days WHERE NOT open')).toEqual([]);
  });
});
