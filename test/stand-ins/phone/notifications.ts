import type { Device } from '@pannier/domain';

import type { Notifications, NotificationTap, OfferRing, Permission } from '@/src/services';

import { createListeners } from './listeners';

export function createNotifications() {
  const taps = createListeners<NotificationTap>();
  const devices = createListeners<Device>();
  let lastTap: NotificationTap | undefined;
  const notifications = {
    permission: 'granted' as Permission,
    /** What the rider answers to the prompt. */
    answer: 'granted' as Permission,
    /** Null in a build that has no push. */
    device: { platform: 'android', token: 'first-push-token' } as Device | null,
    rung: [] as OfferRing[],
    dismissedIds: [] as string[],
    changeDevice: (device: Device) => devices.tell((notifications.device = device)),
    /** With the app closed, this is the tap that starts it. */
    async tap(tap: NotificationTap) {
      if (taps.count() === 0) lastTap = tap;
      await taps.tell(tap);
    },
  };
  const service: Notifications = {
    permission: async () => notifications.permission,
    ask: async () => void (notifications.permission = notifications.answer),
    device: async () => notifications.device ?? Promise.reject(new Error('No push')),
    onDeviceChange: devices.add,
    onTap(listener) {
      if (lastTap) listener(lastTap);
      lastTap = undefined;
      return taps.add(listener);
    },
    ring: async (offer) => void notifications.rung.push(offer),
    dismissAll: async () => void notifications.dismissedIds.push('all'),
    dismiss: async (id) => void notifications.dismissedIds.push(id),
  };
  return Object.assign(notifications, { service });
}
