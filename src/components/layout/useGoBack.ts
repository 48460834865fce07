import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Goes Home when there is no screen behind this one, as after opening a notification. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
