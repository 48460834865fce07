import type { Fix, LocationService, Stop } from '@/src/services';

import { handset } from '../../handset';
import { prompt } from './prompt';
import { clock } from './system';

const FIX_EVERY_MS = 1000;
const PRECISE_M = 5;
const APPROXIMATE_M = 2000;

function currentFix(): Fix | null {
  const position = handset.get('position');
  const { location, gps, precise } = handset.get('permissions');
  if (!position || location !== 'granted' || !gps) return null;
  const accuracy = precise ? (position.accuracy ?? PRECISE_M) : APPROXIMATE_M;
  const { lat, lng, heading = null, speed = 0 } = position;
  return { lat, lng, heading, speed, accuracy, takenAtMs: clock.nowMs() };
}

/** A fix at once, whenever the handset moves, and every second. */
function streamFixes(listener: (fix: Fix) => void): Stop {
  const report = (): void => {
    const fix = currentFix();
    if (fix) listener(fix);
  };
  const timer = setInterval(report, FIX_EVERY_MS);
  const stopWatching = handset.watch('position', report);
  report();
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

const backgroundHandlers = new Set<(fixes: Fix[]) => Promise<void>>();
let stopBackgroundFixes: Stop | undefined;

export const location: LocationService = {
  async access() {
    const { location: foreground, background, precise, gps } = handset.get('permissions');
    return { foreground, background, precise, switchedOn: gps };
  },
  askForeground: async () => void prompt('location'),
  askBackground: async () => void prompt('background'),
  lastKnown: async () => currentFix(),
  watch: async (_pace, listener) =>
    streamFixes((fix) => {
      if (!handset.get('locked')) listener(fix);
    }),
  async startBackground() {
    stopBackgroundFixes ??= streamFixes((fix) => {
      if (handset.get('permissions').background !== 'granted') return;
      for (const handler of backgroundHandlers) void handler([fix]);
    });
  },
  async stopBackground() {
    stopBackgroundFixes?.();
    stopBackgroundFixes = undefined;
  },
  onBackgroundFixes(handler) {
    backgroundHandlers.add(handler);
    return () => void backgroundHandlers.delete(handler);
  },
};
