import { afterAll, describe, expect, test, vi } from 'vitest';

import { createWorld, DOOR, inMinutes, now, openSocket, STORE } from '../harness';
import { act, askSupport, caseOf, say, textsOf, ticketsOf } from './helpers';

const world = await createWorld({
  environment: {
    ON_CALL_PHONE: '+33639980999',
    ON_CALL_EMAIL: 'on-call@pannier.test',
    SMS_GATEWAY_URL: 'http://127.0.0.1:1',
    GATEWAY_SECRET: `whsec_${'A'.repeat(24)}`,
  },
});
const agent = await world.agent();
afterAll(world.close);

const tap = async (rider, fields = {}) =>
  (await rider.post('/emergency', { at: now(), ...fields })).body;

const onCallJobs = (ticket) =>
  world.db.rows<any>(
    'SELECT extract(epoch FROM run_at - created_at) AS delay_s FROM jobs WHERE key LIKE $1',
    [`${ticket.id}:%`],
  );
const sentAbout = (gateway, ticket) => gateway.sent.filter(({ text }) => text.includes(ticket.id));

describe('an alert', () => {
  test('sent to one server shows in a console on another, with place and order', async () => {
    const rider = await world.rider();
    const order = await world.orderAt('picked_up', rider);
    const desk = await openSocket(await world.addServer(), { token: agent.token });
    const ticket = await tap(rider, DOOR);
    await expect
      .poll(() => desk.received('ticket_update')[0]?.ticket)
      .toMatchObject({ id: ticket.id, category: 'emergency', alert: { acknowledgedAt: null } });
    expect(await caseOf(agent, ticket)).toMatchObject({
      alertPosition: DOOR,
      orders: [{ id: order.id }],
    });
  });

  test("carries an old fix with its age, else the server's last position, else none", async () => {
    const positionOf = async (ticket) => (await caseOf(agent, ticket)).alertPosition;
    const old = await tap(await world.rider(), { ...DOOR, fixAgeS: 600 });
    expect(Date.parse(old.alert.raisedAt) - Date.parse((await positionOf(old)).at)).toBe(600_000);

    const pinging = await world.rider();
    await pinging.post('/pings', { pings: [{ ...STORE, at: now() }] });
    expect(await positionOf(await tap(pinging))).toMatchObject(STORE);

    expect(await positionOf(await tap(await world.rider({ online: false })))).toBeNull();
  });

  test.each([
    { at: inMinutes(5_000_000), fixAgeS: -1e300 },
    { at: '1001-01-01T00:00:00Z', fixAgeS: 1e300 },
  ])('is taken whatever the phone believes the time to be: %j', async (times) => {
    const { alertPosition } = await caseOf(
      agent,
      await tap(await world.rider(), { ...DOOR, ...times }),
    );
    expect(Date.parse(alertPosition.at)).toBeLessThanOrEqual(Date.now());
  });

  test('is updated by further taps, even when they race', async () => {
    const rider = await world.rider();
    await Promise.all([1, 2, 3, 4, 5].map((ago) => tap(rider, { ...STORE, at: inMinutes(-ago) })));
    const ticket = await tap(rider, DOOR);
    expect(await ticketsOf(rider)).toHaveLength(1);
    expect((await caseOf(agent, ticket)).alertPosition).toMatchObject(DOOR);
    expect(await onCallJobs(ticket)).toEqual([{ delayS: 60 }, { delayS: 60 }]);
  });

  test('sounds again for a new tap after its acknowledgement, but not for a resent one', async () => {
    const rider = await world.rider();
    const at = now();
    const ticket = await tap(rider, { at });
    await act(agent, ticket, { kind: 'acknowledge' });
    expect((await tap(rider, { at, ...DOOR })).alert.acknowledgedAt).not.toBeNull();
    expect((await caseOf(agent, ticket)).alertPosition).toMatchObject(DOOR);
    expect(await tap(rider)).toMatchObject({ id: ticket.id, alert: { acknowledgedAt: null } });
  });

  test('ends with "I\'m safe" or with closing, and the next tap opens a new one', async () => {
    const rider = await world.rider();
    const first = await tap(rider);
    await rider.post('/emergency/safe');
    expect((await rider.post('/emergency/safe')).status).toBe(200);
    expect(await textsOf(agent, first)).toEqual(['I pressed Emergency.', "I'm safe."]);
    expect((await caseOf(agent, first)).ticket.alert.safeAt).not.toBeNull();

    await act(agent, await tap(rider), { kind: 'close' });
    await tap(rider);
    expect(await ticketsOf(rider)).toHaveLength(3);
  });

  test('also comes from a ticket of category emergency', async () => {
    const ticket = await askSupport(await world.rider(), { category: 'emergency', text: 'I fell' });
    expect(ticket).toMatchObject({ preview: 'I fell', alert: { acknowledgedAt: null } });
  });

  test('passes the rate limit and load shedding', async () => {
    const [rider, other] = [await world.rider(), await world.rider()];
    const flood = await Promise.all(Array.from({ length: 601 }, () => rider.get('/orders/none')));
    expect(flood.map(({ status }) => status)).toContain(429);
    const backlog = vi.spyOn(world.server.app.db, 'backlog').mockReturnValue(1e6);
    const [shed, alert] = [await other.get('/me'), await rider.post('/emergency', { at: now() })];
    backlog.mockRestore();
    expect([shed.status, alert.status]).toEqual([503, 200]);
  });
});

describe('the on-call contact', () => {
  test('hears of an alert that no console acknowledged, by mail even while texts fail', async () => {
    const { sms, mail } = world.gateways;
    const rider = await world.rider();
    const ticket = await tap(rider, DOOR);
    sms.down = true;
    await world.hurryJobs('support.on_call');
    await expect
      .poll(() => sentAbout(mail, ticket))
      .toMatchObject([{ to: 'on-call@pannier.test' }]);
    sms.down = false;
    await world.hurryJobs('support.on_call');
    await expect.poll(() => sentAbout(sms, ticket)[0]?.to).toBe('+33639980999');
    for (const part of [rider.name, rider.phone, '48.86913, 2.33127']) {
      expect(sentAbout(sms, ticket)[0].text).toContain(part);
    }
  });

  test('is left alone once an agent has answered', async () => {
    const ticket = await tap(await world.rider());
    await say(agent, ticket, 'Help is on its way');
    await world.hurryJobs('support.on_call');
    await expect.poll(() => onCallJobs(ticket)).toEqual([]);
    expect(sentAbout(world.gateways.sms, ticket)).toEqual([]);
    expect((await caseOf(agent, ticket)).trail).toMatchObject([{ kind: 'acknowledge' }]);
  });
});

test("an agent follows a rider's position while the ticket is open, and no longer", async () => {
  const rider = await world.rider();
  const ticket = await tap(rider);
  const desk = await openSocket(world.server, { token: agent.token });
  desk.send({ type: 'ack', ticketId: ticket.id });
  desk.send({ type: 'ping' });
  await expect.poll(() => desk.received('pong')).toHaveLength(1);
  await rider.post('/pings', { pings: [{ ...DOOR, at: now() }] });
  await expect
    .poll(() => desk.received('position'))
    .toMatchObject([{ ticketId: ticket.id, position: DOOR }]);
  await act(agent, ticket, { kind: 'close' });
  expect((await caseOf(agent, ticket)).position).toBeNull();
});
