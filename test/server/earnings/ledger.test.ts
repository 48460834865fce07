import { randomBytes } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { addAdjustment, readBalance } from '../../../server/src/earnings';
import { openSocket } from '../harness';
import { createLedgerWorld, DISPATCHER_INSERT } from './ledgerWorld';
import { addFarZone } from './zones';

const world = await createLedgerWorld();
afterAll(world.close);

describe('tips and bonuses', () => {
  test('reach the open app and ring the phone', async () => {
    const rider = await world.riderWith(0);
    const order = await world.orderAt('delivered', rider);
    const { received, socket } = await openSocket(world.server, { token: rider.token });
    await world.credit(rider.id, 'tip', 200, { orderId: order.id });

    await expect
      .poll(() => received('changed').map((event) => event.resource))
      .toEqual(expect.arrayContaining(['earnings', 'history']));
    await expect
      .poll(() => rider.pushes().filter((push) => push.kind === 'earnings'))
      .toMatchObject([
        {
          title: 'New tip: €2.00',
          body: 'For your delivery from Marché Rivoli.',
          url: 'pannier://earnings',
        },
      ]);
    socket.close();
  });

  test('count once however often the platform repeats them', async () => {
    const rider = await world.riderWith(0);
    const tip = (amount) => world.credit(rider.id, 'tip', amount, { ref: 'tip-1' });
    expect((await Promise.all([tip(200), tip(200), tip(200)])).sort()).toEqual([0, 0, 1]);
    expect(await tip(200)).toBe(0);
    await expect(tip(300)).rejects.toThrow(/platform_ref/);
    expect((await rider.earnings()).availableBalance).toBe(200);
  });

  test('count once, with no error, when repeated before the first has committed', async () => {
    const rider = await world.riderWith(0);
    const many = `INSERT INTO transactions (platform_ref, rider_id, type, amount, at)
                  SELECT 'many-' || nth, $1, 'bonus', 1, '2020-01-01Z' FROM generate_series(1, 100) nth`;
    const [repeat] = await world.db.transaction(async (first) => {
      await first.run(many, [rider.id]);
      const second = world.db.run(many, [rider.id]);
      await expect.poll(world.lockWaits).toBeGreaterThan(0);
      return [second];
    });
    expect(await repeat).toBe(0);
    expect((await rider.earnings()).availableBalance).toBe(100);
  });

  test('are refused when negative, or when the tip is for the delivery of another rider', async () => {
    const [rider, other] = [await world.riderWith(0), await world.riderWith(0)];
    const { id: orderId } = await world.orderAt('delivered', other);
    await expect(world.credit(rider.id, 'bonus', -200)).rejects.toThrow(/sign_of_its_type/);
    await expect(world.credit(rider.id, 'tip', 200, { orderId })).rejects.toThrow(/another rider/);
  });

  test("are all that the platform's role may insert", async (context) => {
    const { mayMakeRoles } = await world.db.one<any>(
      'SELECT rolsuper OR rolcreaterole AS may_make_roles FROM pg_roles WHERE rolname = user',
    );
    if (!mayMakeRoles) context.skip();
    const rider = await world.riderWith(0);
    // The role is undone with the transaction, so none is left behind in the cluster.
    const asPlatform = (type) =>
      world.db.transaction(async (tx) => {
        const role = `pannier_test_${randomBytes(6).toString('hex')}`;
        await tx.run(`CREATE ROLE ${role} ROLE CURRENT_USER`);
        await tx.run(`GRANT INSERT ON transactions TO ${role}`);
        await tx.run(`SET LOCAL ROLE ${role}`);
        await tx.run(DISPATCHER_INSERT, [type, rider.id, type, 500, null]);
        await tx.run('RESET ROLE');
        throw new Error(`balance ${await readBalance(tx, rider.id)}`);
      });
    for (const type of ['tip', 'bonus']) {
      await expect(asPlatform(type)).rejects.toThrow('balance 500');
    }
    for (const type of ['delivery', 'adjustment', 'payout']) {
      await expect(asPlatform(type)).rejects.toThrow('only tips and bonuses');
    }
  });
});

describe('the ledger', () => {
  test("an adjustment changes the balance and not the day's total", async () => {
    const rider = await world.riderWith(1000);
    await addAdjustment(world.db, { riderId: rider.id, amount: 300 });
    await addAdjustment(world.db, { riderId: rider.id, amount: -50 });
    expect(await rider.earnings()).toMatchObject({ availableBalance: 1250, todayTotal: 1000 });
  });

  test('written rows cannot be changed, and a settled payout cannot be settled again', async () => {
    const rider = await world.riderWith(5000);
    await rider.withdraw(2000);
    await world.settled(rider.id);
    const attempt = (statement) => world.db.run(`${statement} WHERE rider_id = $1`, [rider.id]);
    for (const change of ['amount = amount * 2', "status = 'failed'", "at = at - interval '1d'"]) {
      await expect(attempt(`UPDATE transactions SET ${change}`)).rejects.toThrow('never changes');
    }
    for (const change of ['amount = 4000', "status = 'failed'"]) {
      await expect(attempt(`UPDATE payouts SET ${change}`)).rejects.toThrow('settled only once');
    }
  });

  test('the database itself refuses a payout that overdraws', async () => {
    const rider = await world.riderWith(1000);
    await expect(
      world.db.run('INSERT INTO payouts (rider_id, amount, fee) VALUES ($1, 1001, 50)', [rider.id]),
    ).rejects.toThrow('more than the available balance');
  });

  test('rows can be deleted only once their rider is erased', async () => {
    const rider = await world.riderWith(5000);
    await rider.withdraw(2000);
    await world.settled(rider.id);
    const clear = (table) => world.db.run(`DELETE FROM ${table} WHERE rider_id = $1`, [rider.id]);
    await expect(clear('payouts')).rejects.toThrow('erased');
    await expect(clear('transactions')).rejects.toThrow('erased');

    await world.db.run('UPDATE riders SET erased_at = now() WHERE id = $1', [rider.id]);
    expect([await clear('payouts'), await clear('transactions')]).toEqual([1, 1]);
    expect(await readBalance(world.db, rider.id)).toBe(0);
  });

  test('earnings never change currency by a move of the rider or an edit of the zone', async () => {
    const [euros, pesos] = [
      await addFarZone(world.db),
      await addFarZone(world.db, { currency: 'CLP' }),
    ];
    const rider = await world.riderWith(5000);
    const move = (zone) =>
      world.db.run('UPDATE riders SET zone_id = $2 WHERE id = $1', [rider.id, zone]);
    await expect(move(pesos)).rejects.toThrow('cannot change currency');
    expect(await move(euros)).toBe(1);
    await expect(
      world.db.run("UPDATE zones SET currency = 'USD' WHERE id = $1", [euros]),
    ).rejects.toThrow('cannot change currency');
  });
});
