import { randomUUID } from 'expo-crypto';
import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { speak, stop } from 'expo-speech';
import { Vibration } from 'react-native';

import type { HapticCue, Haptics, KeepAwake, Speech } from '@/src/services';
import { ignoreFailure } from '@/src/store/failure';

export const OFFER_VIBRATION_MS = [0, 600, 250, 600, 250, 600];

const CUES: Record<HapticCue, () => Promise<void>> = {
  tap: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  // A haptic tick cannot be felt on a handlebar.
  offer: async () => Vibration.vibrate(OFFER_VIBRATION_MS),
};

export const haptics: Haptics = { play: (cue) => void CUES[cue]().catch(ignoreFailure) };

export const speech: Speech = {
  say(sentence) {
    // With an audio session of its own, iOS lowers the rider's music instead of stopping it.
    stop()
      .then(() => speak(sentence, { language: 'en', useApplicationAudioSession: false }))
      .catch(ignoreFailure);
  },
  stop: () => void stop().catch(ignoreFailure),
};

export const keepAwake: KeepAwake = {
  hold() {
    const tag = randomUUID();
    const held = activateKeepAwakeAsync(tag).catch(ignoreFailure);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignoreFailure);
  },
};
