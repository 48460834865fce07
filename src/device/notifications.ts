import type { Device } from '@pannier/domain';
import { isRunningInExpoGo } from 'expo';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications, NotificationTap } from '@/src/services';

import { OFFER_VIBRATION_MS } from './feedback';
import { toPermission } from './permission';

// The operator's push gateway names these two as well.
const OFFERS_CHANNEL = 'offers';
const OFFER_SOUND = 'offer.wav';

Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows no prompt until a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Expo.setNotificationChannelAsync(OFFERS_CHANNEL, {
    name: 'New orders',
    importance: Expo.AndroidImportance.MAX,
    sound: OFFER_SOUND,
    enableVibrate: true,
    vibrationPattern: OFFER_VIBRATION_MS,
    audioAttributes: { usage: Expo.AndroidAudioUsage.NOTIFICATION_RINGTONE },
  });
  await Expo.setNotificationChannelAsync('updates', {
    name: 'Order changes, support and earnings',
    importance: Expo.AndroidImportance.HIGH,
  });
}

function toDevice({ type, data }: Expo.DevicePushToken): Device {
  return { platform: type === 'ios' ? 'ios' : 'android', token: data };
}

function toTap({ notification: { request, date } }: Expo.NotificationResponse): NotificationTap {
  // The library puts FCM's data in `content`, but leaves an APNs payload's own keys in the trigger.
  const { payload } = (request.trigger ?? {}) as Partial<Expo.PushNotificationTrigger>;
  const url = request.content.data?.url ?? payload?.url;
  return { id: `${request.identifier} ${date}`, url: String(url) };
}

export const notifications: Notifications = {
  permission: async () => toPermission(await Expo.getPermissionsAsync()),
  async ask() {
    await createChannels();
    await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  async device() {
    await createChannels();
    return toDevice(await Expo.getDevicePushTokenAsync());
  },
  onDeviceChange(listener) {
    // Expo Go has no push on Android, and throws when asked to listen for it.
    if (isRunningInExpoGo()) return () => undefined;
    const subscription = Expo.addPushTokenListener((token) => listener(toDevice(token)));
    return () => subscription.remove();
  },
  onTap(listener) {
    function report(response: Expo.NotificationResponse | null): void {
      if (!response) return;
      Expo.clearLastNotificationResponse();
      listener(toTap(response));
    }
    const subscription = Expo.addNotificationResponseReceivedListener(report);
    report(Expo.getLastNotificationResponse());
    return () => subscription.remove();
  },
  async ring({ id, title, body, url }) {
    await Expo.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { url },
        sound: OFFER_SOUND,
        interruptionLevel: 'timeSensitive',
      },
      trigger: { channelId: OFFERS_CHANNEL },
    });
  },
  dismiss: Expo.dismissNotificationAsync,
  dismissAll: Expo.dismissAllNotificationsAsync,
};
