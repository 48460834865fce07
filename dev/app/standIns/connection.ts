import { AxiosError, getAdapter } from 'axios';

import type { Network, ServerLink } from '@/src/services';

import { handset } from '../../handset';

class CuttableSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    const closeIfCut = (): void => {
      if (!handset.get('connected')) this.close();
    };
    this.addEventListener('close', handset.watch('connected', closeIfCut));
    closeIfCut();
  }
}

/** Real requests and a real socket, which fail while the handset has no connection. */
export function cuttableLink(url: string): ServerLink {
  const send = getAdapter('xhr');
  return {
    url,
    WebSocket: CuttableSocket,
    async http(request) {
      const reply = handset.get('connected') && (await send(request));
      if (reply && handset.get('connected')) return reply;
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    },
  };
}

/** Connected only when both the browser and the handset are. */
export function cuttableNetwork(real: Network): Network {
  return {
    onChange(listener) {
      let online = true;
      const report = (): void => listener(online && handset.get('connected'));
      const stops = [
        handset.watch('connected', report),
        real.onChange((connected) => {
          online = connected;
          report();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
