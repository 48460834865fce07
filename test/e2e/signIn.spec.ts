import type { Page } from '@playwright/test';

import { addRider } from '../../server/src/admin/riders';
import { expect, expectAccessible, PASSWORD, saveScreenshots, test } from './harness';

async function enterPassword(page: Page, identifier: string, password = PASSWORD) {
  await page.getByRole('textbox', { name: 'Phone number or e-mail' }).fill(identifier);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('acceptance 1: a password and the right code open Home', async ({ page, phone, world }) => {
  const rider = await world.rider({ online: false });
  await phone.open({ firstRun: true });

  await enterPassword(page, rider.phone, 'not the password');
  await expect(page.getByText('These details do not match an account')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'sign-in');

  await enterPassword(page, rider.phone);
  await expect(page.getByText(/Resend code in \d:\d\d/)).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'code');

  const code = await world.codeSentTo(rider.phone);
  await page.keyboard.insertText(`Your code is ${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText('even when the app is closed or not in use')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'permissions');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Go online to receive orders')).toBeVisible();
});

test('acceptance 1: five wrong codes show a 15-minute lock', async ({ page, phone, world }) => {
  const rider = await world.rider({ online: false });
  await phone.open();
  await enterPassword(page, rider.email);
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  const wrongCode = (await world.codeSentTo(rider.email)) === '000000' ? '111111' : '000000';

  for (const answer of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'locked for 15 min',
  ]) {
    await page.getByLabel('Six-digit code').fill(wrongCode);
    await expect(page.getByText(answer)).toBeVisible();
  }
  await expect(page.getByText(/Try again in 14:\d\d/)).toBeVisible();
  await saveScreenshots(page, 'locked');

  await page.getByRole('button', { name: 'Back to sign-in' }).click();
  await enterPassword(page, rider.email);
  await expect(page.getByText('Sign-in is locked for 15 min')).toBeVisible();
});

test("a new rider sets a password with the operator's code", async ({ page, phone, world }) => {
  const identifier = '+33639989999';
  const profile = {
    name: 'Noa New',
    phone: identifier,
    vehicle: 'bike',
    zone: world.zone.id,
  } as const;
  const { passwordCode } = await addRider(world.db, profile);
  await phone.open();

  await page.getByLabel('Phone number or e-mail').fill(identifier);
  await page.getByRole('button', { name: 'New rider or forgot password?' }).click();
  await page.getByLabel('Password code').fill(passwordCode);
  await page.getByLabel('New password').fill('short');
  await page.getByRole('button', { name: 'Set password' }).click();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'set-password');

  await page.getByLabel('New password').fill('a long new password');
  await page.getByRole('button', { name: 'Set password' }).click();
  await expect(page.getByText('Check your texts')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await world.codeSentTo(identifier));
  await expect(page.getByRole('heading', { name: 'Permissions' })).toBeVisible();

  const login = await world.stranger.post('/auth/login', {
    identifier,
    password: 'a long new password',
  });
  expect(login.status).toBe(200);
});
