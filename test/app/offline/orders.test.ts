import { MINUTE_MS } from '@pannier/domain';

import {
  acceptOffer,
  catchUp,
  declineOffer,
  deliverWithPin,
  selectOrder,
  selectOrders,
  selectRider,
  setDuty,
  takeProofPhoto,
  takeStep,
} from '@/src/store';

import { inMinutes, PIN, Refusal } from '../../stand-ins/memoryServer';
import { setUp, startHeadless } from '../harness/headless';
import { carrying, outcomeOf, pass, waiting } from './rider';

const shownState = (phone, id) => selectOrder(phone.state(), id)?.state;

/** The server answers the next such request at once, and the reply takes until it is released. */
function holdReply(phone, request: string) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const fates = [held];
  phone.signal.fate = (line) => (line === request && fates.pop()) || 'delivered';
  return () => (release(), pass());
}

describe('offers', () => {
  test('are ranked by score', async () => {
    const { server, phone } = await startHeadless();
    const plain = server.offer({ dueAt: inMinutes(10) });
    const urgent = server.offer({ dueAt: inMinutes(20), urgent: true });
    await pass();

    expect(selectOrders(phone.state()).map(({ id }) => id)).toEqual([urgent.id, plain.id]);
  });

  test.each([0, 10, -10])('last 60 s on a phone whose clock is %i minutes out', async (minutes) => {
    const rig = setUp();
    rig.phone.clockAheadMs = minutes * MINUTE_MS;
    const { server, phone } = await startHeadless(rig);
    const { id } = server.offer();

    await pass(59_500);
    expect(shownState(phone, id)).toBe('offered');
    await pass(1000);
    expect(shownState(phone, id)).toBeUndefined();
  });

  test('that were declined are not brought back by a slow list', async () => {
    const { server, phone } = await startHeadless();
    const { id } = server.offer();
    const release = holdReply(phone, 'GET /orders');
    void phone.dispatch(catchUp());
    await pass();
    await phone.dispatch(declineOffer(id));
    await release();

    expect(shownState(phone, id)).toBeUndefined();
  });
});

describe('Accept', () => {
  test('is tried while netinfo wrongly says offline', async () => {
    const { server, phone } = await startHeadless();
    const { id } = server.offer();
    await phone.signal.report(false);
    await phone.dispatch(acceptOffer(id));

    expect(shownState(phone, id)).toBe('accepted');
  });

  test('is retried twice under one key after a 5xx, and is never queued', async () => {
    const { server, phone } = await startHeadless();
    const { id } = server.offer();
    server.route('POST /orders/:id/accept', () => {
      throw new Refusal(503, 'busy', 'The server is busy.');
    });

    expect(await outcomeOf(phone.dispatch(acceptOffer(id)))).toMatchObject({ code: 'busy' });
    await pass(MINUTE_MS);
    const keys = server.calls('POST /orders/:id/accept').map((call) => call.idempotencyKey);
    expect(keys).toEqual([expect.any(String), keys[0], keys[0]]);
  });

  test('keeps its card past the deadline while the reply is on its way', async () => {
    const { server, phone } = await startHeadless();
    const { id } = server.offer();
    await pass(59_000);
    server.socket.state = 'silent';
    const release = holdReply(phone, `POST /orders/${id}/accept`);
    void phone.dispatch(acceptOffer(id));

    await pass(3000);
    expect(shownState(phone, id)).toBe('offered');
    await release();
    expect(shownState(phone, id)).toBe('accepted');
  });
});

describe('a slow refresh', () => {
  test('never takes the button back, drops a new order or revives a delivered one', async () => {
    const { server, phone } = await startHeadless();
    const [stepped, delivered] = [server.orderAt('accepted'), server.orderAt('near_customer')];
    const release = holdReply(phone, 'GET /orders');
    void phone.dispatch(catchUp());
    await pass();
    await phone.dispatch(takeStep(stepped.id, 'at_store'));
    const seen = new Set();
    phone.runtime.store.subscribe(() => seen.add(shownState(phone, stepped.id)));
    await phone.dispatch(deliverWithPin(delivered.id, PIN));
    const offer = server.offer();
    await pass();
    await release();

    expect([...seen]).toEqual(['at_store']);
    expect(shownState(phone, delivered.id)).toBeUndefined();
    expect(shownState(phone, offer.id)).toBe('offered');
  });

  test('never flips the Online switch back', async () => {
    const { phone } = await startHeadless();
    const release = holdReply(phone, 'GET /me');
    await phone.dispatch(catchUp());
    await pass();
    await phone.dispatch(setDuty(false));
    const seen = new Set();
    phone.runtime.store.subscribe(() => seen.add(selectRider(phone.state())?.onDuty));
    await release();

    expect([...seen]).toEqual([false]);
  });
});

describe('an order that ends', () => {
  test('is forgotten, on disk and in memory', async () => {
    const { server, phone } = await startHeadless();
    const { id } = server.orderAt('near_customer');
    await pass();
    await phone.dispatch(takeProofPhoto(id));
    expect(phone.storage.text()).toContain('Flat 4B');
    await phone.dispatch(deliverWithPin(id, PIN));
    await pass();

    const everything = phone.storage.text() + JSON.stringify(phone.state());
    expect(everything).not.toMatch(/Camille|Rue de la Paix|Ring twice|48\.86913/);
    expect(phone.camera.keptNames()).toEqual([]);
  });

  test('is not brought back by the repeated reply to an earlier step', async () => {
    const { server, phone, id } = await carrying('accepted');
    server.socket.drop();
    phone.signal.fate = (line) => (line.endsWith('/state') ? 'reply lost' : 'delivered');
    await phone.dispatch(takeStep(id, 'at_store'));
    await pass();
    server.cancel(id);
    await pass(MINUTE_MS);

    phone.signal.fate = (line) => (line.endsWith('/state') ? 'delivered' : 'request lost');
    await phone.launch();
    await pass();
    expect([waiting(phone), shownState(phone, id)]).toEqual([[], undefined]);
  });

  test.each(['up', 'silent'])('by cancellation is explained with the socket %s', async (state) => {
    const { server, phone } = await startHeadless();
    const { id } = server.orderAt('picked_up');
    await pass();
    server.socket.state = state as any;
    server.cancel(id);
    await pass(MINUTE_MS);

    expect(shownState(phone, id)).toBeUndefined();
    expect(phone.state().notices).toMatchObject([{ title: 'Order cancelled' }]);
  });
});

test('a PIN needs a connection, and follows the steps that were waiting', async () => {
  const { server, phone } = await startHeadless();
  const { id } = server.orderAt('picked_up');
  await pass();
  await phone.signal.cut();
  await phone.dispatch(takeStep(id, 'near_customer'));

  const failure = await outcomeOf(phone.dispatch(deliverWithPin(id, PIN)));
  expect(failure.message).toMatch(/Take a photo instead/);
  phone.signal.connected = true;
  await phone.dispatch(deliverWithPin(id, PIN));
  expect(server.order(id).state).toBe('delivered');
});
