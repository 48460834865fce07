import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { speak, stop } from 'expo-speech';
import { Platform, Vibration } from 'react-native';

import type { HapticCue, Haptics, KeepAwake, Speech } from '@/src/services';
import { ignoreFailure } from '@/src/store/failure';

// Three buzzes. Android takes pauses and lengths in turn, and iOS the time from buzz to buzz.
export const OFFER_VIBRATION_MS =
  Platform.OS === 'ios' ? [0, 850, 850] : [0, 600, 250, 600, 250, 600];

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

const AWAKE_TAG = 'pannier';
let awakeHolds = 0;

// Android cannot release a hold once the app is swiped away, and then ignores new ones.
// So whatever may be left is released first.
function changeHolds(by: number): void {
  awakeHolds += by;
  deactivateKeepAwake(AWAKE_TAG)
    .then(() => (awakeHolds > 0 ? activateKeepAwakeAsync(AWAKE_TAG) : undefined))
    .catch(ignoreFailure);
}

export const keepAwake: KeepAwake = {
  hold() {
    changeHolds(1);
    return () => changeHolds(-1);
  },
};
