import { distanceM } from '@pannier/domain';

import { RELAY_NUMBER } from '../stand-ins/gateways';
import { DOOR, expect, expectAccessible, saveScreenshots, STORE, test } from './harness';

const WITH_PHONE = { customer_phone: '06 12 34 56 78' };

/** The point on the way from the store that is this far from the door. */
function beforeDoor(metres: number) {
  const share = metres / distanceM(STORE, DOOR);
  return {
    lat: DOOR.lat + (STORE.lat - DOOR.lat) * share,
    lng: DOOR.lng + (STORE.lng - DOOR.lng) * share,
  };
}

const RIDES = { 'riding there': [1100, 700, 480, 520, 200], 'in a single jump': [300] };

for (const [manner, distances] of Object.entries(RIDES)) {
  test(`acceptance 5: the customer gets en_route, then one approaching, ${manner}`, async ({
    page,
    phone,
    world,
  }) => {
    const rider = await world.rider();
    const order = await world.orderAt('at_store', rider);
    const pushed = () => world.pushesTo(order.customerId).map(({ kind }) => kind);
    await page.clock.install();
    await phone.open({ rider, path: `/orders/${order.id}`, position: STORE });

    await page.getByRole('button', { name: 'Picked up' }).click();
    await expect.poll(pushed).toEqual(['en_route']);

    for (const point of distances.map(beforeDoor)) {
      await phone.moveTo(point);
      await page.clock.fastForward(10_000);
      await expect
        .poll(async () => (await world.stranger.get(`/tracking/${order.trackingToken}`)).body)
        .toMatchObject({ state: 'picked_up', position: { lat: expect.closeTo(point.lat, 4) } });
    }
    await expect.poll(pushed).toEqual(['en_route', 'approaching']);

    // Notices keep their sequence, so once the last has gone no second one can follow.
    const at = new Date().toISOString();
    await rider.post(`/orders/${order.id}/state`, { state: 'near_customer', at });
    await rider.post('/proof', { orderId: order.id, pin: order.deliveryPin, at });
    await expect.poll(pushed).toEqual(['en_route', 'approaching', 'delivered']);
  });
}

test('Call customer dials the relay, and offers support when it is down', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider();
  const order = await world.orderAt('picked_up', rider, WITH_PHONE);
  await phone.open({ rider, path: `/orders/${order.id}` });
  await page.getByRole('button', { name: 'Call customer' }).click();
  await expect.poll(phone.dialled).toEqual([RELAY_NUMBER]);

  world.gateways.call.down = true;
  try {
    await page.getByRole('button', { name: 'Call customer' }).click();
    await expect(page.getByText('The call service is not answering')).toBeVisible();
  } finally {
    world.gateways.call.down = false;
  }
  await expectAccessible(page);
  await saveScreenshots(page, 'call-failed');
  await page.getByRole('button', { name: 'Ask support' }).click();
  await expect(page).toHaveURL(new RegExp(`/support/new.*${order.id}`));
  expect(await phone.dialled()).toHaveLength(1);
});
