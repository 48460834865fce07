import { distanceM } from '@pannier/domain';
import { expect } from '@playwright/test';

import { createPayoutProvider } from '../../../dev/money';
import { TOWN, writeTown } from '../../../dev/town';
import { createWorld } from '../../server/harness';
import { MAP_DIR, PAGES_DIR } from './builds';

// The server's child processes inherit this, and so run from their TypeScript source.
process.execArgv.push('--import', 'tsx');

export const STORE = TOWN.stores[0];

function addressAbout(metres: number) {
  const miss = (address) => Math.abs(distanceM(STORE, address) - metres);
  return TOWN.addresses.reduce((best, each) => (miss(each) < miss(best) ? each : best));
}

/** Where a phone is when it opens. */
export const START = addressAbout(400);
export const DOOR = addressAbout(1600);

const IN_TOWN = {
  store_name: STORE.name,
  store_address: STORE.address,
  store_lat: STORE.lat,
  store_lng: STORE.lng,
  drop_address: DOOR.address,
  drop_area: DOOR.area,
  drop_lat: DOOR.lat,
  drop_lng: DOOR.lng,
};

/** The server tests' world, on the generated town. Its orders go from STORE to DOOR. */
export async function createTownWorld() {
  const payouts = createPayoutProvider();
  const world = await createWorld({
    zone: TOWN.zone,
    gateways: { payout: payouts },
    pagesDir: PAGES_DIR,
    environment: { MAP_FILE: await writeTown(MAP_DIR), DATA_DIR: MAP_DIR },
  });
  await world.server.app.directions.ready();
  const { sms, mail, push } = world.gateways;
  const messagesTo = (address: string) =>
    [...sms.sent, ...mail.sent].filter(({ to }) => to === address);
  const codesRead = new Map<string, number>();

  return {
    ...world,
    payouts,
    order: (columns = {}) => world.order({ ...IN_TOWN, ...columns }),
    orderAt: ((state, carrier, columns = {}) =>
      world.orderAt(state, carrier, { ...IN_TOWN, ...columns })) as typeof world.orderAt,
    /** Waits for a new sign-in code sent to this phone number or e-mail address. */
    async codeSentTo(address: string) {
      await expect
        .poll(() => messagesTo(address).length)
        .toBeGreaterThan(codesRead.get(address) ?? 0);
      codesRead.set(address, messagesTo(address).length);
      return /\d{6}/.exec(messagesTo(address).at(-1).text)[0];
    },
    /** Takes a rider's id or an order's `customerId`. */
    pushesTo: (id: string) => push.sent.filter(({ recipient }) => recipient === id),
  };
}

export type TownWorld = Awaited<ReturnType<typeof createTownWorld>>;
