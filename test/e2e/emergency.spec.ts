import { expect, expectAccessible, saveScreenshots, START, STORE, test } from './harness';
import { openDesk } from './openDesk';

const coordinatesOf = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
const emergencyButton = (page) => page.getByRole('button', { name: 'Emergency', exact: true });

const alertsOf = (world, rider) =>
  world.db.rows(
    `SELECT category, lat, lng, safe_at FROM support_tickets JOIN emergency_alerts ON ticket_id = id
      WHERE rider_id = $1`,
    [rider.id],
  );

test.afterEach(({ world }) => world.db.run('DELETE FROM support_tickets'));

test('acceptance 9: Emergency on Navigation opens the dialler and shows in the console', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider({ name: 'Amina Diallo' });
  await rider.call('PATCH', '/me', {
    emergencyContact: { name: 'Moussa', phone: '06 39 98 77 01' },
  });
  const order = await world.orderAt('picked_up', rider);
  const desk = await openDesk(page, world, await world.agent());
  await phone.open({ rider, path: `/orders/${order.id}/navigation` });
  await expect
    .poll(() => world.db.run('SELECT FROM rider_positions WHERE rider_id = $1', [rider.id]))
    .toBe(1);

  await emergencyButton(page).click();
  await expect.poll(phone.dialled).toEqual(['112']);
  await expect(page.getByText('Support has been alerted')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'emergency');

  await expect(desk).toHaveTitle(/^1 emergency!/);
  await desk.getByRole('region', { name: 'Emergencies' }).getByText('Amina Diallo').click();
  const beside = desk.getByRole('complementary');
  await expect(beside).toContainText(`Alert from${coordinatesOf(START)}`);
  await expect(beside.getByRole('img', { name: 'Emergency alert' })).toBeVisible();
  await expect(beside.getByRole('link', { name: '+33639987701' })).toBeVisible();
  await phone.moveTo(STORE);
  await rider.post('/pings', { pings: [{ ...STORE, at: new Date().toISOString() }] });
  await expect(beside).toContainText(`Live position${coordinatesOf(STORE)}`);
  await expectAccessible(desk);
  await saveScreenshots(desk, 'console-emergency', [390, 1440]);

  await desk.setViewportSize({ width: 390, height: 844 });
  await desk.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(beside.getByText('Alert from')).toBeInViewport();
  await expect(desk).toHaveTitle('Support · Pannier');
  await expect(page.getByText('An agent has seen your alert.')).toBeVisible();
  await page.getByRole('button', { name: "I'm safe" }).click();
  await expect(desk.getByRole('region', { name: 'Ticket' }).getByText('Says safe')).toBeVisible();
});

test('acceptance 9: offline, the dialler opens at once and the alert follows on reconnection', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider();
  await rider.call('PATCH', '/me', {
    emergencyContact: { name: 'Maximiliane Oberhausen-Wittgenstein', phone: '+33639987702' },
    emergencyDialsFirst: 'contact',
  });
  await phone.open({ rider });
  await expect(page.getByText('No orders right now')).toBeVisible();
  await phone.cutConnection();

  await emergencyButton(page).click();
  await expect.poll(phone.dialled).toEqual(['+33639987702']);
  await expect(page.getByText('Support has not been reached yet')).toBeVisible();
  await saveScreenshots(page, 'emergency-offline');
  await page.getByRole('button', { name: "I'm safe" }).click();
  await expect(page.getByText("We'll tell support that you're safe.")).toBeVisible();
  expect(await alertsOf(world, rider)).toEqual([]);

  await page.reload();
  await phone.restoreConnection();
  await expect
    .poll(() => alertsOf(world, rider))
    .toEqual([
      { category: 'emergency', lat: START.lat, lng: START.lng, safeAt: expect.any(String) },
    ]);
});

test('acceptance 9: with no GPS fix the alert goes without one, and the first fix follows', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider({ online: false });
  await phone.open({ rider, position: null });
  await emergencyButton(page).click();
  await expect(page.getByText('Support has been alerted')).toBeVisible();
  expect(await phone.dialled()).toEqual(['112']);
  expect(await alertsOf(world, rider)).toMatchObject([{ lat: null }]);

  await phone.moveTo(STORE);
  await expect.poll(() => alertsOf(world, rider)).toMatchObject([{ lat: STORE.lat }]);
});

test('acceptance 9: the alert overtakes 2,000 queued pings and a stalled photo', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider();
  const order = await world.orderAt('near_customer', rider);
  await page.route(/\/api\/(pings|proof)$/, () => undefined);
  await phone.open({ rider, path: `/orders/${order.id}/proof` });
  await page.evaluate(
    ({ riderId, ping }) => {
      for (let batch = 1; batch <= 10; batch += 1) {
        const [id, payload] = [crypto.randomUUID(), { pings: Array(200).fill(ping) }];
        const value = {
          id,
          position: -batch,
          kind: 'pings',
          lane: 'pings',
          label: null,
          queuedAtMs: 0,
          payload,
        };
        localStorage.setItem(
          `pannier/queue/${riderId}/${id}`,
          JSON.stringify({ format: 1, value }),
        );
      }
    },
    { riderId: rider.id, ping: { lat: START.lat, lng: START.lng, at: new Date().toISOString() } },
  );
  await expect(page.getByRole('radio', { name: 'Photo' })).toBeVisible();
  const pingsStalled = page.waitForRequest(
    (sent) => sent.url().endsWith('/pings') && sent.postDataJSON().pings.length === 200,
  );
  await page.reload();
  await pingsStalled;

  await page.getByRole('radio', { name: 'Photo' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  const photoStalled = page.waitForRequest('**/api/proof');
  await page.getByRole('button', { name: 'Confirm delivery' }).click();
  await photoStalled;

  await emergencyButton(page).click();
  await expect(page.getByText('Support has been alerted')).toBeVisible();
  expect(await alertsOf(world, rider)).toMatchObject([{ lat: START.lat }]);
  expect((await rider.get(`/orders/${order.id}`)).body.state).toBe('near_customer');
});
