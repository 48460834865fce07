import type { Clock, Haptics, KeepAwake, Keychain, Lifecycle, Links, Speech } from '@/src/services';

import { handset } from '../../handset';

export const clock: Clock = { nowMs: () => Date.now() + handset.get('clockErrorMs') };

export const keychain: Keychain = {
  read: async () => handset.get('token'),
  write: async (token) => handset.set('token', token),
  clear: async () => handset.set('token', null),
};

/** Ignores the tab's visibility, so a ride goes on while the customer's page is in front. */
export const lifecycle: Lifecycle = {
  isOnScreen: () => !handset.get('locked'),
  onChange(listener) {
    const stops = [
      handset.watch('locked', (locked) => listener(!locked)),
      // Permissions change in a system prompt or the settings, so the app leaves and comes back.
      handset.watch('permissions', () => {
        listener(false);
        listener(lifecycle.isOnScreen());
      }),
    ];
    return () => stops.forEach((stop) => stop());
  },
};

export const links: Links = {
  dial: async (phoneNumber) => handset.record({ kind: 'dialled', text: phoneNumber }),
  open: async (url) => handset.record({ kind: 'opened', text: url }),
  openSettings: async () => handset.record({ kind: 'settings', text: 'Pannier’s permissions' }),
};

export const speech: Speech = {
  say: (sentence) => handset.record({ kind: 'spoken', text: sentence }),
  stop: () => undefined,
};

export const haptics: Haptics = { play: () => undefined };

export const keepAwake: KeepAwake = { hold: () => () => undefined };
