import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

import { DEMO_PASSWORD, DEMO_RIDER } from '../../dev/demo/logins';
import { runDev } from '../dev/devCommand';
import { createScratchDatabase } from '../server/harness';
import { expect, expectAccessible, saveScreenshots, test as base } from './harness';

const test = base.extend<{ workbenchUrl: string }>({
  workbenchUrl: [
    async ({ page }, use) => {
      const database = await createScratchDatabase({ migrated: false });
      // The port asked for is busy. It lies below those that the system hands out by itself.
      const port = randomInt(20_000, 30_000);
      const squatter = createServer()
        .on('error', () => undefined)
        .listen(port, '127.0.0.1');
      const dev = runDev(['--database', database.name, '--port', String(port)]);
      try {
        await use(await dev.address());
      } finally {
        await page.close();
        dev.pressCtrlC();
        await expect.poll(dev.anythingRunning, 'Ctrl-C leaves nothing running').toBe(false);
        squatter.close();
        await database.drop();
      }
    },
    // Metro may have no cache yet.
    { timeout: 300_000 },
  ],
});

test.use({ viewport: { width: 1440, height: 860 } });

test('npm run dev carries a first delivery through its workbench', async ({
  page,
  workbenchUrl,
}) => {
  test.slow();
  const app = page.frameLocator('iframe');
  const tap = (name: string | RegExp) => app.getByRole('button', { name, exact: true }).click();
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const copy = async (digits: number) =>
    (
      await page
        .getByRole('button', { name: RegExp(`Copy \\d{${digits}}$`) })
        .first()
        .innerText()
    ).trim();
  const inbox = page.getByRole('region', { name: 'Inbox' });

  await page.goto(workbenchUrl);
  await app.getByLabel('Phone number or e-mail').fill(DEMO_RIDER.email);
  await app.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
  await expectAccessible(page);
  await tap('Continue');
  await app.getByLabel('Six-digit code').fill(await copy(6));
  await expect(app.getByText('even when the app is closed')).toBeVisible();
  await tap('Continue');

  await app.getByRole('switch', { name: 'Online' }).click();
  await tap(/to accept/);
  for (const step of ['Accept', 'Arrived at store', 'Picked up']) await tap(step);
  await expect(inbox.getByText('en_route')).toBeVisible();

  await press('Ride');
  await press('Jump near the stop');
  await expect(inbox.getByText('approaching')).toBeVisible();
  await press('Ride along the route');
  await tap('Navigate');
  await expect(app.getByText('You have arrived')).toBeVisible();
  await saveScreenshots(page, 'workbench', [1440]);

  for (const step of ['Arrived at customer', 'Delivered']) await tap(step);
  await app.getByLabel('Four-digit PIN').fill(await copy(4));
  await tap('Confirm delivery');
  await expect(page.getByRole('row', { name: /delivered/ })).toContainText(DEMO_RIDER.name);
});
