import type { Keychain, KeyValueStorage } from '@/src/services';

const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/** Async-storage with Android's limits. */
export function createStorage() {
  const rows = new Map<string, string>();
  const storage = {
    rows,
    capacityBytes: ANDROID_TOTAL_BYTES,
    usedBytes: () => [...rows.values()].reduce((sum, row) => sum + row.length, 0),
    /** Leaves no room for another byte. */
    fill: () => void (storage.capacityBytes = storage.usedBytes()),
    text: () => [...rows.values()].join('\n'),
  };
  const service: KeyValueStorage = {
    getAllKeys: async () => [...rows.keys()].sort(),
    multiGet: async (keys) =>
      keys.map((key) => {
        if (rows.get(key)?.length! > ANDROID_ROW_BYTES) throw new Error('Row too big');
        return [key, rows.get(key) ?? null];
      }),
    async setItem(key, value) {
      const growth = value.length - (rows.get(key)?.length ?? 0);
      if (storage.usedBytes() + growth > storage.capacityBytes) throw new Error('Disk is full');
      rows.set(key, value);
    },
    removeItem: async (key) => void rows.delete(key),
  };
  return Object.assign(storage, { service });
}

export function createKeychain() {
  const keychain = { token: null as string | null, locked: false };
  const service: Keychain = {
    read: async () => (keychain.locked ? Promise.reject(new Error('Locked')) : keychain.token),
    write: async (token) => void (keychain.token = token),
    clear: async () => void (keychain.token = null),
  };
  return Object.assign(keychain, { service });
}
