import { afterAll, expect, test } from 'vitest';

import { payOutClosingBalance } from '../../../server/src/earnings';
import { eraseSupportHistory } from '../../../server/src/support';
import { reportTroubledPayouts } from '../../../server/src/support/automatic/payouts';
import { createLedgerWorld } from '../earnings/ledgerWorld';
import { DOOR, now } from '../harness';
import { act, caseOf, say, textsOf, ticketsOf } from './helpers';

const world = await createLedgerWorld();
const agent = await world.agent();
afterAll(world.close);

test('a payout with no answer gets one ticket, after an hour', async () => {
  const [early, late] = [await world.riderWith(5000, 'hang'), await world.riderWith(5000, 'hang')];
  for (const [rider, minutes] of [
    [early, 59],
    [late, 61],
  ] as const) {
    await rider.withdraw(5000);
    await world.db.run(
      `UPDATE payouts SET requested_at = now() - $2 * interval '1 minute' WHERE rider_id = $1`,
      [rider.id, minutes],
    );
  }
  await world.hurryJobs('support.troubled_payouts');
  await expect.poll(() => ticketsOf(late)).toHaveLength(1);
  await reportTroubledPayouts(world.db);

  const tickets = await ticketsOf(late);
  expect(tickets).toMatchObject([{ category: 'payment', lastMessageId: 1 }]);
  expect((await caseOf(agent, tickets[0])).payout).toMatchObject({ amount: 5000, fee: 75 });
  expect(await ticketsOf(early)).toEqual([]);
});

test('a failed closing payout gets a ticket, the only one to outlive erasure', async () => {
  const rider = await world.riderWith(420, 'fail', { name: 'Quentin Unique' });
  await rider.post('/emergency', { at: now(), ...DOOR });
  await world.db.transaction((tx) => payOutClosingBalance(tx, rider.id));
  await world.settled(rider.id);
  await reportTroubledPayouts(world.db);
  const [ticket] = await ticketsOf(rider);
  await say(agent, ticket, 'Quentin, is your bank account closed?');
  await act(agent, ticket, { kind: 'note', reason: 'Rang Quentin' });

  await world.db.transaction((tx) => eraseSupportHistory(tx, rider.id));
  expect(await ticketsOf(rider)).toMatchObject([
    { id: ticket.id, subject: 'Closing payout failed' },
  ]);
  expect(await textsOf(agent, ticket)).toEqual([expect.stringContaining('€4.20')]);
  expect((await caseOf(agent, ticket)).trail).toMatchObject([{ kind: 'note', reason: null }]);
  expect((await agent.get('/agent/inbox?search=quentin')).body.tickets).toEqual([]);
});
