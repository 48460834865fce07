import { expect, test } from './harness';

test('the tracking page draws its map from this server alone, within the content policy', async ({
  page,
  world,
}) => {
  const order = await world.orderAt('picked_up', await world.rider());
  const origins = new Set<string>();
  const complaints: string[] = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  const tile = page.waitForResponse(
    (reply) => /\/tiles\/\w+\/\d/.test(reply.url()) && reply.status() === 200,
  );

  await page.goto(`${world.server.url}/t/${order.trackingToken}`);
  await tile;
  await expect(page.getByRole('link', { name: /OpenStreetMap/ })).toBeVisible();
  expect([...origins]).toEqual([world.server.url]);
  expect(complaints).toEqual([]);

  await test.step('and works without WebGL', async () => {
    await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
    await page.reload();
    await expect(page.getByText('The map can’t be shown here')).toBeVisible();
    await expect(page.getByRole('heading').first()).toBeVisible();
  });
});
