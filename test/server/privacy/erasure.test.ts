import { afterAll, describe, expect, test } from 'vitest';

import { createPayoutProvider } from '../../../dev/money/payoutProvider';
import { eraseCustomer } from '../../../server/src/privacy/customers';
import { applyRetention } from '../../../server/src/privacy/retention';
import {
  backdate,
  createWorld,
  now,
  PASSWORD,
  photoForm,
  runProgram,
  samplePhoto,
} from '../harness';

const provider = createPayoutProvider();
const world = await createWorld({ gateways: { payout: provider } });
afterAll(world.close);
const { db, stranger } = world;
const agent = await world.agent();

const ok = async (request) => {
  const reply = await request;
  expect(reply).toMatchObject({ status: 200 });
  return reply.body;
};

/** Which of the markers stand anywhere in a dump of the whole database. */
async function foundInDump(markers: string[]) {
  const { stdout, exitCode } = await runProgram('pg_dump', [world.databaseUrl]);
  expect(exitCode).toBe(0);
  const dump = stdout.toLowerCase();
  return markers.filter((marker) => dump.includes(marker.toLowerCase()));
}

let planted = 0;

/** A whole delivery through the API, with a unique marker in every personal field. */
async function markedDelivery() {
  const markers = { rider: [], customer: [] };
  const mark = (value, ...owners) => {
    for (const owner of owners) markers[owner].push(String(value).replace('+336', ''));
    return value;
  };
  const word = (...owners) => mark(`Marker${(planted += 1)}x`, ...owners);
  const phone = (owner) => mark(`+3363997${7000 + (planted += 1)}`, owner);
  const place = (...owners) => ({
    lat: mark(Number(`48.85${7000 + (planted += 1)}17`), ...owners),
    lng: mark(Number(`2.35${7000 + (planted += 1)}17`), ...owners),
  });

  const rider = await world.rider({
    name: word('rider'),
    phone: phone('rider'),
    email: `${word('rider').toLowerCase()}@pannier.test`,
    payeeRef: word('rider'),
  });
  const write = (method, url, body?) =>
    ok(rider.call(method, url, body, { 'idempotency-key': crypto.randomUUID() }));
  await write('PATCH', '/me', { emergencyContact: { name: word('rider'), phone: phone('rider') } });
  await stranger.post('/auth/login', { identifier: rider.email, password: PASSWORD });
  await stranger.post('/auth/login', { identifier: rider.phone, password: 'a wrong one' });
  await write('POST', '/pings', { pings: [{ ...place('rider'), at: now() }] });

  const door = place('customer');
  const customer = {
    customer_id: word('customer'),
    customer_first_name: word('customer'),
    customer_phone: phone('customer'),
    drop_address: `7 ${word('customer')} Road, Paris`,
    drop_area: word('customer'),
    drop_lat: door.lat,
    drop_lng: door.lng,
    notes: word('customer'),
    pickup_notes: word('customer'),
    pickup_code: word('customer'),
    items: [{ name: word('customer'), qty: 1 }],
  };
  const order = await world.order({ ...customer, rider_id: rider.id });
  const both = ['rider', 'customer'];
  const tap = () => ({ at: now(), note: word(...both), ...place(...both) });
  await write('POST', `/orders/${order.id}/accept`);
  for (const state of ['at_store', 'picked_up', 'near_customer']) {
    await write('POST', `/orders/${order.id}/state`, { state, ...tap() });
  }
  const ticket = await write('POST', '/tickets', {
    category: 'customer_unreachable',
    orderId: order.id,
    text: `${customer.customer_first_name} is not at ${customer.drop_address}. ${word('rider')}`,
  });
  const reply = { clientId: crypto.randomUUID(), text: `Hello ${rider.name}. ${word('rider')}` };
  await ok(agent.post(`/tickets/${ticket.id}/messages`, reply, { 'idempotency-key': ticket.id }));
  await write('POST', '/emergency', { at: now(), ...place('rider') });
  await write('POST', '/proof', photoForm({ orderId: order.id, ...tap() }, await samplePhoto()));
  const refused = { state: 'failed', reason: 'order_ended', ...tap() };
  await write('POST', `/orders/${order.id}/refused-work`, photoForm(refused, await samplePhoto()));
  const rating = { stars: 4, feedback: word(...both) };
  await ok(
    stranger.post(`/tracking/${order.trackingToken}/rating`, rating, { 'idempotency-key': 'r' }),
  );
  await expect.poll(() => db.run(`SELECT FROM jobs WHERE kind = 'support.refused_work'`)).toBe(0);
  return { rider, order, markers };
}

const photosOf = (order) => db.run('SELECT FROM photos WHERE order_id = $1', [order.id]);
const ledgerOf = (rider) =>
  db.one(
    `SELECT count(*) AS rows, sum(amount) FILTER (WHERE status <> 'failed') AS sum,
            (SELECT available FROM balances WHERE rider_id = $1)
       FROM transactions WHERE rider_id = $1`,
    [rider.id],
  );
const requestState = async (rider) =>
  (await db.first<any>('SELECT state FROM deletion_requests WHERE rider_id = $1', [rider.id]))
    ?.state;

async function passDays(rider, days) {
  await db.run(
    `UPDATE deletion_requests SET requested_at = now() - $2 * interval '1 day' WHERE rider_id = $1`,
    [rider.id, days],
  );
  await world.hurryJobs('privacy.erase_riders');
}

async function deleteAndErase(rider) {
  await ok(rider.post('/deletion'));
  const unsettled = () => db.run('SELECT FROM payouts WHERE settled_at IS NULL');
  await expect.poll(unsettled).toBe(0);
  await passDays(rider, 7);
  await expect.poll(() => requestState(rider)).toBe('done');
  await expect.poll(unsettled).toBe(0);
}

describe("a rider's deletion", () => {
  test('is refused while an order is active', async () => {
    const rider = await world.rider();
    await world.orderAt('accepted', rider);
    expect(await rider.post('/deletion')).toMatchObject({ status: 409, code: 'order_active' });
  });

  test('ends sign-in at once and pays out what is left, with no fee or minimum', async () => {
    const rider = await world.rider();
    await world.orderAt('delivered', rider, { base_pay: 420 });
    expect((await rider.post('/deletion')).body.state).toBe('pending');
    expect((await rider.get('/me')).status).toBe(401);
    const login = await stranger.post('/auth/login', {
      identifier: rider.phone,
      password: PASSWORD,
    });
    expect(login.status).toBe(422);
    await expect.poll(() => provider.transfers).toMatchObject([{ riderId: rider.id, amount: 420 }]);
  });

  test('racing an accept never lets both succeed', async () => {
    for (let round = 0; round < 12; round += 1) {
      const rider = await world.rider();
      const { id } = await world.order({ rider_id: rider.id });
      const urls = ['/deletion', `/orders/${id}/accept`];
      const replies = await Promise.all(
        (round % 2 ? urls : urls.reverse()).map((url) => rider.post(url)),
      );
      expect(replies.filter((reply) => reply.status === 200)).toHaveLength(1);
    }
  });

  test('leaves no marker in a dump of the whole database, and the ledger still adds up', async () => {
    const { rider, order, markers } = await markedDelivery();
    expect(await foundInDump(markers.rider)).toEqual(markers.rider);
    await deleteAndErase(rider);
    expect(await foundInDump(markers.rider)).toEqual([]);
    expect(await photosOf(order)).toBe(0);
    expect(await ledgerOf(rider)).toEqual({ rows: 2, sum: 0, available: 0 });
  });

  test('waits seven days, and resumes after failing half-way', async () => {
    const [recent, due] = [await world.rider(), await world.rider()];
    await Promise.all([recent, due].map((rider) => rider.post('/deletion')));
    await db.run(
      `ALTER TABLE deletion_requests ADD CONSTRAINT fault CHECK (state <> 'done') NOT VALID`,
    );
    await passDays(recent, 6.9);
    await passDays(due, 7);
    await expect.poll(() => world.server.logLines.join()).toContain('privacy.erase_riders');
    expect(await requestState(due)).toBe('pending');

    await db.run('ALTER TABLE deletion_requests DROP CONSTRAINT fault');
    await world.hurryJobs('privacy.erase_riders');
    await expect.poll(() => requestState(due)).toBe('done');
    expect(await requestState(recent)).toBe('pending');
  });
});

describe("a customer's erasure", () => {
  test('from the tracking page leaves no marker, and ends the link', async () => {
    const { rider, order, markers } = await markedDelivery();
    expect(await foundInDump(markers.customer)).toEqual(markers.customer);
    await ok(stranger.post(`/tracking/${order.trackingToken}/erasure`));
    expect(await foundInDump(markers.customer)).toEqual([]);
    expect(await photosOf(order)).toBe(0);
    expect((await stranger.get(`/tracking/${order.trackingToken}`)).status).toBe(410);
    const history = await ok(rider.get('/history?period=month'));
    expect(history.summary).toMatchObject({ count: 1, averageRating: 4 });
  });

  test('also holds for work that a phone sends afterwards', async () => {
    const rider = await world.rider();
    const { id, trackingToken } = await world.orderAt('near_customer', rider);
    await db.run(`UPDATE orders SET state = 'cancelled' WHERE id = $1`, [id]);
    await ok(stranger.post(`/tracking/${trackingToken}/erasure`));
    const proof = { orderId: id, at: now(), lat: 48.1, lng: 2.1, note: 'By the red door' };
    await rider.post('/proof', photoForm(proof, await samplePhoto()));
    expect(await db.rows('SELECT * FROM refused_work WHERE order_id = $1', [id])).toMatchObject([
      { state: 'delivered', lat: null, lng: null, note: null, photoId: null },
    ]);
  });

  test('by their id covers all their orders, once none is under way', async () => {
    const rider = await world.rider();
    const customer = { customer_id: 'MarkerRegular', customer_first_name: 'MarkerRegularName' };
    await world.orderAt('delivered', rider, customer);
    const active = await world.orderAt('picked_up', rider, customer);
    const erase = () => db.transaction((tx) => eraseCustomer(tx, customer.customer_id));
    await expect(erase()).rejects.toThrow('1 order under way');
    expect((await stranger.post(`/tracking/${active.trackingToken}/erasure`)).status).toBe(409);

    await db.run(`UPDATE orders SET state = 'cancelled' WHERE id = $1`, [active.id]);
    expect(await erase()).toBe(2);
    expect(await foundInDump(Object.values(customer))).toEqual([]);
  });
});

describe('retention', () => {
  async function runRetention() {
    while (await applyRetention(db, world.server.app.settings));
  }

  test('removes old photos, replies, closed tickets and customer details, and keeps recent ones', async () => {
    const [old, recent] = [await markedDelivery(), await markedDelivery()];
    const ago = (days) => `now() - interval '${days} days'`;
    await backdate(db, 'photos', `created_at = ${ago(31)} WHERE order_id = $1`, [old.order.id]);
    await backdate(db, 'stored_replies', `created_at = ${ago(8)} WHERE account_id = $1`, [
      old.rider.id,
    ]);
    await runRetention();
    const replies = ({ rider }) =>
      db.run('SELECT FROM stored_replies WHERE account_id = $1', [rider.id]);
    expect([await photosOf(old.order), await photosOf(recent.order)]).toEqual([0, 2]);
    expect(await replies(old)).toBe(0);
    expect(await replies(recent)).toBeGreaterThan(0);

    await backdate(db, 'orders', `ended_at = ${ago(91)} WHERE id = $1`, [old.order.id]);
    await backdate(
      db,
      'support_tickets',
      `state = 'closed', queued_at = ${ago(91)} WHERE rider_id = $1`,
      [old.rider.id],
    );
    await runRetention();
    const markers = [...old.markers.customer, ...recent.markers.customer];
    expect(await foundInDump(markers)).toEqual(recent.markers.customer);
    expect((await ok(old.rider.get('/tickets'))).tickets).toEqual([]);
  });

  test('ends and erases an offer that the dispatcher forgot, but not one that is yet to be due', async () => {
    const longAgo = '2020-01-01T00:00:00Z';
    const forgotten = await world.order({ offer_expires_at: longAgo, due_at: longAgo });
    const heldBack = await world.order({ offer_expires_at: longAgo });
    await applyRetention(db, world.server.app.settings);
    const rowOf = ({ id }) => db.one('SELECT state, customer_id FROM orders WHERE id = $1', [id]);
    expect(await rowOf(forgotten)).toEqual({ state: 'cancelled', customerId: 'erased' });
    expect(await rowOf(heldBack)).toEqual({ state: 'offered', customerId: heldBack.customerId });
  });

  test("removes an erased rider's ledger after its years, unless they are still owed money", async () => {
    const [paid, owed] = [await world.rider(), await world.rider()];
    provider.modeFor.set(owed.id, 'fail');
    for (const rider of [paid, owed]) {
      await world.orderAt('delivered', rider);
      await deleteAndErase(rider);
    }
    await runRetention();
    expect((await ledgerOf(paid)).rows).toBe(2);

    await db.run(`UPDATE riders SET erased_at = erased_at - interval '7 years 1 day'`);
    await runRetention();
    expect((await ledgerOf(paid)).rows).toBe(0);
    expect(await ledgerOf(owed)).toMatchObject({ sum: 650, available: 650 });
  });
});
