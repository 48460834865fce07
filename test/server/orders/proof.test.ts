import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import { reencodePhoto } from '../../../server/src/photos';
import { createWorld, inMinutes, now, photoForm, samplePhoto } from '../harness';

const world = await createWorld();
afterAll(world.close);

async function atTheDoor() {
  const rider = await world.rider();
  const order = await world.orderAt('near_customer', rider, { delivery_pin: '0417' });
  const sendPin = (pin, headers?, at = now()) =>
    rider.post('/proof', { orderId: order.id, at, pin }, headers);
  const sendPhoto = async (photo?, fields = {}) =>
    rider.post(
      '/proof',
      photoForm({ orderId: order.id, at: now(), ...fields }, photo ?? (await samplePhoto())),
    );
  return { rider, order, sendPin, sendPhoto };
}

const rowsOf = (table, orderId) =>
  world.db.rows<any>(`SELECT * FROM ${table} WHERE order_id = $1`, [orderId]);

describe('proof by PIN', () => {
  test('delivers, credits the pay and frees the rider', async () => {
    const { rider, order, sendPin } = await atTheDoor();
    expect((await sendPin('0417')).body.state).toBe('delivered');
    expect(await rowsOf('transactions', order.id)).toMatchObject([
      { type: 'delivery', amount: 650, status: 'completed', riderId: rider.id },
    ]);
    expect((await rider.get('/me')).body.status).toBe('online');
    expect((await rider.get('/orders')).body.orders).toEqual([]);
  });

  test('"Delivered" sent three times gives one event and one credit', async () => {
    const { order, sendPin } = await atTheDoor();
    const replies = await Promise.all([sendPin('0417'), sendPin('0417'), sendPin('0417')]);
    expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200]);
    const events = await rowsOf('status_events', order.id);
    expect(events.filter((event) => event.state === 'delivered')).toHaveLength(1);
    expect(await rowsOf('transactions', order.id)).toHaveLength(1);
  });

  test('after three wrong PINs even the right one is refused, and a photo works', async () => {
    const { sendPin, sendPhoto } = await atTheDoor();
    const triesLeft = [];
    for (const pin of ['1111', '2222', '3333']) {
      triesLeft.push((await sendPin(pin)).body.error.triesLeft);
    }
    expect(triesLeft).toEqual([2, 1, 0]);
    expect(await sendPin('0417')).toMatchObject({ status: 422, code: 'pin_locked' });
    expect((await sendPhoto()).body.state).toBe('delivered');
  });

  test('a resent wrong PIN counts once, with or without a key', async () => {
    const { rider, order, sendPin } = await atTheDoor();
    await sendPin('1111', { 'idempotency-key': 'first try' });
    await sendPin('1111', { 'idempotency-key': 'first try' });
    const at = now();
    await sendPin('2222', {}, at);
    await sendPin('2222', {}, at);
    expect((await rider.get(`/orders/${order.id}`)).body.pinTriesLeft).toBe(1);
  });

  test('guesses sent together get three tries in all', async () => {
    const { sendPin } = await atTheDoor();
    const replies = await Promise.all(Array.from({ length: 9 }, (_, i) => sendPin(`900${i}`)));
    expect(replies.filter((reply) => reply.code === 'wrong_pin')).toHaveLength(2);
    expect(replies.filter((reply) => reply.code === 'pin_locked')).toHaveLength(7);
  });

  test('needs the earlier steps, and uses up no try before them', async () => {
    const rider = await world.rider();
    const order = await world.orderAt('picked_up', rider);
    const early = await rider.post('/proof', { orderId: order.id, at: now(), pin: '0000' });
    expect(early).toMatchObject({ status: 409, code: 'step_out_of_order' });
    expect((await rider.get(`/orders/${order.id}`)).body.pinTriesLeft).toBe(3);
  });

  test('a phone clock that runs fast does not date the pay', async () => {
    const { order, sendPin } = await atTheDoor();
    await sendPin('0417', {}, inMinutes(600));
    const [credit] = await rowsOf('transactions', order.id);
    expect(Date.parse(credit.at)).toBeLessThanOrEqual(Date.now());
  });
});

describe('proof by photo', () => {
  test('is stored smaller and without metadata, for its rider and agents only', async () => {
    const { rider, order, sendPhoto } = await atTheDoor();
    const upload = await samplePhoto({ width: 3200, height: 2400 });
    await sendPhoto(upload, { note: 'Behind the gate', lat: 48.86, lng: 2.33 });
    const [proof] = await rowsOf('proofs_of_delivery', order.id);
    expect(proof.note).toBe('Behind the gate');

    const url = `/photos/${proof.photoId}`;
    const { width, exif } = await sharp((await rider.get(url)).body).metadata();
    expect({ width, exif }).toEqual({ width: 1600, exif: undefined });
    expect((await (await world.agent()).get(url)).status).toBe(200);
    expect((await (await world.rider()).get(url)).status).toBe(404);
    expect((await world.stranger.get(url)).status).toBe(401);
  });

  test.each([
    ['text', Buffer.from('not a picture'), 422],
    ['an empty file', Buffer.alloc(0), 422],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 422],
    ['a file past the limit', Buffer.alloc(8 * 1024 * 1024 + 1), 413],
  ])('%s is refused and the order stays as it was', async (_name, upload, status) => {
    const { rider, order, sendPhoto } = await atTheDoor();
    expect((await sendPhoto(upload)).status).toBe(status);
    expect((await rider.get(`/orders/${order.id}`)).body.state).toBe('near_customer');
  });

  test('may come with empty fields', async () => {
    const { sendPhoto } = await atTheDoor();
    const reply = await sendPhoto(undefined, { pin: '', correctedAt: '', lat: ' ' });
    expect(reply.body.state).toBe('delivered');
  });

  test('never takes all the threads that sign-in also needs', async () => {
    const photo = await samplePhoto({ width: 2000, height: 2000 });
    const work = Array.from({ length: 5 }, () => reencodePhoto(photo));
    await new Promise(setImmediate);
    const { queue, process } = sharp.counters();
    await Promise.all(work);
    expect(queue + process).toBeLessThanOrEqual(2);
  });

  test('is kept for support when the order was cancelled meanwhile', async () => {
    const { order, sendPhoto } = await atTheDoor();
    await world.db.run(`UPDATE orders SET state = 'cancelled' WHERE id = $1`, [order.id]);
    expect(await sendPhoto()).toMatchObject({ status: 409, code: 'order_cancelled' });
    expect(await rowsOf('refused_work', order.id)).toMatchObject([
      { state: 'delivered', reason: 'order_cancelled', photoId: expect.any(String) },
    ]);
    expect(await rowsOf('transactions', order.id)).toEqual([]);
  });
});

test('proof with neither PIN nor photo is refused', async () => {
  const { rider, order } = await atTheDoor();
  const reply = await rider.post('/proof', { orderId: order.id, at: now() });
  expect(reply).toMatchObject({ status: 400, code: 'invalid_request' });
});
