import {
  decodeLine,
  followRoute,
  formatPoint,
  type Point,
  type Route,
  RouteLine,
} from '@pannier/domain';
import type { Page } from '@playwright/test';
import CheapRuler from 'cheap-ruler';
import sharp from 'sharp';

import { townPoint } from '../../dev/town';
import { clearTraffic, closeRoad, jamRoad } from '../../dev/traffic';
import {
  expect,
  expectAccessible,
  type Phone,
  saveScreenshots,
  test,
  type TownWorld,
} from './harness';

// From the south of town over the river, where three bridges give a choice.
const FROM = townPoint([0, -9.5]);
const TO = townPoint([3.5, 6.1]);

const HEAVY_TRAFFIC_RED = 0xe0392b;

const nextTurn = (page: Page) => page.getByRole('heading').first();
const minutesLeft = async (page: Page) => parseInt(await page.getByTestId('time-left').innerText());

/** Opens Navigation for a car with an order on board, and records what the app asks and reports. */
async function navigate(page: Page, phone: Phone, world: TownWorld) {
  const rider = await world.rider({ vehicle: 'car' });
  const order = await world.orderAt('picked_up', rider, { drop_lat: TO.lat, drop_lng: TO.lng });
  await world.server.app.directions.ready();
  const offered = await rider.get(`/route?from=${formatPoint(FROM)}&to=${formatPoint(TO)}`);
  const routes: Route[] = offered.body.routes;

  const asked: URLSearchParams[] = [];
  const reported: string[] = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/api/route') asked.push(searchParams);
  });
  page.on('response', (response) => {
    const request = response.request();
    if (response.ok() && request.method() === 'PUT' && request.url().endsWith('/route'))
      reported.push(request.postDataJSON().polyline);
  });
  // Gliding costs a machine with no graphics card more than all the rest.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.open({ rider, path: `/orders/${order.id}/navigation`, position: FROM });
  return {
    rider,
    order,
    routes,
    asked,
    reported,
    line: new RouteLine(decodeLine(routes[0].polyline)),
  };
}

function riding(
  line: RouteLine,
  alongM: number,
  offM = 0,
): Point & { heading: number; speed: number } {
  const spot = line.at(alongM);
  const [lng, lat] = new CheapRuler(spot.lat, 'meters').destination(
    [spot.lng, spot.lat],
    offM,
    spot.bearing - 90,
  );
  return { lat, lng, heading: Math.round(spot.bearing), speed: 8 };
}

test('an alternative is chosen by its button or on the map, and the server is told', async ({
  page,
  phone,
  world,
}) => {
  const { rider, routes, reported } = await navigate(page, phone, world);
  await expect.poll(() => reported).toEqual([routes[0].polyline]);
  await expect(page.getByRole('link', { name: /OpenStreetMap/ })).toBeVisible();
  await saveScreenshots(page, 'navigation-start');
  await expectAccessible(page);

  await page
    .getByRole('button', { name: `via ${routes[1].via}` })
    .first()
    .click();
  await expect.poll(() => reported.at(-1)).toBe(routes[1].polyline);
  expect(await minutesLeft(page)).toBe(Math.ceil(routes[1].durationS / 60));

  const wayBack = await page
    .getByRole('button', { name: `via ${routes[0].via}` })
    .first()
    .getAttribute('aria-label');
  await page
    .getByRole('img', { name: wayBack.split(',')[0] })
    .last()
    .click();
  await expect.poll(() => reported.at(-1)).toBe(routes[0].polyline);

  await test.step('a full panel on a short screen covers neither Emergency nor the next step', async () => {
    await page.setViewportSize({ width: 320, height: 420 });
    await world.order({ rider_id: rider.id });
    await expect(page.getByRole('button', { name: /New offer/ })).toBeInViewport();
    await expect(page.getByRole('button', { name: 'Arrived at customer' })).toBeInViewport({
      ratio: 1,
    });
    for (const name of ['Emergency', 'Mute directions']) {
      await page.getByRole('button', { name }).click({ trial: true });
    }
  });
});

test('40 m off the route changes nothing, and 60 m off re-routes along the heading', async ({
  page,
  phone,
  world,
}) => {
  const { line, asked, reported } = await navigate(page, phone, world);
  await expect.poll(() => reported).toHaveLength(1);
  const askedWhileMoving = () => asked.filter((query) => query.has('heading'));
  const atStart = await page.getByTestId('distance-left').innerText();
  await expect(page.getByRole('img', { name: 'You' })).toBeVisible();

  await phone.moveTo(riding(line, 320, 40));
  await expect(page.getByTestId('distance-left')).not.toHaveText(atStart);
  // The rule waits 3 s, so only a longer wait shows that it did not fire.
  await page.waitForTimeout(4500);
  expect(reported).toHaveLength(1);

  const astray = riding(line, 330, 60);
  await phone.moveTo(astray);
  await expect.poll(() => reported).toHaveLength(2);
  expect(askedWhileMoving().at(-1)?.get('from')).toBe(formatPoint(astray));
  expect(askedWhileMoving().at(-1)?.get('heading')).toBe(String(astray.heading));
  await saveScreenshots(page, 'navigation-rerouted');
});

test('with no route there is a straight line, until guidance comes back by itself', async ({
  page,
  phone,
  world,
}) => {
  const error = { code: 'routing_unavailable', message: 'Routes are unavailable.' };
  await page.route('**/api/route?*', (request) =>
    request.fulfill({ status: 503, json: { error } }),
  );
  const { line } = await navigate(page, phone, world);
  await expect(page.getByText('Route unavailable')).toBeVisible();
  await expect(nextTurn(page)).toHaveText(/2\.\d km awayIn a straight line/);
  await expect(page.getByRole('button', { name: 'Arrived at customer' })).toBeEnabled();
  await saveScreenshots(page, 'navigation-unavailable');

  await page.unroute('**/api/route?*');
  await expect(page.getByText('Route unavailable')).toBeHidden();
  await expect.poll(() => phone.spoken()).not.toEqual([]);

  await test.step('and it carries on after a restart with no signal', async () => {
    await phone.cutConnection();
    await phone.moveTo(riding(line, line.lengthM - 500));
    await page.reload();
    await expect(page.getByTestId('distance-left')).toHaveText('500 m');
    await expect(page.getByText('No connection', { exact: true })).toBeVisible();
    await saveScreenshots(page, 'navigation-offline');
    await phone.moveTo(riding(line, line.lengthM));
    await expect(nextTurn(page)).toContainText('You have arrived');
    await expect(page.getByTestId('time-left')).toBeHidden();
  });
});

test.describe('traffic', () => {
  test.afterEach(({ world }) => clearTraffic(world.db));

  async function heavyTrafficPixels(page: Page) {
    const pixels = await sharp(await page.screenshot())
      .removeAlpha()
      .raw()
      .toBuffer();
    let count = 0;
    for (let at = 0; at < pixels.length; at += 3)
      count += Number(pixels.readUIntBE(at, 3) === HEAVY_TRAFFIC_RED);
    return count;
  }

  test('a jam changes the colour, the arrival time and the route; a closure gives a detour', async ({
    page,
    phone,
    world,
  }) => {
    const { line, reported } = await navigate(page, phone, world);
    const followed = () => new RouteLine(decodeLine(reported.at(-1)));
    await expect.poll(() => reported).toHaveLength(1);
    await expect(page.getByRole('img', { name: 'You' })).toBeVisible();
    expect(await heavyTrafficPixels(page)).toBe(0);
    const freeMinutes = await minutesLeft(page);

    await jamRoad(world.db, line.slice(600, 1100));
    await expect(page.getByText('Heavy traffic')).toBeVisible();
    await expect.poll(() => heavyTrafficPixels(page)).toBeGreaterThan(50);
    const jammedMinutes = await minutesLeft(page);
    expect(jammedMinutes).toBeGreaterThan(freeMinutes + 3);
    await saveScreenshots(page, 'navigation-jam');

    await page
      .getByRole('alert')
      .getByRole('button', { name: /min faster/ })
      .click();
    await expect.poll(() => reported).toHaveLength(2);
    expect(followRoute(followed(), line.at(900)).onRoute).toBe(false);
    expect(await minutesLeft(page)).toBeLessThan(jammedMinutes);
    await expect(page.getByText('Heavy traffic')).toBeHidden();

    await closeRoad(world.db, followed().slice(1300, 1700));
    await expect(page.getByText('A road ahead is closed')).toBeVisible();
    await saveScreenshots(page, 'navigation-closure');
    const promisedMinutes = await minutesLeft(page);
    await page.getByRole('button', { name: /Take the detour/ }).click();
    await expect(page.getByText('A road ahead is closed')).toBeHidden();
    expect(await minutesLeft(page)).toBe(promisedMinutes);
    await expect.poll(() => new Set(reported).size).toBe(3);
  });
});
