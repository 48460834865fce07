import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { payOutClosingBalance, readBalance } from '../../../server/src/earnings';
import { createLedgerWorld } from './ledgerWorld';

const world = await createLedgerWorld({ gateways: { payout: undefined } });
afterAll(world.close);

describe('with no payout gateway', () => {
  test('payouts say that they are unavailable', async () => {
    const rider = await world.riderWith(5000);
    expect((await rider.withdraw(5000)).code).toBe('payouts_unavailable');
    expect(await rider.earnings()).toMatchObject({
      payoutsAvailable: false,
      availableBalance: 5000,
    });
  });

  test('a closing payout fails, and the debt stays in the ledger', async () => {
    const rider = await world.riderWith(5000);
    await world.db.transaction((tx) => payOutClosingBalance(tx, rider.id));
    expect(await world.settled(rider.id)).toMatchObject([{ closing: true, status: 'failed' }]);
    expect(await readBalance(world.db, rider.id)).toBe(5000);
  });
});

test('a server killed mid-call gives one transfer and no refund', async () => {
  const rider = await world.riderWith(5000);
  await world.server.app.jobs.stop();
  const scratch = mkdtempSync(join(tmpdir(), 'pannier-test-'));
  const doomed = fork(join(import.meta.dirname, 'doomedServer.ts'), [world.databaseUrl], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, SCRATCH_DIR: scratch, RIDER_TOKEN: rider.token },
  });
  onTestFinished(() => {
    doomed.kill('SIGKILL');
    rmSync(scratch, { recursive: true, force: true });
  });
  const [call] = await once(doomed, 'message');
  await world.provider.pay(call);
  doomed.kill('SIGKILL');
  await once(doomed, 'exit');

  // The dead server's lease runs out. A server that cannot ask the provider returns nothing.
  const job = "jobs SET leased_until = now() WHERE kind = 'payout.settle' AND key = $1";
  await world.db.run(`UPDATE ${job}`, [call.payoutId]);
  const withoutGateway = await world.addServer();
  await expect
    .poll(() => world.db.first('SELECT leased_until FROM jobs WHERE key = $1', [call.payoutId]))
    .toEqual({ leasedUntil: null });
  expect(await world.payoutsOf(rider.id)).toMatchObject([{ status: 'processing' }]);
  await withoutGateway.app.jobs.stop();

  await world.addServer({ gateways: { payout: world.provider } });
  expect(await world.settled(rider.id)).toMatchObject([{ status: 'paid' }]);
  expect(rider.calls()).toEqual([call, call]);
  expect(rider.transfers()).toMatchObject([{ amount: 4925 }]);
  expect(await readBalance(world.db, rider.id)).toBe(0);
}, 90_000);
