import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Camera } from '@/src/services';

export const camera: Camera = {
  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
    return launchCameraAsync({ mediaTypes: 'images' }).then(
      ({ assets }) => assets?.[0] ?? 'cancelled',
      // Before Android 10 this also asks for storage, which the rider can refuse.
      (error) =>
        error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? 'denied' : Promise.reject(error),
    );
  },
  async recoverPhoto() {
    const result = await getPendingResultAsync();
    return (result && 'assets' in result && result.assets?.[0]) || null;
  },
};
