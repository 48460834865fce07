import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Camera } from '@/src/services';

export const camera: Camera = {
  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
    return assets?.[0] ?? 'cancelled';
  },
  async recoverPhoto() {
    const result = await getPendingResultAsync();
    return (result && 'assets' in result && result.assets?.[0]) || null;
  },
};
