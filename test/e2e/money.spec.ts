import { addPastDeliveries } from '../../dev/money';
import { addFarZone } from '../server/earnings/zones';
import { expect, expectAccessible, inMinutes, test } from './harness';

async function riderWith(world, deliveries) {
  const rider = await world.rider({ online: false, zone: await addFarZone(world.db) });
  await addPastDeliveries(world.db, rider.id, deliveries);
  return rider;
}

test('acceptance 8: a payout of 5,000 shows a fee of 75, and its failure restores the balance', async ({
  page,
  phone,
  world,
}) => {
  const rider = await riderWith(world, [{ basePay: 5000 }]);
  world.payouts.modeFor.set(rider.id, 'processing');
  await phone.open({ rider, path: '/earnings' });
  const balance = page.getByTestId('available-balance');
  await expect(balance).toHaveText('€50.00');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Instant payout' }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Amount').fill('50');
  await expect(sheet).toContainText(/Fee\s*€0\.75\s*You receive\s*€49\.25/);
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Pay out' }).click();
  await expect(sheet.getByRole('heading', { name: 'Sending €49.25' })).toBeVisible();
  await expect(balance).toHaveText('€0.00');

  world.payouts.modeFor.set(rider.id, 'fail');
  await world.hurryJobs('payout.settle');
  await expect(sheet).toContainText('Your bank declined the transfer.');
  await expect(sheet).toContainText('€50.00 is back in your balance');
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(balance).toHaveText('€50.00');
  await expect(page.getByText('3 payouts left today')).toBeVisible();
});

test('acceptance 10: History averages 4 and 5 stars to 4.5, and shows the feedback', async ({
  page,
  phone,
  world,
}) => {
  const rider = await riderWith(world, [
    { stars: 4, feedback: 'The bread was squashed.', minutesLate: 3, deliveredAt: inMinutes(-30) },
    { stars: 5, feedback: 'Quick and kind.\nCarried it all upstairs.', tip: 200 },
  ]);
  await phone.open({ rider });
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByLabel('Average rating')).toContainText('4.5');
  await expect(page.getByLabel('On time: 50%')).toBeVisible();
  await expect(page.getByRole('button', { name: /day .*: 2 deliveries, €15.00$/ })).toBeVisible();
  await expect(page.getByText('The bread was squashed.')).toBeInViewport();
  await expectAccessible(page);

  await page.getByText('Quick and kind.').click();
  await expect(page.getByRole('dialog')).toContainText('Carried it all upstairs.');
  await expect(page.getByRole('dialog')).toContainText(/Tip\s*\+€2\.00\s*Your pay\s*€8\.50/);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Ask support' }).click();
  await expect(page.getByRole('radio', { name: /^Pay/ })).toBeChecked();
});

test('Earnings shows a new tip at once, and loads earlier days as they are reached', async ({
  page,
  phone,
  world,
}) => {
  const daily = Array.from({ length: 60 }, (_, daysAgo) => ({
    deliveredAt: inMinutes(-daysAgo * 24 * 60),
    storeName: `Store ${daysAgo}`,
  }));
  const rider = await riderWith(world, daily);
  await phone.open({ rider, path: '/earnings' });
  await expect(page.getByTestId('available-balance')).toHaveText('€390.00');

  await world.db.run("INSERT INTO transactions (rider_id, type, amount) VALUES ($1, 'tip', 235)", [
    rider.id,
  ]);
  await expect(page.getByText('+€2.35')).toBeInViewport();
  await expect(page.getByTestId('available-balance')).toHaveText('€392.35');

  await page.getByText('+€2.35').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Store 59')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});
