import { SECOND_MS } from '@pannier/domain';
import { useIsFocused } from 'expo-router';

import { useAppSelector, useConnection } from '@/src/store';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

interface Freshness {
  /** True while the rider is not looking at this screen. */
  skip: boolean;
  pollingInterval: number;
  refetchOnMountOrArgChange: true;
}

/** Query options that fetch only for a screen in view, and poll while the socket is down. */
export function useFreshness(): Freshness {
  const focused = useIsFocused();
  const onScreen = useAppSelector((state) => state.phone.onScreen);
  const { live } = useConnection();
  return {
    skip: !focused || !onScreen,
    pollingInterval: live ? 0 : POLL_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  };
}
