import type { Page } from '@playwright/test';

import {
  ALL_ALLOWED,
  type Effect,
  type HandsetState,
  NEW_HANDSET,
  type Permissions,
  type Position,
  storageKeyOf,
} from '../../../dev/handset/state';

export interface OpenOptions extends Partial<Omit<HandsetState, 'permissions'>> {
  /** Starts signed in as this rider. */
  rider?: { id: string; token: string };
  path?: string;
  /** Changes to "all allowed", or with `firstRun` to "none asked for yet". */
  permissions?: Partial<Permissions>;
  firstRun?: boolean;
}

/** The rider app in `page`, and the controls of the handset that it runs on. */
export function phoneOn(page: Page, appUrl: string, startAt: Position) {
  async function get<Part extends keyof HandsetState>(part: Part): Promise<HandsetState[Part]> {
    const stored = await page.evaluate((key) => localStorage.getItem(key), storageKeyOf(part));
    return stored === null ? NEW_HANDSET[part] : JSON.parse(stored);
  }

  function set(changes: Partial<HandsetState>) {
    const entries = Object.entries(changes).map(([part, value]) => [
      storageKeyOf(part),
      JSON.stringify(value),
    ]);
    return page.evaluate((each) => {
      for (const [key, value] of each) {
        localStorage.setItem(key, value);
        window.dispatchEvent(new StorageEvent('storage', { key }));
      }
    }, entries);
  }

  const effects = async (kind: Effect['kind']) =>
    (await get('effects')).filter((effect) => effect.kind === kind).map(({ text }) => text);

  return {
    get,
    set,
    effects,
    async open({ rider, path = '/', permissions, firstRun, ...state }: OpenOptions = {}) {
      await page.goto(`${appUrl}/blank`);
      await set({
        startSignedIn: rider ? { token: rider.token, accountId: rider.id } : null,
        position: startAt,
        permissions: { ...(firstRun ? NEW_HANDSET.permissions : ALL_ALLOWED), ...permissions },
        ...state,
      });
      await page.goto(appUrl + path);
    },
    /** Null takes the GPS fix away. */
    moveTo: (position: Position | null) => set({ position }),
    cutConnection: () => set({ connected: false }),
    restoreConnection: () => set({ connected: true }),
    setPermissions: async (changes: Partial<Permissions>) =>
      set({ permissions: { ...(await get('permissions')), ...changes } }),
    tapNotification: (url: string, id = url) => set({ tap: { id, url } }),
    dialled: () => effects('dialled'),
    spoken: () => effects('spoken'),
  };
}

export type Phone = ReturnType<typeof phoneOn>;
