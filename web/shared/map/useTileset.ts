import type { BaseMap, Tileset } from '@pannier/domain';
import { useEffect, useState } from 'react';

const ASK_AGAIN_MS = 3000;

/** The server's tiles. It keeps asking while they are being cut or the server is out of reach. */
export function useTileset(serverUrl: string): Tileset | null {
  const [tileset, setTileset] = useState<Tileset | null>(null);

  useEffect(() => {
    const abort = new AbortController();
    let timer: ReturnType<typeof setTimeout>;
    async function ask(): Promise<void> {
      const baseMap = await fetch(`${serverUrl}/tiles/base-map`, { signal: abort.signal })
        .then((reply) => (reply.ok ? (reply.json() as Promise<BaseMap>) : null))
        .catch(() => null);
      if (abort.signal.aborted) return;
      if (baseMap?.tileset) setTileset(baseMap.tileset);
      else if (baseMap?.cutting ?? true) timer = setTimeout(ask, ASK_AGAIN_MS);
    }
    void ask();
    return () => {
      abort.abort();
      clearTimeout(timer);
    };
  }, [serverUrl]);

  return tileset;
}
