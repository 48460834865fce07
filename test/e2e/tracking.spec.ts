import { distanceM } from '@pannier/domain';

import { startCustomerWait } from '../../server/src/tracking';
import { now, photoForm, samplePhoto } from '../server/harness';
import { doorAt, northOf, ping } from '../server/tracking/helpers';
import {
  backdate,
  DOOR,
  expect,
  expectAccessible,
  inMinutes,
  saveScreenshots,
  START,
  STORE,
  test,
} from './harness';

const heading = (page) => page.getByRole('heading', { level: 1 });
const step = (rider, order, state, note?) =>
  rider.post(`/orders/${order.id}/state`, { state, note, at: now() });
const linkOf = (world, order) => `${world.server.url}/t/${order.trackingToken}`;
const withoutWebGl = (page) =>
  page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));

const LOOKS = [
  { width: 1280, colorScheme: 'dark' },
  { width: 320, colorScheme: 'light' },
];

async function expectFinished(page, name: string) {
  await saveScreenshots(page, `tracking-${name}`, [320, 390, 1280]);
  for (const { width, colorScheme } of LOOKS) {
    await page.setViewportSize({ width, height: 844 });
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
  }
}

test('the page follows an order live, from the offer to its rating and erasure', async ({
  page,
  world,
}) => {
  const trouble = [];
  page.on('console', (message) => message.type() === 'error' && trouble.push(message.text()));
  page.on('request', (sent) => sent.url().includes(world.server.url) || trouble.push(sent.url()));
  const news = page.getByRole('status', { name: 'Latest news' });
  const marker = page.getByRole('img', { name: 'Sam, your rider' });
  const rider = await world.rider();
  const order = await world.order({ rider_id: rider.id, platform_ref: `BR-${Date.now() % 1e6}` });

  const response = await page.goto(linkOf(world, order));
  expect(response.headers()).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
  });
  await expect(heading(page)).toHaveText('Finding you a rider');
  await expect(page.getByText(order.deliveryPin, { exact: true })).toBeInViewport();
  await saveScreenshots(page, 'tracking-offered');

  await rider.post(`/orders/${order.id}/accept`);
  await step(rider, order, 'at_store');
  await ping(rider, STORE);
  await expect(page.getByText(/^\d+–\d+ min$/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your door' })).toBeVisible();
  await expect(marker).toBeHidden();

  await step(rider, order, 'picked_up');
  await expect(news).toHaveText(`Sam is on the way with your order from ${STORE.name}.`);
  await ping(rider, STORE);
  await expect(marker).toBeVisible();
  await expectFinished(page, 'on-the-way');

  await ping(rider, northOf(DOOR, 300));
  await expect(news).toContainText('Sam is close by');
  await expect(page).toHaveTitle('Sam is close by · Pannier');
  await step(rider, order, 'near_customer');
  await rider.post('/proof', photoForm({ orderId: order.id, at: now() }, await samplePhoto()));
  await expect(news).toContainText('Sam has delivered');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByAltText('Your order, where')).toHaveJSProperty('naturalWidth', 320);
  await expect(marker).toBeHidden();
  expect(trouble).toEqual([]);
  await saveScreenshots(page, 'tracking-delivered');

  await page.getByRole('radio', { name: '4 stars' }).check();
  await page.getByLabel('Feedback for Sam').fill('<b>Quick</b> and kind');
  await page.route('**/rating', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Send rating' }).click();
  await expect(page.getByRole('alert')).toContainText('Your rating was not sent');
  await expectFinished(page, 'rating');
  await page.getByRole('button', { name: 'Send rating' }).click();
  await expect(page.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
  await page.reload();
  await expect(page.getByText('<b>Quick</b> and kind')).toBeVisible();

  await page.getByRole('button', { name: 'Delete my details' }).click();
  await page.getByRole('button', { name: 'Keep my details' }).click();
  await page.getByRole('button', { name: 'Delete my details' }).click();
  await expectFinished(page, 'deleting');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(heading(page)).toHaveText('Your details were deleted');
  await page.reload();
  await expect(heading(page)).toHaveText('This link has expired');
});

test('the page asks for the road once, and again when the rider takes another', async ({
  page,
  world,
}) => {
  await world.server.app.directions.ready();
  const rider = await world.rider();
  const order = await world.orderAt('picked_up', rider);
  await ping(rider, STORE);
  const roads = [];
  page.on('response', async (reply) => {
    if (reply.url().endsWith('/road')) roads.push((await reply.json()).points);
  });
  await page.goto(linkOf(world, order));
  await expect.poll(() => roads.length).toBe(1);

  await ping(rider, roads[0][roads[0].length >> 1]);
  await expect(page.getByText('1.6 km away')).toBeHidden();
  expect(roads).toHaveLength(1);

  const astray = northOf(STORE, -400);
  await ping(rider, astray);
  await expect.poll(() => roads.length).toBe(2);
  expect(distanceM(roads[1][0], astray)).toBeLessThan(60);
  await saveScreenshots(page, 'tracking-new-road');
});

test('the road to the second door shows only once the rider has left the first', async ({
  page,
  world,
}) => {
  await world.server.app.directions.ready();
  await withoutWebGl(page);
  const rider = await world.rider();
  const first = await world.orderAt('near_customer', rider, doorAt(START));
  const second = await world.orderAt('picked_up', rider);
  const road = async () =>
    (await world.stranger.get(`/tracking/${second.trackingToken}/road`)).body.points;
  await ping(rider, START);
  await page.goto(linkOf(world, second));
  await expect(page.getByText('Sam has another stop first')).toBeVisible();
  await saveScreenshots(page, 'tracking-second');
  expect(await road()).toEqual([]);

  await rider.post('/proof', { orderId: first.id, pin: first.deliveryPin, at: now() });
  expect(await road()).toEqual([]);

  await ping(rider, STORE);
  await expect(page.getByText('By bike · 1.6 km away')).toBeVisible();
  await expect(page.getByText('another stop first')).toBeHidden();
  await expect.poll(road).not.toEqual([]);
  const points = await road();
  expect(distanceM(points[0], STORE)).toBeLessThan(60);
  expect(distanceM(points.at(-1), DOOR)).toBeLessThan(60);
});

for (const encoding of ['br', 'gzip'] as const) {
  test(`status, ETA and PIN show after at most 100 kB of ${encoding}, before the map loads`, async ({
    page,
    world,
  }) => {
    const rider = await world.rider();
    const order = await world.orderAt('picked_up', rider);
    await ping(rider, STORE);
    const downloads = [];
    page.on('response', (response) => downloads.push(response.request().sizes()));
    await page.setExtraHTTPHeaders({ 'accept-encoding': encoding });
    // These start only once the page shows.
    await page.route(/MapCanvas|road$/, () => undefined);
    await page.routeWebSocket('**/ws', () => undefined);

    const response = await page.goto(linkOf(world, order), { waitUntil: 'commit' });
    expect(response.headers()['content-encoding']).toBe(encoding);
    await expect(heading(page)).toHaveText('Sam is on the way');
    await expect(page.getByText(/^Arriving around \d\d:\d\d$/)).toBeInViewport();
    await expect(page.getByText(order.deliveryPin, { exact: true })).toBeInViewport();
    const bytes = (await Promise.all(downloads)).reduce(
      (sum, size) => sum + size.responseHeadersSize + size.responseBodySize,
      0,
    );
    console.log(`The tracking page shows after ${bytes} bytes of ${encoding}, headers included.`);
    expect(bytes).toBeGreaterThan(10_000);
    expect(bytes).toBeLessThanOrEqual(100_000);
  });
}

test('with no socket and no WebGL, the page polls and catches up when it wakes', async ({
  page,
  world,
}) => {
  const rider = await world.rider();
  const order = await world.orderAt('at_store', rider);
  await withoutWebGl(page);
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await page.clock.install({ time: '2001-01-01' });
  await page.goto(`${linkOf(world, order)}).`);
  await expect(page.getByText('The map can’t be shown here')).toBeVisible();

  await step(rider, order, 'picked_up');
  await ping(rider, northOf(DOOR, 1200), { at: inMinutes(-2) });
  await page.clock.fastForward(10_000);
  await expect(page.getByText('By bike · 1.2 km away')).toBeVisible();
  await expect(page.getByText('Sam was last seen 2 min ago')).toBeVisible();
  await expectFinished(page, 'stale');

  await page.route('**/tracking/*', (route) => route.abort());
  await expect(async () => {
    await page.clock.fastForward(10_000);
    await expect(page.getByText('No connection')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await expect(page.getByText(order.deliveryPin, { exact: true })).toBeVisible();
  await saveScreenshots(page, 'tracking-offline');

  // With its timers stopped, only waking can make the page ask.
  await page.clock.pauseAt('2001-01-02');
  await step(rider, order, 'near_customer');
  await page.unrouteAll();
  await expect(async () => {
    await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
    await page.clock.runFor(400);
    await expect(heading(page)).toHaveText('Sam has arrived', { timeout: 100 });
  }).toPass();
});

test('the page asks little while positions come, and asks again when they stop', async ({
  page,
  world,
}) => {
  const rider = await world.rider();
  const order = await world.orderAt('picked_up', rider);
  const asked = { polls: 0, pings: 0 };
  page.on('response', (reply) => {
    if (reply.url().endsWith(`/tracking/${order.trackingToken}`)) asked.polls += 1;
  });
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => (asked.pings += Number(payload.includes('"ping"')))),
  );
  await expect.poll(() => world.db.run("SELECT FROM jobs WHERE kind LIKE 'notice.%'")).toBe(0);
  await withoutWebGl(page);
  await page.clock.install();
  await page.goto(linkOf(world, order));
  await expect.poll(() => asked.polls).toBeGreaterThanOrEqual(2);

  const pollsAtFirst = asked.polls;
  for (let km = 9; km > 1; km -= 1) {
    await ping(rider, northOf(DOOR, km * 1000 + 500));
    await expect(page.getByText(`${km}.5 km away`)).toBeVisible();
    await page.clock.fastForward(9000);
  }
  expect(asked.polls).toBe(pollsAtFirst);
  expect(asked.pings).toBeGreaterThan(0);
  expect(asked.pings).toBeLessThan(6);

  await page.clock.fastForward(60_000);
  await expect.poll(() => asked.polls).toBeGreaterThan(pollsAtFirst);
});

test('the page is honest about a late, waiting, failed or cancelled order', async ({
  page,
  world,
}) => {
  await withoutWebGl(page);
  const rider = await world.rider({ name: 'Maximiliana-Alexandrina Roux', vehicle: 'motorbike' });
  const order = await world.orderAt('picked_up', rider, {
    due_at: inMinutes(-5),
    store_name: 'La Grande Épicerie Biologique des Quatre Saisons du Vieux Port',
  });
  await ping(rider, STORE);
  await page.goto(linkOf(world, order));
  await expect(page.getByText('Running late')).toBeVisible();
  await expectFinished(page, 'late');

  await step(rider, order, 'near_customer');
  await startCustomerWait(world.db, order.id, inMinutes(7));
  await expect(heading(page)).toContainText('is waiting for you');
  await expect(page.getByText(/^6:\d\d left$/)).toBeVisible();
  await saveScreenshots(page, 'tracking-waiting');

  await step(rider, order, 'failed', 'Nobody came');
  await expect(heading(page)).toHaveText('We could not deliver this order');
  await expect(page.getByRole('radiogroup')).toBeHidden();
  await expectFinished(page, 'failed');

  const cancelled = await world.order();
  await page.goto(linkOf(world, cancelled));
  await world.db.run("UPDATE orders SET state = 'cancelled' WHERE id = $1", [cancelled.id]);
  await expect(heading(page)).toHaveText('This order was cancelled');
  await expect(page.getByText('Your PIN')).toBeHidden();
  await saveScreenshots(page, 'tracking-cancelled');
});

test('a page that did not load, an expired link and a wrong one each say so', async ({
  page,
  world,
}) => {
  const order = await world.orderAt('delivered', await world.rider());
  await backdate(world.db, 'orders', 'ended_at = $2 WHERE id = $1', [
    order.id,
    inMinutes(-49 * 60),
  ]);
  await page.route('**/tracking/*', (route) => route.fulfill({ status: 404, body: 'A proxy' }));
  await page.goto(linkOf(world, order));
  await saveScreenshots(page, 'tracking-loading', [390]);
  await expect(heading(page)).toHaveText('Your order did not load');
  await saveScreenshots(page, 'tracking-unloaded');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(heading(page)).toHaveText('This link has expired');
  await expectFinished(page, 'expired');

  await page.goto(linkOf(world, order).slice(0, -1));
  await expect(heading(page)).toHaveText('This link does not work');
});
