import * as SecureStore from 'expo-secure-store';

import type { Keychain } from '@/src/services';

const KEY = 'pannier.token';
// The default cannot be read while an iPhone is locked, which is when most pings are sent.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
