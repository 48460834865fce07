import { basename, join } from 'node:path';

import { CACHE_DIR, ROOT } from '../paths';
import { type Addresses, ALL_INTERFACES, LOOPBACK } from './addresses';
import { startChild } from './child';

export interface ServerOptions {
  addresses: Addresses;
  databaseUrl: string;
  mapFile: string;
  gateways: { smtpUrl: string; url: string; secret: string };
}

/** The real server, set up as an operator would, and restarted when its source changes. */
export function startServer(options: ServerOptions): () => Promise<void> {
  const { addresses, gateways } = options;
  const watch = ['watch', '--clear-screen=false', '--include', 'server/{src,migrations}/**'];
  return startChild({
    name: 'server',
    args: [join(ROOT, 'node_modules/tsx/dist/cli.mjs'), ...watch, 'dev/server/main.ts'],
    cwd: ROOT,
    // What tsx says on hearing both Ctrl-C and our own signal.
    noise: /Force killing/,
    env: {
      DATA_DIR: join(CACHE_DIR, 'dev/maps', basename(options.mapFile)),
      ...process.env,
      HOST: addresses.forPhone ? ALL_INTERFACES : LOOPBACK,
      PORT: new URL(addresses.serverUrl).port,
      PUBLIC_URL: addresses.serverUrl,
      APP_SECRET: 'a secret that only the demo ever uses',
      DATABASE_URL: options.databaseUrl,
      MAP_FILE: options.mapFile,
      SMTP_URL: gateways.smtpUrl,
      MAIL_FROM: 'Pannier <no-reply@pannier.test>',
      ON_CALL_EMAIL: 'on-call@pannier.test',
      SMS_GATEWAY_URL: `${gateways.url}/sms`,
      PUSH_GATEWAY_URL: `${gateways.url}/push`,
      CALL_GATEWAY_URL: `${gateways.url}/call`,
      PAYOUT_GATEWAY_URL: `${gateways.url}/payout`,
      GATEWAY_SECRET: gateways.secret,
    },
  });
}
