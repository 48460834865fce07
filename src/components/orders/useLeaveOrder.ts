import { useRouter } from 'expo-router';

/** Closes every screen of the order, however deep the rider went. */
export function useLeaveOrder(): () => void {
  const router = useRouter();
  return () => router.dismissTo('/');
}
