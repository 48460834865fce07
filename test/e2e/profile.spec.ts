import { expect, expectAccessible, saveScreenshots, test } from './harness';

test('acceptance 12: Delete my data makes a pending request and signs the rider out', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider();
  await phone.open({ rider, path: '/profile' });

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await expect(page.getByText('Erased in 7 days')).toBeVisible();
  await expect(page.getByText(/Kept for \d+ years/)).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'deletion');
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('Your account is closed')).toBeVisible();
  const request = await world.db.one('SELECT state FROM deletion_requests WHERE rider_id = $1', [
    rider.id,
  ]);
  expect(request).toEqual({ state: 'pending' });
  expect((await rider.get('/me')).status).toBe(401);
});

test('each setting is saved as it changes', async ({ page, phone, world }) => {
  const rider = await world.rider();
  await phone.open({ rider, path: '/profile' });

  await page.getByRole('radio', { name: 'Motorbike' }).click();
  await page.getByRole('button', { name: 'Add a contact' }).click();
  await page.getByLabel('Name').fill('Robin');
  await page.getByLabel('Phone number').fill('123');
  await page.getByRole('button', { name: 'Save contact' }).click();
  await expect(page.getByText('Check this phone number')).toBeVisible();
  await saveScreenshots(page, 'contact');
  await page.getByLabel('Phone number').fill('0033 6 12 34 56 78');
  await page.getByRole('button', { name: 'Save contact' }).click();
  await page.getByRole('radio', { name: 'My contact' }).click();
  await page.getByRole('switch', { name: 'Tips and payouts' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect
    .poll(async () => (await rider.get('/me')).body)
    .toMatchObject({
      vehicleType: 'motorbike',
      emergencyContactName: 'Robin',
      emergencyContactPhone: '+33612345678',
      emergencyDialsFirst: 'contact',
      notifyEarnings: false,
      notifyOffers: true,
    });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Profile' })).toHaveCSS(
    'color',
    'rgb(243, 249, 251)',
  );
  await expectAccessible(page);
});
