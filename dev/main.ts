import closeWithGrace from 'close-with-grace';

import { DEMO_AGENT, DEMO_PASSWORD, DEMO_RIDER } from './demo/logins';
import { startDemo } from './run/demo';
import { readOptions } from './run/options';

const options = readOptions();
const stops: (() => unknown)[] = [];

closeWithGrace({ delay: 8000, logger: false }, async ({ err }) => {
  if (err) console.error(err.message);
  await Promise.allSettled(stops.map(async (stop) => stop()));
});

const { workbenchUrl, forPhone } = await startDemo(options, (stop) => stops.push(stop));

console.log(`
Pannier is running. Open ${workbenchUrl}

  Rider   ${DEMO_RIDER.email}    password ${DEMO_PASSWORD}
  Agent   ${DEMO_AGENT.email}   password ${DEMO_PASSWORD}

Sign-in codes arrive in the inbox on that page. Ctrl-C stops everything.
${forPhone ? `On the phone, open ${forPhone.expoUrl} in Expo Go.\n` : ''}`);
