import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { writeInThread } from '../../../server/src/support/chat';
import { createWorld, openSocket } from '../harness';
import { act, askSupport, caseOf, say, textsOf, ticketsOf } from './helpers';

const world = await createWorld();
const agent = await world.agent({ name: 'Noor de Wit' });
afterAll(world.close);

async function newThread() {
  const rider = await world.rider();
  return { rider, ticket: await askSupport(rider) };
}

describe('opening a ticket', () => {
  test('stores it with its text, once for a repeated request', async () => {
    const rider = await world.rider();
    const order = await world.orderAt('delivered', rider);
    const asked = { category: 'payment', text: '  My tip is missing ', orderId: order.id };
    const send = () => rider.post('/tickets', asked, { 'idempotency-key': 'one' });
    const [first, second] = await Promise.all([send(), send()]);
    expect(first.body).toEqual(second.body);
    expect(await ticketsOf(rider)).toMatchObject([
      { state: 'open', category: 'payment', orderId: order.id, preview: 'My tip is missing' },
    ]);
    expect((await rider.get('/tickets/orders')).body.orders).toMatchObject([{ id: order.id }]);
  });

  test("refuses empty text, an unknown category and another rider's order", async () => {
    const rider = await world.rider();
    const order = await world.orderAt('accepted', await world.rider());
    const errorOf = async (fields) => (await askSupport(rider, fields)).error.code;
    expect(await errorOf({ text: ' \n ' })).toBe('invalid_request');
    expect(await errorOf({ category: 'weather' })).toBe('invalid_request');
    expect(await errorOf({ orderId: order.id })).toBe('not_found');
    expect(await ticketsOf(rider)).toEqual([]);
  });
});

test('the list of news leaves out old tickets, unless they are unread', async () => {
  const { rider, ticket: unread } = await newThread();
  await askSupport(rider);
  await say(agent, unread, 'Any luck?');
  await world.db.run(
    `UPDATE support_tickets SET last_message_at = now() - interval '2 days' WHERE rider_id = $1`,
    [rider.id],
  );
  const fresh = await askSupport(rider);
  const { tickets } = (await rider.get('/tickets?only=news')).body;
  expect(tickets).toMatchObject([{ id: fresh.id }, { id: unread.id }]);
});

describe('a thread', () => {
  test("follows who spoke last, and a rider's reply reopens it", async () => {
    const { rider, ticket } = await newThread();
    const states: string[] = [];
    for (const step of [
      () => say(agent, ticket, 'Looking into it'),
      () => say(rider, ticket, 'Thanks'),
      () => act(agent, ticket, { kind: 'close' }),
      () => say(rider, ticket, 'It is back'),
    ]) {
      await step();
      states.push((await ticketsOf(rider))[0].state);
    }
    expect(states).toEqual(['waiting_rider', 'waiting_agent', 'closed', 'waiting_agent']);
  });

  test('runs live between servers, with a push and an unread mark until the ack', async () => {
    const { rider, ticket } = await newThread();
    const phone = await openSocket(world.server, { token: rider.token });
    const desk = await openSocket(await world.addServer(), { token: agent.token });

    desk.send({ type: 'message', ticketId: ticket.id, clientId: randomUUID(), text: 'Try now' });
    await expect
      .poll(() => phone.received('message').at(-1)?.message)
      .toMatchObject({ id: 2, author: 'agent', agentName: 'Noor', text: 'Try now' });
    await expect.poll(() => phone.received('ticket_update').at(-1)?.ticket.unread).toBe(1);
    expect(JSON.stringify(phone.events)).not.toContain('de Wit');
    await expect
      .poll(() => world.gateways.push.sent.filter((push) => push.ticketId === ticket.id))
      .toMatchObject([{ recipient: rider.id, url: `pannier://support/${ticket.id}` }]);

    phone.send({ type: 'ack', ticketId: ticket.id, messageId: 99 });
    await expect.poll(() => desk.received('ticket_update').at(-1)?.ticket.riderReadId).toBe(2);
    expect((await ticketsOf(rider))[0].unread).toBe(0);
  });

  test('stores a message once and confirms it each time that it is sent', async () => {
    const { rider, ticket } = await newThread();
    const phone = await openSocket(world.server, { token: rider.token });
    const event = { type: 'message', ticketId: ticket.id, clientId: randomUUID(), text: 'Hello?' };
    phone.send(event);
    phone.send(event);
    await expect
      .poll(() => phone.received('message').filter(({ message }) => message.id === 2))
      .toHaveLength(2);
    expect((await say(rider, ticket, 'Hello?', event.clientId)).body.id).toBe(2);
    expect(await textsOf(rider, ticket)).toEqual(['The map is blank', 'Hello?']);
  });

  test('loses nothing when a message that began first is slow to commit', async () => {
    const { rider, ticket } = await newThread();
    const after = async (id) =>
      (await rider.get(`/tickets/${ticket.id}/messages?after=${id}`)).body.messages;
    let overtaker;
    await world.db.transaction(async (tx) => {
      const slow = { clientId: randomUUID(), text: 'slow' };
      await writeInThread(tx, { role: 'agent', accountId: agent.id }, ticket.id, slow);
      overtaker = say(rider, ticket, 'fast');
      await expect.poll(world.lockWaits).toBeGreaterThan(0);
      expect(await after(1)).toEqual([]);
    });
    await overtaker;
    expect(await after(1)).toMatchObject([
      { id: 2, text: 'slow' },
      { id: 3, text: 'fast' },
    ]);
  });

  test('numbers a crowd of messages without a gap, and pages through them', async () => {
    const { rider, ticket } = await newThread();
    await Promise.all(
      Array.from({ length: 204 }, (_, index) =>
        say(index % 20 ? rider : agent, ticket, `${index}`),
      ),
    );
    const first = (await rider.get(`/tickets/${ticket.id}/messages`)).body;
    const second = (await rider.get(`/tickets/${ticket.id}/messages?after=200`)).body;
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.messages, ...second.messages].map(({ id }) => id)).toEqual(
      Array.from({ length: 205 }, (_, index) => index + 1),
    );
  });

  test("keeps an agent's note from the rider", async () => {
    const { rider, ticket } = await newThread();
    await act(agent, ticket, { kind: 'note', reason: 'Third time this week' });
    expect((await caseOf(agent, ticket)).trail).toMatchObject([
      { kind: 'note', agentName: 'Noor de Wit', reason: 'Third time this week' },
    ]);
    expect(await textsOf(rider, ticket)).toEqual(['The map is blank']);
    expect(await ticketsOf(rider)).toMatchObject([{ state: 'open', unread: 0 }]);
  });

  test('cannot be closed over a message that the agent has not seen', async () => {
    const { rider, ticket } = await newThread();
    await say(rider, ticket, 'One more thing');
    expect((await act(agent, ticket, { kind: 'close', lastSeenId: 1 })).code).toBe(
      'unseen_message',
    );
    expect((await act(agent, ticket, { kind: 'close', lastSeenId: 2 })).status).toBe(200);
  });
});
