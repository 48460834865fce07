import { openSettings, openURL } from 'expo-linking';

import type { Links } from '@/src/services';

// `canOpenURL` can say no to a dialler that works, so nothing is asked first.
export const links: Links = {
  async dial(phoneNumber) {
    await openURL(`tel:${phoneNumber.replace(/[^\d+*#,;]/g, '').replace(/#/g, '%23')}`);
  },
  open: async (url) => void (await openURL(url)),
  openSettings,
};
