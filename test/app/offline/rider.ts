import { doneSchema } from '@pannier/domain';

import { deliverWithPhoto, selectWaitingEntries, takeProofPhoto } from '@/src/store';
import { defineQueuedCall, EMERGENCY_LANE } from '@/src/store/queue';

import { startHeadless } from '../harness/headless';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
export const waiting = (phone) => selectWaitingEntries(phone.state()).map(({ label }) => label);
export const pingTimes = (server) =>
  server.calls('POST /pings').flatMap(({ body }) => body.pings.map(({ at }) => at));

export const alarm = defineQueuedCall({
  kind: 'test alarm',
  lane: () => EMERGENCY_LANE,
  label: () => 'Alarm',
  request: () => ({ url: '/alarm', method: 'POST', reply: doneSchema }),
});

export async function carrying(state, { connected = true } = {}) {
  const rig = await startHeadless();
  const { id } = rig.server.orderAt(state);
  rig.server.route('POST /alarm', () => ({ done: true }));
  await pass();
  if (!connected) await rig.phone.signal.cut();
  return { ...rig, id };
}

export async function deliverByPhoto(phone, id) {
  await phone.dispatch(takeProofPhoto(id));
  await phone.dispatch(deliverWithPhoto(id, 'By the door'));
}

/** Runs a call through its retries, and gives its failure if it has one. */
export async function outcomeOf(call: Promise<unknown>) {
  const outcome = call.catch((failure) => failure);
  await pass(2000);
  return outcome;
}
