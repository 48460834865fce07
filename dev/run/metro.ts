import { join } from 'node:path';

import { EXPO_CLI, QUIET_EXPO, ROOT } from '../paths';
import type { Addresses } from './addresses';
import { startChild } from './child';
import { firstReply } from './progress';

const NOISE =
  /Starting (project|Metro)|Networking has been|Skipping|Waiting on|Logs for your|Logs will appear|Running application|React DevTools|rootTag|Development-level|Performance optimizations|\(1 module\)/;

export function startMetro({ metroUrl, forPhone }: Addresses): () => Promise<void> {
  const { port } = new URL(metroUrl);
  return startChild({
    name: 'app',
    args: [EXPO_CLI, 'start', '--port', port, '--host', forPhone ? 'lan' : 'localhost'],
    cwd: join(ROOT, 'dev/app'),
    env: {
      ...process.env,
      ...QUIET_EXPO,
      // Expo watches no files when this is set.
      CI: undefined,
      // A lazy bundle's address cannot name a file above the entry's folder.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_DEV_SERVER_URL: forPhone?.serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: forPhone?.host,
    },
    noise: NOISE,
  });
}

/** Has Metro build the browser's bundle now, so that the first visit does not wait for it. */
export async function bundleApp(metroUrl: string): Promise<void> {
  const page = await firstReply(metroUrl);
  const [, script = ''] = /<script src="([^"]+)"/.exec(page) ?? [];
  await firstReply(metroUrl + script);
}
