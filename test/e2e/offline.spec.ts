import { expect, expectAccessible, saveScreenshots, test } from './harness';

for (const withReload of [false, true]) {
  const title = withReload ? ', also after a reload while offline' : '';

  test(`acceptance 7: a step taken offline reaches the server with its own time${title}`, async ({
    page,
    phone,
    world,
  }) => {
    const rider = await world.rider();
    const order = await world.orderAt('picked_up', rider);
    const arrivals = () =>
      world.db.rows<{ at: string; receivedAt: string }>(
        `SELECT at, received_at FROM status_events WHERE order_id = $1 AND state = 'near_customer'`,
        [order.id],
      );
    const arrived = page.getByRole('button', { name: 'Arrived at customer' });
    const syncLine = page.getByRole('button', { name: 'Saved. 1 update waiting to send' });
    await phone.open({ rider, path: `/orders/${order.id}` });
    await expect(arrived).toBeVisible();

    await phone.cutConnection();
    const beforeTapMs = Date.now();
    await arrived.click();
    await expect(syncLine).toBeVisible();
    const afterTapMs = Date.now();
    if (withReload) await page.reload();
    await expect(page.getByRole('button', { name: 'Delivered' })).toBeVisible();
    await expect(syncLine).toBeVisible();
    expect(await arrivals()).toEqual([]);

    await phone.restoreConnection();
    await expect(syncLine).toBeHidden();
    await expect.poll(arrivals).toHaveLength(1);
    const [{ at, receivedAt }] = await arrivals();
    expect(Date.parse(at)).toBeGreaterThanOrEqual(beforeTapMs);
    expect(Date.parse(at)).toBeLessThanOrEqual(afterTapMs);
    expect(Date.parse(receivedAt)).toBeGreaterThan(afterTapMs);
  });
}

test('a photo taken offline delivers one order, and the rider is told that the other was cancelled', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider();
  const storeName = 'Coopérative des Maraîchers du Faubourg Saint-Antoine';
  const cancelled = await world.orderAt('accepted', rider, { store_name: storeName });
  const delivered = await world.orderAt('near_customer', rider);
  const click = (name: string) => page.getByRole('button', { name }).click();
  await phone.open({ rider, path: `/orders/${delivered.id}` });
  await click('Delivered');
  await phone.cutConnection();
  await click('Take photo');
  await click('Confirm delivery');
  await expect(page.getByRole('button', { name: '1 update waiting' })).toBeVisible();
  await saveScreenshots(page, 'offline-delivered');

  await click('Back to orders');
  await click(storeName);
  await click('Arrived at store');
  await click('Picked up');
  await click('Back');
  await saveScreenshots(page, 'offline-home');
  await click('Saved. 3 updates waiting to send');
  await expect(page.getByRole('heading', { name: 'Waiting to send' })).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'offline-list');

  await world.db.run(`UPDATE orders SET state = 'cancelled' WHERE id = $1`, [cancelled.id]);
  await phone.restoreConnection();
  await click('Done');
  await expect(page.getByText('Not recorded: Arrived at store, Picked up.')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'offline-refused');
  expect((await rider.get(`/orders/${delivered.id}`)).body.state).toBe('delivered');
});

test('a sign-out with no connection reaches the server after a restart', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider();
  const sessions = () => world.db.rows('SELECT 1 FROM sessions WHERE account_id = $1', [rider.id]);
  await phone.open({ rider, path: '/profile' });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await phone.cutConnection();
  await page.getByRole('button', { name: /Yes, sign out|Sign out anyway/ }).click();
  await expect(page).toHaveURL(/sign-in/);
  await page.reload();
  await expect(page.getByRole('textbox').first()).toBeVisible();
  expect(await sessions()).toHaveLength(1);

  await phone.restoreConnection();
  await expect.poll(sessions).toEqual([]);
  await expect.poll(() => phone.get('token')).toBeNull();
});
