import type { Fix, LocationAccess, LocationService, Permission } from '@/src/services';

import { createListeners } from './listeners';

export function createGps(nowMs: () => number) {
  const watchers = createListeners<Fix>();
  const task = createListeners<Fix[]>();
  const gps = {
    access: {
      foreground: 'granted',
      background: 'granted',
      precise: true,
      switchedOn: true,
    } as LocationAccess,
    /** What the rider answers to a prompt. */
    answer: 'granted' as Permission,
    lastKnown: null as Fix | null,
    backgroundPace: null as string | null,
    backgroundStarts: 0,
    isWatched: () => watchers.count() > 0,
    /** Reports a position to whatever the app has running. */
    async fix(details: Partial<Fix> = {}) {
      const place = { lat: 48.8566, lng: 2.3522, heading: 90, speed: 4, accuracy: 8 };
      const fix = (gps.lastKnown = { ...place, takenAtMs: nowMs(), ...details });
      await Promise.all([watchers.tell(fix), gps.backgroundPace && task.tell([fix])]);
    },
  };
  const ask = (which: 'foreground' | 'background') => async () => {
    if (['unasked', 'denied'].includes(gps.access[which])) gps.access[which] = gps.answer;
  };
  const service: LocationService = {
    access: async () => ({ ...gps.access }),
    askForeground: ask('foreground'),
    askBackground: ask('background'),
    lastKnown: async () => gps.lastKnown,
    watch: async (_pace, listener) => watchers.add(listener),
    async startBackground(pace) {
      gps.backgroundPace = pace;
      gps.backgroundStarts += 1;
    },
    stopBackground: async () => void (gps.backgroundPace = null),
    onBackgroundFixes: task.add,
  };
  return Object.assign(gps, { service });
}
