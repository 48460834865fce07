import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { createLedgerWorld } from '../earnings/ledgerWorld';
import { now, photoForm, samplePhoto } from '../harness';
import { askSupport } from '../support/helpers';

/** The columns of every table here. The order, ticket, photo and payout belong to `rider`. */
export const CALLERS = ['stranger', 'link', 'otherRider', 'rider', 'agent'] as const;

export const CUSTOMER_PHONE = '+33639985510';

function writePages() {
  const folder = mkdtempSync(join(tmpdir(), 'pannier-pages-'));
  for (const file of ['tracking/index.html', 'console/index.html', 'static/page.js']) {
    mkdirSync(dirname(join(folder, file)));
    writeFileSync(join(folder, file), 'page');
  }
  return folder;
}

export async function createStage() {
  const pagesDir = writePages();
  // Without it the server has no /metrics to check.
  const environment = { METRICS_TOKEN: 'a token for the scraper' };
  const world = await createLedgerWorld({ pagesDir, environment });
  const photo = await samplePhoto();

  async function hire() {
    const rider = await world.riderWith(5000, 'pay', { name: 'Rosalind Private' });
    const ticket = await askSupport(rider);
    return { rider, ticket, otherRider: await world.riderWith(5000), agent: await world.agent() };
  }
  const regulars = await hire();

  /** `ownPeople` is for a call that leaves them changed, such as signed out. */
  async function scene({ state = 'delivered', ownPeople = false }: any = {}) {
    await world.db.run(`UPDATE orders SET state = 'cancelled' WHERE ended_at IS NULL`);
    const { rider, ticket, otherRider, agent } = ownPeople ? await hire() : regulars;
    const columns = { rider_id: rider.id, customer_phone: CUSTOMER_PHONE };
    const order =
      state === 'offered'
        ? await world.order(columns)
        : await world.orderAt(state === 'delivered' ? 'near_customer' : state, rider, columns);
    if (state === 'delivered') {
      await rider.post('/proof', photoForm({ orderId: order.id, at: now() }, photo));
    }
    const tokens = {
      stranger: undefined,
      link: order.trackingToken,
      otherRider: otherRider.token,
      rider: rider.token,
      agent: agent.token,
    };
    return { world, rider, agent, order, tokens, ticket };
  }

  async function close() {
    await world.close();
    rmSync(pagesDir, { recursive: true });
  }
  return { world, scene, close };
}
