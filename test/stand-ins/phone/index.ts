import { randomUUID } from 'node:crypto';

import type { PhoneServices, ServerLink } from '@/src/services';
import { type Runtime, startRuntime } from '@/src/store';

import { createCamera } from './camera';
import { createGps } from './gps';
import { createListeners } from './listeners';
import { createNotifications } from './notifications';
import { createSignal } from './signal';
import { createKeychain, createStorage } from './storage';

/** After the kill, a call has no effect, and no call that was under way ever returns. */
function mortal<Service extends object>(service: Service, life: { over: boolean }): Service {
  const never = () => new Promise(() => {});
  const guarded = Object.entries(service).map(([name, call]) => [
    name,
    (...args: unknown[]) =>
      life.over ? never() : call(...args).finally(() => life.over && never()),
  ]);
  return Object.fromEntries(guarded);
}

/** A phone whose disk, files and settings outlive the app that runs on it. */
export function createPhone(server: ServerLink) {
  const nowMs = () => Date.now() + phone.clockAheadMs;
  const lifecycle = createListeners<boolean>();
  let life = { over: true };

  const phone = {
    storage: createStorage(),
    keychain: createKeychain(),
    signal: createSignal(server),
    gps: createGps(nowMs),
    camera: createCamera(),
    notifications: createNotifications(),
    clockAheadMs: 0,
    onScreen: true,
    dialled: [] as string[],
    /** Addresses, and `settings` for the system settings. */
    opened: [] as string[],
    spoken: [] as string[],
    vibrations: [] as string[],
    awakeHolds: 0,
    runtime: undefined as unknown as Runtime<any>,

    state: () => phone.runtime.store.getState(),
    dispatch: ((action) => phone.runtime.store.dispatch(action)) as Runtime['store']['dispatch'],
    lock: () => lifecycle.tell((phone.onScreen = false)),
    unlock: () => lifecycle.tell((phone.onScreen = true)),
    kill() {
      if (life.over) return;
      life.over = true;
      phone.runtime.stop();
    },
    /** Starts the app with no screen mounted, killing it first if it runs. */
    async launch(more = {}) {
      phone.kill();
      life = { over: false };
      phone.runtime = startRuntime({ ...services(), ...more });
      await phone.runtime.ready;
    },
  };

  function services(): PhoneServices {
    const { link, network } = phone.signal;
    return {
      server: { ...link, ...mortal({ http: link.http }, life) },
      network,
      storage: mortal(phone.storage.service, life),
      keychain: mortal(phone.keychain.service, life),
      camera: mortal(phone.camera.service, life),
      photos: mortal(phone.camera.photos, life),
      location: phone.gps.service,
      notifications: phone.notifications.service,
      clock: { nowMs },
      newId: randomUUID,
      lifecycle: { isOnScreen: () => phone.onScreen, onChange: lifecycle.add },
      links: {
        dial: async (number) => void phone.dialled.push(number),
        open: async (url) => void phone.opened.push(url),
        openSettings: async () => void phone.opened.push('settings'),
      },
      speech: { say: (sentence) => void phone.spoken.push(sentence), stop() {} },
      haptics: { play: (cue) => void phone.vibrations.push(cue) },
      keepAwake: {
        hold() {
          phone.awakeHolds += 1;
          return () => void (phone.awakeHolds -= 1);
        },
      },
    };
  }
  return phone;
}

export type Phone = ReturnType<typeof createPhone>;
