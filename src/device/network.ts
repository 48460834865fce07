import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/src/services';

// NetInfo would otherwise probe a Google address. Our own requests show what is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  onChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
