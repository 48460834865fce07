import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');

export function runExpo(cwd: string, args: string[]) {
  execFileSync(process.execPath, [join(ROOT, 'node_modules/.bin/expo'), ...args], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      PANNIER_SERVER_URL: 'https://pannier.example.com',
    },
  });
}
