import { distanceM } from '@pannier/domain';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { addZone } from '../../../server/src/admin/zones';
import {
  clientOf,
  createWorld,
  dispatchOrder,
  DOOR,
  inMinutes,
  now,
  openSocket,
  STORE,
  ZONE,
} from '../harness';

const world = await createWorld();
afterAll(world.close);
afterEach(() => world.db.run(`UPDATE orders SET state = 'cancelled' WHERE state = 'offered'`));
await addZone(world.db, { ...ZONE, id: 'lyon', center: { lat: 45.76, lng: 4.83 } });
const secondServer = await world.addServer();

const listed = async (rider) => (await rider.get('/orders')).body.orders;
const idsListed = async (rider) => (await listed(rider)).map((order) => order.id);
const stored = (id) => world.db.one('SELECT state, rider_id FROM orders WHERE id = $1', [id]);
const offerAgain = (id, riderId, seconds = 60) =>
  world.db.run(
    `UPDATE orders SET offer_expires_at = now() + $3 * interval '1 second', rider_id = $2
      WHERE id = $1 AND state = 'offered'`,
    [id, riderId, seconds],
  );

describe('who is offered an order', () => {
  test("an open offer goes to the nearest zone's on-duty riders with a free slot", async () => {
    const [free, full] = [await world.rider(), await world.rider()];
    const others = [
      await world.rider({ online: false }),
      await world.rider({ zone: 'lyon' }),
      full,
    ];
    await world.orderAt('accepted', full);
    await world.orderAt('accepted', full);
    const { id } = await world.order();
    expect(await idsListed(free)).toEqual([id]);
    for (const rider of others) expect(await idsListed(rider)).not.toContain(id);
  });

  test('each socket gets an open offer as its rider would fetch it, whatever its texts hold', async () => {
    const riders = [await world.rider(), await world.rider()];
    await riders[0].post('/pings', { pings: [{ ...DOOR, at: now() }] });
    const phones = await Promise.all(
      riders.map(({ token }) => openSocket(world.server, { token })),
    );
    await world.order({ store_name: '"distanceToStoreM":null $& \\' });
    for (const [nth, phone] of phones.entries()) {
      const [order] = await listed(riders[nth]);
      expect(order.distanceToStoreM).toBe([Math.round(distanceM(DOOR, STORE)), null][nth]);
      await expect.poll(() => phone.received('offer')).toEqual([{ type: 'offer', order }]);
    }
  });

  test('a named offer goes only to its rider', async () => {
    const [named, other] = [await world.rider(), await world.rider()];
    const { id } = await world.order({ rider_id: named.id });
    expect([await idsListed(named), await idsListed(other)]).toEqual([[id], []]);
    expect((await other.post(`/orders/${id}/accept`)).status).toBe(404);
  });

  test('an expired offer returns to the dispatcher until it is offered again', async () => {
    const [first, second] = [await world.rider(), await world.rider()];
    const { id } = await world.order({ rider_id: first.id });
    await offerAgain(id, first.id, -1);
    expect(await first.post(`/orders/${id}/accept`)).toMatchObject({
      status: 409,
      code: 'offer_expired',
    });
    await expect.poll(() => stored(id)).toEqual({ state: 'offered', riderId: null });
    expect([await idsListed(first), await idsListed(second)]).toEqual([[], []]);

    await offerAgain(id, second.id);
    expect((await second.post(`/orders/${id}/accept`)).body.state).toBe('accepted');
  });

  test('declining hides an open offer from that rider alone, until it is offered again', async () => {
    const [decliner, other] = [await world.rider(), await world.rider()];
    const { id } = await world.order();
    await decliner.post(`/orders/${id}/decline`);
    expect([await idsListed(decliner), await idsListed(other)]).toEqual([[], [id]]);
    expect((await decliner.post(`/orders/${id}/accept`)).code).toBe('offer_declined');
    await offerAgain(id, null);
    expect(await idsListed(decliner)).toEqual([id]);
  });

  test('declining a named offer returns it at once, and to nobody else', async () => {
    const [named, other] = [await world.rider(), await world.rider()];
    const { id } = await world.order({ rider_id: named.id });
    await named.post(`/orders/${id}/decline`);
    expect(await stored(id)).toEqual({ state: 'offered', riderId: null });
    expect([await idsListed(named), await idsListed(other)]).toEqual([[], []]);
  });
});

describe('ranking', () => {
  test('an urgent order due in 20 minutes (5) ranks above one due in 10 (10)', async () => {
    const rider = await world.rider();
    const plain = await world.order({ due_at: inMinutes(10) });
    const urgent = await world.order({ due_at: inMinutes(20), urgent: true });
    expect(await listed(rider)).toMatchObject([
      { id: urgent.id, priorityScore: 5 },
      { id: plain.id, priorityScore: 10 },
    ]);
  });

  test('a tie goes to the nearer store', async () => {
    const rider = await world.rider();
    await rider.post('/pings', { pings: [{ ...STORE, heading: 0, speed: 0, at: now() }] });
    const due_at = inMinutes(15);
    const ids = [];
    for (const north of [0.03, 0.02, 0.01]) {
      ids.unshift((await world.order({ due_at, store_lat: STORE.lat + north })).id);
    }
    expect(await idsListed(rider)).toEqual(ids);
  });
});

describe('accepting', () => {
  test('twenty riders on two servers accepting one order give one winner', async () => {
    const riders = await Promise.all(Array.from({ length: 20 }, () => world.rider()));
    const { id } = await world.order();
    const replies = await Promise.all(
      riders.map((rider, index) =>
        (index % 2 ? rider : clientOf(secondServer, rider.token)).post(`/orders/${id}/accept`),
      ),
    );
    expect(replies.filter((reply) => reply.code === 'offer_taken')).toHaveLength(19);
    const winner = riders[replies.findIndex((reply) => reply.status === 200)];
    expect(await stored(id)).toEqual({ state: 'accepted', riderId: winner.id });
  });

  test('one rider accepting five at once holds two', async () => {
    const rider = await world.rider();
    const offers = await Promise.all(
      [null, rider.id, null, rider.id, rider.id].map((rider_id) => world.order({ rider_id })),
    );
    const replies = await Promise.all(offers.map(({ id }) => rider.post(`/orders/${id}/accept`)));
    expect(replies.filter((reply) => reply.code === 'rider_full')).toHaveLength(3);
    expect((await listed(rider)).filter((order) => order.state === 'accepted')).toHaveLength(2);
  });

  test('a busy rider who switches off keeps the order and gets no more offers', async () => {
    const rider = await world.rider();
    const carried = await world.orderAt('near_customer', rider);
    const { body } = await rider.put('/me/status', { status: 'offline' });
    expect(body).toMatchObject({ status: 'busy', onDuty: false });
    await world.order();
    expect(await idsListed(rider)).toEqual([carried.id]);
    await rider.post('/proof', { orderId: carried.id, at: now(), pin: carried.deliveryPin });
    expect((await rider.get('/me')).body.status).toBe('offline');
  });

  test("the door and notes show only while the order is the rider's, and secrets never", async () => {
    const rider = await world.rider();
    const secrets = { customer_phone: '+33639980000', customer_id: 'customer-77' };
    const order = await world.order({ ...secrets, notes: 'Ring twice' });
    const [offer] = await listed(rider);
    const masked = { dropAddress: 'Rue de la Paix, Paris', notes: null };
    expect(offer).toMatchObject(masked);
    const blurM = distanceM(DOOR, { lat: offer.dropLat, lng: offer.dropLng });
    expect(blurM).toBeGreaterThan(10);
    expect(blurM).toBeLessThan(150);

    const accepted = (await rider.post(`/orders/${order.id}/accept`)).body;
    expect(accepted).toMatchObject({ dropLat: DOOR.lat, notes: 'Ring twice' });
    expect(accepted.dropAddress).toContain('Flat 4B');
    for (const secret of [...Object.values(secrets), order.trackingToken, order.deliveryPin]) {
      expect(JSON.stringify([offer, accepted])).not.toContain(`"${secret}"`);
    }

    await world.db.run(`UPDATE orders SET state = 'cancelled' WHERE id = $1`, [order.id]);
    expect((await rider.get(`/orders/${order.id}`)).body).toMatchObject(masked);
  });
});

describe('telling riders', () => {
  const pushesFor = (orderId, kind) =>
    world.gateways.push.sent.filter((push) => push.orderId === orderId && push.kind === kind);

  test('sockets on every server hear of an offer, its taking and its cancellation', async () => {
    const [winner, loser] = [await world.rider(), await world.rider()];
    const winners = await openSocket(world.server, { token: winner.token });
    const losers = await openSocket(secondServer, { token: loser.token });
    const { id } = await world.order();
    const updates = (socket) =>
      socket.received('order_update').filter((event) => event.orderId === id);
    await expect.poll(() => losers.received('offer')).toMatchObject([{ order: { id } }]);

    await winner.post(`/orders/${id}/accept`);
    await expect.poll(() => updates(winners).at(-1)?.order.state).toBe('accepted');
    await world.db.run(`UPDATE orders SET state = 'cancelled' WHERE id = $1`, [id]);
    await expect.poll(() => updates(winners).at(-1)?.order.state).toBe('cancelled');
    await expect.poll(() => updates(losers)).toMatchObject([{ order: null }]);
    await expect
      .poll(() => pushesFor(id, 'order_cancelled'))
      .toMatchObject([{ recipient: winner.id }]);
  });

  test('a push that ends with the offer goes to those whose app has not acknowledged it', async () => {
    await world.db.run('UPDATE riders SET on_duty = false');
    const [pocketed, watching, muted] = [
      await world.rider(),
      await world.rider(),
      await world.rider(),
    ];
    await muted.call('PATCH', '/me', { notifyOffers: false });
    const socket = await openSocket(world.server, { token: watching.token });
    const { id } = await world.db.transaction(async (tx) => {
      const order = await dispatchOrder(tx);
      await tx.run(`UPDATE jobs SET run_at = now() + interval '1 hour' WHERE key = $1`, [order.id]);
      return order;
    });
    socket.send({ type: 'ack', orderId: id });
    socket.send({ type: 'ping' });
    await expect.poll(() => socket.received('pong')).toHaveLength(1);

    await world.hurryJobs('offer.ring');
    await expect
      .poll(() => world.db.run(`SELECT FROM jobs WHERE kind IN ('offer.ring', 'push.rider')`))
      .toBe(0);
    const [{ offerExpiresAt }] = await listed(pocketed);
    expect(pushesFor(id, 'offer')).toMatchObject([
      { recipient: pocketed.id, expiresAt: offerExpiresAt, url: `pannier://orders/${id}` },
    ]);
  });
});
