import { AppState } from 'react-native';

import type { Lifecycle } from '@/src/services';

// iOS is `inactive` under a permission prompt or the notification shade, while still in view.
const isOnScreen = (): boolean => ['active', 'inactive'].includes(AppState.currentState);

export const lifecycle: Lifecycle = {
  isOnScreen,
  onChange(listener) {
    const subscription = AppState.addEventListener('change', () => listener(isOnScreen()));
    return () => subscription.remove();
  },
};
