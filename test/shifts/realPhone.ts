import { setTimeout as sleep } from 'node:timers/promises';

import { getAdapter } from 'axios';
import WebSocket from 'ws';

import { openSession } from '@/src/store';

import { samplePhoto, type World } from '../server/harness';
import { createPhone } from '../stand-ins/phone';

const overHttp = getAdapter('http');
const picture = new Blob([await samplePhoto({ width: 64, height: 48 })], { type: 'image/jpeg' });

/** A new rider, signed in on a stand-in phone that runs the real store against the real server. */
export async function riderWithPhone(world: World, clockAheadMs = 0) {
  const rider = await world.rider();
  const phone = createPhone({
    url: world.server.url,
    http: (config) => overHttp({ ...config, proxy: false }),
    WebSocket: WebSocket as any,
  });
  phone.clockAheadMs = clockAheadMs;
  phone.camera.picture = picture;
  await phone.launch();
  await phone.dispatch(openSession({ token: rider.token, accountId: rider.id }));
  await until(() => phone.state().connection.live && phone.state().orders.listed);
  return { rider, phone };
}

export async function until(isDone: () => unknown) {
  for (let tries = 0; !(await isDone()); tries += 1) {
    if (tries === 2000) throw new Error(`Never came true: ${isDone}`);
    await sleep(10);
  }
}
