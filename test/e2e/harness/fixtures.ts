import { test as base, expect, type Page } from '@playwright/test';

import { serveApp } from './appOrigin';
import { type Phone, phoneOn } from './phone';
import { createTownWorld, START, type TownWorld } from './townWorld';

const DESKTOP = { width: 1280, height: 800 };

interface TestFixtures {
  phone: Phone;
  /** Opens an order's tracking page in a tab of its own. */
  openTracking(order: { trackingToken: string }): Promise<Page>;
  /** Opens the console in a tab of its own, at a desktop's size. */
  openConsole(): Promise<Page>;
  /** Uncaught errors of every tab. Any that is left fails the test. */
  pageErrors: Error[];
}

export const test = base.extend<TestFixtures, { world: TownWorld; appUrl: string }>({
  world: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const world = await createTownWorld();
      await use(world);
      await world.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  appUrl: [
    async ({ world }, use) => {
      const app = await serveApp(world.server.url);
      await use(app.url);
      await app.close();
    },
    { scope: 'worker' },
  ],

  phone: async ({ page, appUrl, world }, use) => {
    await use(phoneOn(page, appUrl, START));
    // A worker's tests share one zone, and the next rider must not see this one's offers.
    await world.db.run("UPDATE orders SET state = 'cancelled' WHERE state = 'offered'");
  },

  openTracking: async ({ context, world }, use) => {
    await use(async ({ trackingToken }) => {
      const tab = await context.newPage();
      await tab.goto(`${world.server.url}/t/${trackingToken}`);
      return tab;
    });
  },

  openConsole: async ({ context, world }, use) => {
    await use(async () => {
      const tab = await context.newPage();
      await tab.setViewportSize(DESKTOP);
      await tab.goto(`${world.server.url}/console`);
      return tab;
    });
  },

  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (failure) => errors.push(failure.error()));
      await use(errors);
      expect(errors.map((error) => error.stack || error.message)).toEqual([]);
    },
    { auto: true },
  ],
});
