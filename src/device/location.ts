import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { palettes } from '@/src/design-system';
import type { Fix, LocationService, TrackingPace } from '@/src/services';

import { toPermission } from './permission';

const TASK = 'pannier-position';

// Only Android heeds these. They divide the ping intervals, so a late fix delays a ping by little.
const WATCH_INTERVAL_MS: Record<TrackingPace, number> = { active: 1000, idle: 5000 };
const BACKGROUND_INTERVAL_MS: Record<TrackingPace, number> = { active: 2500, idle: 15_000 };

const NOTICE_TITLES: Record<TrackingPace, string> = {
  active: 'On a delivery',
  idle: 'You are online',
};

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const { latitude: lat, longitude: lng, heading, speed, accuracy } = coords;
  // iOS reports what it does not know as a negative number.
  const known = (value: number | null): number | null =>
    value !== null && value >= 0 ? value : null;
  return {
    lat,
    lng,
    heading: known(heading),
    speed: known(speed),
    accuracy: known(accuracy),
    takenAtMs: Math.round(timestamp),
  };
}

function optionsFor(pace: TrackingPace, timeInterval: number): Location.LocationOptions {
  // `Balanced` states about 100 m, and the server ignores a fix worse than 50 m.
  const accuracy = pace === 'active' ? Location.Accuracy.Highest : Location.Accuracy.High;
  return { accuracy, timeInterval, distanceInterval: 0, mayShowUserSettingsDialog: false };
}

let handleFixes: ((fixes: Fix[]) => Promise<void>) | undefined;

// At module scope, because the system runs it with no screen mounted.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  await handleFixes?.(data?.locations?.map(toFix) ?? []);
});

export const location: LocationService = {
  async access() {
    const [foreground, background, switchedOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      // Rejects in Expo Go, whose manifest lacks the permission.
      Location.getBackgroundPermissionsAsync().then(toPermission, () => 'blocked' as const),
      Location.hasServicesEnabledAsync(),
    ]);
    const precise =
      foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced';
    return { foreground: toPermission(foreground), background, precise, switchedOn };
  },
  askForeground: async () => void (await Location.requestForegroundPermissionsAsync()),
  askBackground: async () => void (await Location.requestBackgroundPermissionsAsync()),

  async lastKnown() {
    const position = await Location.getLastKnownPositionAsync();
    return position && toFix(position);
  },
  async watch(pace, listener) {
    const subscription = await Location.watchPositionAsync(
      optionsFor(pace, WATCH_INTERVAL_MS[pace]),
      (position) => listener(toFix(position)),
    );
    return () => subscription.remove();
  },

  // Starting a task that already runs restarts it with the new options.
  startBackground: (pace) =>
    Location.startLocationUpdatesAsync(TASK, {
      ...optionsFor(pace, BACKGROUND_INTERVAL_MS[pace]),
      activityType: Location.ActivityType.OtherNavigation,
      // By default iOS pauses while the rider waits at a store, and does not resume.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: NOTICE_TITLES[pace],
        notificationBody: 'Pannier shares your location until you go offline.',
        notificationColor: palettes.light.accent,
      },
    }),
  async stopBackground() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },
  onBackgroundFixes(handler) {
    handleFixes = handler;
    return () => (handleFixes = undefined);
  },
};
