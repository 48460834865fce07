import type { Page } from '@playwright/test';

import { expect, expectAccessible, PASSWORD, saveScreenshots, test } from './harness';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

test('a rider signs in and carries an order to the door', async ({ page, phone, world }) => {
  const rider = await world.rider({ online: false });
  await phone.open();
  await page.getByLabel('Phone number or e-mail').fill(rider.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
  await page.keyboard.type(await world.codeSentTo(rider.email));
  await expect(shown(page, 'Before your first ride')).toBeVisible();
  await button(page, 'Continue').click();
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(shown(page, 'No orders right now')).toBeVisible();

  const order = await world.order({
    rider_id: rider.id,
    store_name: 'Corner Grocer',
    pickup_code: 'K-204',
    drop_address: '12 Willow Lane, Northgate',
    drop_area: 'Northgate',
    notes: 'Ring twice',
  });
  await page.getByRole('button', { name: /Corner Grocer/ }).click();
  await expect(shown(page, 'Willow Lane')).toHaveText('Willow Lane, Northgate');
  await expect(shown(page, 'Ring twice')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Accept').click();
  await button(page, 'Arrived at store').click();
  await expect(page.getByText('K-204', { exact: true })).toHaveCSS('font-size', '48px');
  await expect(button(page, 'Show full address')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Picked up').click();
  await button(page, 'Show full address').click();
  await expect(shown(page, '12 Willow Lane')).toBeVisible();
  await expect(shown(page, 'Ring twice')).toBeVisible();
  await button(page, 'Arrived at customer').click();
  await button(page, 'Delivered').click();
  await page.getByLabel('Four-digit PIN').fill(order.deliveryPin);
  await page.getByLabel('Note (optional)').fill('Handed over at the gate');
  await expectAccessible(page);
  await button(page, 'Confirm delivery').click();

  await expect(shown(page, '+€6.50')).toBeVisible();
  await expect(shown(page, 'Added to your earnings')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to orders').click();
  await expect(shown(page, 'No orders right now')).toBeVisible();
  expect(
    await world.db.one(
      'SELECT note, amount FROM proofs_of_delivery JOIN (SELECT order_id, amount FROM transactions) pay USING (order_id) WHERE order_id = $1',
      [order.id],
    ),
  ).toEqual({ note: 'Handed over at the gate', amount: 650 });
});

test('acceptance 4: Delivered is not available until the earlier steps are done', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider();
  const order = await world.orderAt('accepted', rider);
  await phone.open({ rider, path: `/orders/${order.id}/proof` });

  for (const step of ['Arrived at store', 'Picked up', 'Arrived at customer']) {
    await expect(button(page, step)).toBeVisible();
    await expect(button(page, 'Delivered')).toBeHidden();
    await expect(button(page, 'Confirm delivery')).toBeHidden();
    await button(page, step).click();
  }
  await expect(button(page, 'Delivered')).toBeVisible();
});

test('acceptance 6: after three wrong PINs only a photo is left', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider();
  const order = await world.orderAt('near_customer', rider, { delivery_pin: '4821' });
  await phone.open({ rider, path: `/orders/${order.id}/proof` });

  await button(page, 'Confirm delivery').click();
  await expect(page.getByLabel('Four-digit PIN')).toBeFocused();

  for (const answer of ['2 tries left', '1 try left', 'Too many wrong PINs']) {
    await page.getByLabel('Four-digit PIN').fill('1111');
    await button(page, 'Confirm delivery').click();
    await expect(shown(page, answer)).toBeVisible();
  }
  await page.reload();
  await expect(shown(page, 'Too many wrong PINs')).toBeVisible();
  await expect(page.getByLabel('Four-digit PIN')).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Customer PIN' })).toBeHidden();

  await button(page, 'Take photo').click();
  await expect(button(page, 'Retake photo')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'proof-photo');
  await button(page, 'Confirm delivery').click();
  await expect(shown(page, 'Added to your earnings')).toBeVisible();
  const proof = await world.db.one('SELECT * FROM proofs_of_delivery WHERE order_id = $1', [
    order.id,
  ]);
  expect(proof).toMatchObject({ photoId: expect.any(String), pinEntered: null });
});

test('a double tap advances one step', async ({ page, phone, world }) => {
  const rider = await world.rider();
  const order = await world.order({ rider_id: rider.id });
  await page.clock.install();
  await phone.open({ rider, path: `/orders/${order.id}` });

  for (const [tapped, next] of [
    ['Accept', 'Arrived at store'],
    ['Arrived at store', 'Picked up'],
  ]) {
    await expect(button(page, tapped)).toBeEnabled();
    // With timers stopped, the last tap is a quick one however slow this machine is.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await button(page, tapped).dblclick();
    await button(page, next).click({ force: true });
    await page.clock.resume();
  }

  await expect(button(page, 'Picked up')).toBeEnabled();
  await expect
    .poll(async () => (await rider.get(`/orders/${order.id}`)).body.state)
    .toBe('at_store');
});

test('an offer that another rider takes says so', async ({ page, phone, world }) => {
  const [rider, rival] = [await world.rider(), await world.rider()];
  const order = await world.order();
  await phone.open({ rider, path: `/orders/${order.id}` });
  await expect(button(page, 'Accept')).toBeVisible();

  await rival.post(`/orders/${order.id}/accept`);

  await expect(shown(page, 'Another rider took this order.')).toBeVisible();
  await expect(button(page, 'Accept')).toBeHidden();
  await saveScreenshots(page, 'offer-taken');
});
