import { now, photoForm, samplePhoto } from '../server/harness';
import { act, askSupport, caseOf, textsOf } from '../server/support/helpers';
import { expect, expectAccessible, PASSWORD, saveScreenshots, START, test } from './harness';
import { openDesk } from './openDesk';

test.beforeEach(({ world }) => world.db.run('DELETE FROM support_tickets'));
test.afterAll(({ world }) => world.db.run('DELETE FROM support_tickets'));

test('an agent signs in with two factors and clears the inbox by keyboard', async ({
  world,
  openConsole,
}) => {
  const agent = await world.agent({ name: 'Noor de Wit' });
  const [first, second] = [
    await world.rider({ name: 'Amina Diallo' }),
    await world.rider({ name: 'Jean-Baptiste de la Rochefoucauld-Montmorency' }),
  ];
  const ticket = await askSupport(first, { category: 'delay', text: 'I have a flat tyre' });
  await act(await world.agent({ name: 'Luca Rossi' }), await askSupport(second), { kind: 'take' });
  const desk = await openConsole();
  const { keyboard } = desk;

  await desk.getByLabel('E-mail').fill(agent.email.toUpperCase());
  await desk.getByLabel('Password').fill(PASSWORD);
  await expectAccessible(desk);
  await saveScreenshots(desk, 'console-sign-in', [1280]);
  await keyboard.press('Enter');
  await desk.getByLabel('Six-digit code').fill(await world.codeSentTo(agent.email));
  await keyboard.press('Enter');
  await expect(desk.getByRole('link', { name: /Taken by Luca Rossi/ })).toBeVisible();
  await saveScreenshots(desk, 'console-inbox', [390, 1280]);

  await keyboard.press('j');
  await expect(desk.getByRole('log')).toContainText('I have a flat tyre');
  for (const [key, text] of [
    ['n', 'Second this week'],
    ['r', 'Take your time'],
  ]) {
    await keyboard.press(key);
    await keyboard.type(`${text}\n`);
    await expect(desk.getByRole('log')).toContainText(text);
    await expect(desk.getByRole('textbox')).toHaveValue('');
    await keyboard.press('Escape');
  }
  await keyboard.press('e');
  await expect(desk.getByRole('button', { name: 'Reopen' })).toBeVisible();
  expect(await textsOf(first, ticket)).toEqual(['I have a flat tyre', 'Take your time']);

  await keyboard.type('/TYRE');
  await expect(
    desk.getByRole('region', { name: 'Found in all queues' }).getByRole('link'),
  ).toHaveText([/Amina/]);
  await keyboard.press('Escape');
  await keyboard.press('?');
  await expect(desk.getByRole('dialog', { name: 'Keyboard shortcuts' })).toBeVisible();
  await saveScreenshots(desk, 'console-shortcuts', [1280]);

  await world.db.run('DELETE FROM sessions WHERE account_id = $1', [agent.id]);
  await expect(desk.getByText('You have been signed out')).toBeVisible();
});

test('an agent finishes one order by PIN and pays for a cancelled one', async ({ page, world }) => {
  const [agent, rider] = [
    await world.agent({ name: 'Noor de Wit' }),
    await world.rider({ name: 'Tomás Ferreira' }),
  ];
  const cancelled = await world.orderAt('near_customer', rider, { platform_ref: 'GR-20417' });
  await world.orderAt('picked_up', rider, {
    platform_ref: 'GR-20422',
    delivery_pin: '0417',
    customer_phone: '+33 6 39 98 55 10',
  });
  await rider.post('/pings', { pings: [{ ...START, at: now() }] });
  await world.db.run("UPDATE orders SET state = 'cancelled' WHERE id = $1", [cancelled.id]);
  await rider.post('/proof', photoForm({ orderId: cancelled.id, at: now() }, await samplePhoto()));
  const desk = await openDesk(page, world, agent);
  const dialog = desk.getByRole('dialog');

  await desk.getByRole('link', { name: /Cancelled after pick-up/ }).click();
  await expect(desk.getByAltText('What the rider photographed')).toHaveJSProperty(
    'naturalWidth',
    320,
  );

  await desk.getByRole('button', { name: 'Finish with PIN' }).click();
  await dialog.getByLabel("Customer's PIN").fill('0417');
  await desk.keyboard.press('Enter');
  await expect(dialog.getByText('Give a reason.')).toBeVisible();
  await dialog.getByLabel('Reason').fill('Phone died; customer rang us');
  await desk.keyboard.press('Enter');
  await expect(desk.getByText('Delivered, proof by PIN')).toBeVisible();

  await desk.getByRole('button', { name: 'Adjust pay' }).first().click();
  await dialog.getByLabel('Amount in EUR').fill('6,50');
  await dialog.getByLabel('Reason').fill('Delivered before the cancellation reached them');
  await expectAccessible(desk);
  await saveScreenshots(desk, 'console-adjust', [1280]);
  const loseTheAnswer = (route) => route.fetch().then(() => route.abort());
  await desk.route('**/actions', loseTheAnswer, { times: 1 });
  await dialog.getByRole('button', { name: 'Add €6.50' }).click();
  await expect(dialog.getByText(/could not be reached/)).toBeVisible();
  await dialog.getByRole('button', { name: 'Add €6.50' }).click();
  await expect(dialog).toBeHidden();

  await expect(desk.getByRole('log')).toContainText('adjusted pay by +€6.50 (GR-20417)');
  expect((await caseOf(agent, { id: desk.url().split('#')[1] })).balance).toBe(1300);
  await expectAccessible(desk);
  await saveScreenshots(desk, 'console-settled', [1000, 1280]);
});

test('the console warns of blocked sound and a dead feed, and still sounds an alert', async ({
  context,
  page,
  world,
}) => {
  await context.routeWebSocket('**/ws', (socket) => socket.close());
  // Automation counts as a gesture, so the block is put back; sounding oscillators are counted.
  await context.addInitScript(`
    window.oscillators = 0;
    window.AudioContext = class extends AudioContext {
      constructor() { super(); this.suspend(); }
    };
    window.OscillatorNode = class extends OscillatorNode {
      start() { super.start(); window.oscillators += 1; }
      stop() { super.stop(); window.oscillators -= 1; }
    };`);
  const desk = await openDesk(page, world, await world.agent());
  await expect(desk.getByText('The live feed is down.')).toBeVisible();
  await expect(desk.getByText('Your browser has blocked sound.')).toBeVisible();
  await saveScreenshots(desk, 'console-warnings', [390, 1280]);
  await desk.getByRole('button', { name: 'Turn sound on' }).click();
  await expect(desk.getByText('Your browser has blocked sound.')).toBeHidden();

  await (await world.rider()).post('/emergency', { at: now() });
  await expect.poll(() => desk.evaluate('oscillators')).toBeGreaterThan(0);
  await desk.keyboard.press('a');
  await expect.poll(() => desk.evaluate('oscillators')).toBe(0);
  await expect(desk.getByText('No GPS fix')).toBeVisible();
});
