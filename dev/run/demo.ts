import { randomBytes } from 'node:crypto';
import { join } from 'node:path';

import { openDatabase } from '../../server/src/database';
import { demoDatabaseName, prepareDatabase } from '../database/demoDatabase';
import { findPostgres } from '../database/postgres';
import { startDispatcher } from '../demo/dispatcher';
import { Fleet } from '../demo/fleet';
import { seedDemo } from '../demo/seed';
import { Inbox } from '../gateways/inbox';
import { startMailServer } from '../gateways/mailServer';
import { createPayoutProvider } from '../money';
import { CACHE_DIR, DEV_PAGES_DIR, WORKBENCH_DIR } from '../paths';
import { readPlaces, TOWN, writeTown } from '../town';
import { type Addresses, chooseAddresses, LOOPBACK } from './addresses';
import { bundleApp, startMetro } from './metro';
import type { Options } from './options';
import { watchPages } from './pages';
import { firstReply, step } from './progress';
import { startServer } from './server';
import { buildWorkbench, GATEWAYS_PATH } from './workbench';

// Long enough to see a payout on its way.
const PAYOUT_ANSWER_MS = 1500;

/** Starts everything, and hands `onStop` the way to stop each part as soon as it runs. */
export async function startDemo(
  options: Options,
  onStop: (stop: () => unknown) => void,
): Promise<Addresses> {
  const postgres = await findPostgres();
  const addresses = await chooseAddresses(options);
  const { mapFile: realMap, database = demoDatabaseName(realMap) } = options;
  const mapFile = realMap || (await writeTown(join(CACHE_DIR, 'dev')));
  const places = realMap
    ? await step('Finding stores on the map', () => readPlaces(mapFile))
    : TOWN;

  const databaseUrl = await step(`Preparing the database ${database}`, () =>
    prepareDatabase(postgres, database, options.reset),
  );
  const db = openDatabase(databaseUrl, 4);
  onStop(() => db.close());
  await seedDemo(db, places);

  const inbox = new Inbox();
  const mail = await startMailServer(inbox);
  onStop(mail.stop);
  const dispatcher = startDispatcher(db, places);
  onStop(dispatcher.stop);

  const { workbenchUrl, serverUrl, metroUrl } = addresses;
  const payouts = createPayoutProvider({ answerAfterMs: PAYOUT_ANSWER_MS });
  const secret = `whsec_${randomBytes(24).toString('base64')}`;
  const fleet = new Fleet({ db, serverUrl, places });
  onStop(() => fleet.setRiding(false));
  const bench = { db, serverUrl, places, inbox, dispatcher, fleet, payouts };
  const workbench = await buildWorkbench(bench, { metroUrl, secret });
  await workbench.listen({ host: LOOPBACK, port: Number(new URL(workbenchUrl).port) });
  onStop(() => workbench.close());

  const gateways = { smtpUrl: mail.url, url: workbenchUrl + GATEWAYS_PATH, secret };
  onStop(startMetro(addresses));
  await step('Building the web pages', async () => {
    onStop(await watchPages('web', DEV_PAGES_DIR));
    onStop(await watchPages('dev/workbench/page', WORKBENCH_DIR));
  });
  onStop(startServer({ addresses, databaseUrl, mapFile, gateways }));
  await step('Starting the server', () => firstReply(`${serverUrl}/health/ready`));
  fleet.setRiding(true);
  await step('Bundling the app, which is slow only the first time', () => bundleApp(metroUrl));
  return addresses;
}
