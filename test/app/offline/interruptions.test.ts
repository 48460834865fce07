import { HOUR_MS } from '@pannier/domain';

import { openSession, selectOrder, takeProofPhoto } from '@/src/store';
import { api } from '@/src/store/api/api';
import { keptPayoutKey } from '@/src/store/api/moneyApi';
import { keptProofPhoto } from '@/src/store/orders/proof';
import { keptDraft, sendDraft } from '@/src/store/support';

import { sampleRider } from '../../stand-ins/memoryServer';
import { serveMoney } from '../../stand-ins/memoryServer/money';
import { addSupportDesk } from '../../stand-ins/supportDesk';
import { signIn, startHeadless } from '../harness/headless';
import { carrying, deliverByPhoto, outcomeOf, pass } from './rider';

async function revokeToken({ server, phone }) {
  server.issueToken();
  await phone.signal.cut();
  await phone.signal.restore();
  await pass(2000);
  expect(phone.state().session.endedBecause).toBe('expired');
}

describe('a payout', () => {
  async function withBalance() {
    const rig = await startHeadless();
    const payOut = (amount) =>
      outcomeOf(rig.phone.dispatch((api.endpoints as any).requestPayout.initiate(amount)).unwrap());
    return { ...rig, ...serveMoney(rig.server, 5000), payOut };
  }

  test('that got no answer is not made twice after a kill and a 401, and the next one is new', async () => {
    const { server, phone, payouts, payOut } = await withBalance();
    phone.signal.fate = (line) => (line === 'POST /payouts' ? 'reply lost' : 'delivered');
    await payOut(2000);
    phone.signal.fate = () => 'delivered';
    await phone.launch();
    await revokeToken({ server, phone });
    await signIn({ server, phone });

    expect(await payOut(2000)).toEqual(payouts[0]);
    await payOut(1000);
    expect(payouts).toMatchObject([{ amount: 2000 }, { amount: 1000 }]);
  });

  test('that never arrived leaves the rider free to ask for another amount', async () => {
    const { phone, payouts, payOut } = await withBalance();
    await phone.signal.cut();
    await payOut(2000);
    await phone.signal.restore();
    await payOut(5000);

    expect(payouts).toMatchObject([{ amount: 5000 }]);
  });

  test('is not asked for while its key cannot be stored', async () => {
    const { phone, payouts, payOut } = await withBalance();
    phone.storage.fill();

    expect(await payOut(2000)).toMatchObject({ code: 'not_saved' });
    expect(keptPayoutKey.select(phone.state())).toBeUndefined();
    expect(payouts).toEqual([]);
  });
});

test('after a 401 a message and a draft wait for the same rider, and another sees nothing of theirs', async () => {
  const { server, phone } = await startHeadless();
  const desk = addSupportDesk(server);
  const [{ id }, owner] = [desk.open(), server.rider];
  await phone.signal.cut();
  await phone.dispatch(keptDraft.save('My tyre is flat', id));
  await outcomeOf(phone.dispatch(sendDraft(id)));
  await phone.dispatch(keptDraft.save('The spare tyre', id));
  await revokeToken({ server, phone });
  expect(phone.notifications.dismissedIds).toContain('all');

  server.rider = sampleRider();
  await phone.dispatch(openSession({ token: server.issueToken(), accountId: server.rider.id }));
  await pass(5000);
  expect(JSON.stringify([phone.state(), desk.texts()])).not.toContain('tyre');

  server.rider = owner;
  await signIn({ server, phone });
  await pass(5000);
  expect(desk.texts()).toEqual(['I am late', 'My tyre is flat']);
  expect(keptDraft.select(phone.state(), id)).toBe('The spare tyre');
});

test('a photo retaken on a full phone leaves one that a restart can still send', async () => {
  const { phone, id } = await carrying('near_customer');
  await phone.dispatch(takeProofPhoto(id));
  phone.storage.capacityBytes = 0;
  await phone.dispatch(takeProofPhoto(id));
  await phone.launch();
  await pass();

  expect(phone.camera.keptNames()).toEqual([keptProofPhoto.select(phone.state(), id)]);
});

test("an offer that comes just after the phone's clock has jumped ahead is not lost", async () => {
  const { server, phone } = await startHeadless();
  phone.clockAheadMs = HOUR_MS;
  const { id } = server.offer();
  await pass(55_000);

  expect(selectOrder(phone.state(), id)).toBeDefined();
});

test('a healthy socket outlasts timers that all come due at once, as in the background', async () => {
  const { server, phone } = await startHeadless();
  await phone.lock();
  jest.runOnlyPendingTimers();
  await pass(5000);

  expect(server.socket.attempts).toHaveLength(1);
});

test('a restart with a delivery waiting keeps its photo, and leaves the rider to their other order', async () => {
  const { server, phone, id } = await carrying('near_customer');
  server.orderAt('picked_up');
  await pass();
  await phone.signal.cut();
  await deliverByPhoto(phone, id);
  await phone.launch();
  await pass();

  expect(phone.state().phone.screenRequest).toBeNull();
  expect(phone.camera.keptNames()).toHaveLength(1);
});
