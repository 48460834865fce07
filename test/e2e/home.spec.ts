import { expect, expectAccessible, inMinutes, saveScreenshots, test } from './harness';

test('acceptance 2: an urgent order due in 20 minutes ranks above one due in 10', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider();
  await phone.open({ rider });
  await expect(page.getByText('No orders right now')).toBeVisible();
  await saveScreenshots(page, 'home-empty');

  await world.order({ rider_id: rider.id, store_name: 'Sooner Store', due_at: inMinutes(10) });
  await world.order({
    rider_id: rider.id,
    store_name: 'Rush Store',
    due_at: inMinutes(20),
    urgent: true,
  });

  await expect(page.getByRole('button', { name: /Store/ })).toHaveText([
    /Rush Store.*€6\.50.*km.*Urgent.*Due \d\d:\d\d.*20 min left/,
    /Sooner Store.*10 min left/,
  ]);
  const { orders } = (await rider.get('/orders')).body;
  expect(orders.map((order) => order.priorityScore)).toEqual([5, 10]);
  await expectAccessible(page);
});

test('acceptance 3: an offer left for 61 seconds disappears and goes back to the dispatcher', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider();
  const { id } = await world.order({ rider_id: rider.id, store_name: 'Fleeting Foods' });
  await phone.open({ rider });
  const card = page.getByRole('button', { name: /Fleeting Foods/ });
  await expect(card).toContainText(/0:\d\d to accept/);

  await world.db.run(
    `UPDATE orders SET offer_expires_at = offer_expires_at - interval '61 seconds' WHERE id = $1`,
    [id],
  );

  await expect(card).toBeHidden();
  await expect
    .poll(() => world.db.one('SELECT state, rider_id FROM orders WHERE id = $1', [id]))
    .toEqual({ state: 'offered', riderId: null });
});

test('acceptance 11: without location the rider stays offline and is sent to the settings', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider({ online: false });
  await phone.open({ rider, permissions: { location: 'blocked' } });
  const online = page.getByRole('switch', { name: 'Online' });
  const banner = page.getByRole('alert').filter({ hasText: 'Location is not allowed' });

  await online.click();
  await banner.getByRole('button', { name: 'Open settings' }).click();

  await expect.poll(() => phone.effects('settings')).toHaveLength(1);
  await expect(online).not.toBeChecked();
  expect((await rider.get('/me')).body.status).toBe('offline');
  await expectAccessible(page);
  await saveScreenshots(page, 'home-denied');

  await phone.setPermissions({ location: 'granted' });
  await online.click();
  await expect(online).toBeChecked();
  await expect(banner).toBeHidden();
});
