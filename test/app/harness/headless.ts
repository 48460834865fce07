import type { Rider } from '@pannier/domain';

import { openSession, permissionsExplained } from '@/src/store';

import { createMemoryServer } from '../../stand-ins/memoryServer';
import { createPhone, type Phone } from '../../stand-ins/phone';

const phones: Phone[] = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.kill()));

/** An in-memory server, and a phone on which the app is not yet running. */
export function setUp(rider: Partial<Rider> = {}) {
  const server = createMemoryServer(rider);
  const phone = createPhone(server.link);
  phones.push(phone);
  return { server, phone };
}

export type Rig = ReturnType<typeof setUp>;

export async function signIn({ server, phone }: Rig) {
  phone.dispatch(permissionsExplained());
  await phone.dispatch(openSession({ token: server.issueToken(), accountId: server.rider.id }));
  await jest.advanceTimersByTimeAsync(0);
}

/** The app with a signed-in rider and no screen mounted. */
export async function startHeadless(rig = setUp()) {
  await rig.phone.launch();
  await signIn(rig);
  return rig;
}
