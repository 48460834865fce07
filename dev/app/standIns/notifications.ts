import type { Notifications, NotificationTap } from '@/src/services';

import { handset } from '../../handset';
import { prompt } from './prompt';

export const notifications: Notifications = {
  permission: async () => handset.get('permissions').notifications,
  ask: async () => void prompt('notifications'),
  device: async () => ({ platform: 'android', token: 'browser-handset' }),
  onDeviceChange: () => () => undefined,
  onTap(listener) {
    const report = (tap: NotificationTap | null): void => {
      if (!tap) return;
      handset.set('tap', null);
      listener(tap);
    };
    report(handset.get('tap'));
    return handset.watch('tap', report);
  },
  ring: async ({ title, body, url }) =>
    handset.record({ kind: 'rang', text: `${title} · ${body}`, url }),
  dismiss: async () => undefined,
  dismissAll: async () => undefined,
};
