import { askSupport } from '../server/support/helpers';
import { expect, expectAccessible, saveScreenshots, STORE, test } from './harness';
import { openDesk } from './openDesk';

test.afterEach(({ world }) => world.db.run('DELETE FROM support_tickets'));

test('a rider and an agent talk live, and a drop loses and doubles nothing', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider({ name: 'Zoë Lefèvre' });
  await world.orderAt('delivered', rider);
  const desk = await openDesk(page, world, await world.agent({ name: 'Noor de Wit' }));
  const reply = async (text) => {
    await desk.getByLabel('Reply to Zoë Lefèvre').fill(text);
    await desk.keyboard.press('Enter');
    await expect(desk.getByLabel('Reply to Zoë Lefèvre')).toHaveValue('');
  };
  await phone.open({ rider, path: '/support' });
  // A tab behind another draws once a second, and each click waits for two frames.
  await page.bringToFront();
  await expect(page.getByText('No tickets yet')).toBeVisible();
  await saveScreenshots(page, 'tickets-empty');

  await page.getByRole('button', { name: 'New ticket' }).click();
  await page.getByRole('button', { name: 'Send to support' }).click();
  await expect(page.getByText('Choose what this is about.')).toBeVisible();
  await page.getByRole('radio', { name: 'Payment' }).click();
  await page.getByRole('button', { name: 'Not about an order' }).click();
  await page.getByRole('radio', { name: STORE.name }).click();
  await page
    .getByLabel('What happened?')
    .fill('The customer said that they tipped, but I see no tip.');
  await expectAccessible(page);
  await saveScreenshots(page, 'new-ticket');
  await page.getByRole('button', { name: 'Send to support' }).click();

  await desk.getByRole('link', { name: /Zoë Lefèvre/ }).click();
  await reply('Tips can take an hour.');
  await expect(page.getByText('Noor, support')).toBeVisible();
  await expect(desk.getByRole('log')).toContainText('Read');

  await phone.cutConnection();
  await page.getByLabel('Message').fill('It has been two hours');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByLabel('Message').fill('Half a thought');
  await reply('Shall I chase it?');
  await page.reload();
  await expect(page.getByText('Not sent')).toBeVisible();
  await expect(page.getByLabel('Message')).toHaveValue('Half a thought');
  await expectAccessible(page);
  await saveScreenshots(page, 'thread');

  await phone.restoreConnection();
  await expect(page.getByText('Shall I chase it?')).toBeVisible();
  await expect(page.getByText(/^Sent · /)).toHaveCount(2);
  await expect(desk.getByRole('log').getByText('It has been two hours')).toHaveCount(1);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: /Support/ }).click();
  await reply('It is on its way.');
  await expect(page.getByText('1 unread')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'tickets');
});

test('a rider reports missing items, waits out a customer and fails the order', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider();
  const items = [
    { name: 'Sourdough loaf', qty: 1 },
    { name: 'Organic semi-skimmed milk from Normandy, 1 litre', qty: 2, perishable: true },
  ];
  const order = await world.orderAt('at_store', rider, { items, pickup_code: 'B-17' });
  const previews = async () =>
    (await rider.get('/tickets')).body.tickets.map((each) => each.preview).join();
  await phone.open({ rider, path: `/orders/${order.id}` });

  await page.getByRole('checkbox', { name: /Sourdough/ }).click();
  await saveScreenshots(page, 'checklist');
  await page.getByRole('button', { name: 'Report missing items' }).click();
  await saveScreenshots(page, 'missing');
  await page.getByRole('button', { name: 'Report 1 missing item' }).click();
  await expect.poll(previews).toContain('Missing: 2 × Organic');

  for (const state of ['picked_up', 'near_customer']) {
    await rider.post(`/orders/${order.id}/state`, { state, at: new Date().toISOString() });
  }
  await expect(page.getByRole('button', { name: 'Delivered' })).toBeVisible();
  await page.getByRole('button', { name: 'Report issue' }).click();
  await saveScreenshots(page, 'issues');
  await page.getByRole('button', { name: 'Customer unreachable' }).click();
  await expectAccessible(page);
  await saveScreenshots(page, 'unreachable');
  await page.getByRole('button', { name: 'Start 7-minute wait' }).click();
  await expect(page.getByRole('timer').filter({ hasText: /^(7:00|6:\d\d)$/ })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Mark as not delivered' })).toBeHidden();
  await saveScreenshots(page, 'waiting');
  await page.getByRole('button', { name: 'Report issue' }).click();
  await page.getByRole('button', { name: "Can't continue" }).click();
  await page.getByRole('radio', { name: "I'm unwell" }).click();
  await page.getByRole('button', { name: 'End this order' }).click();
  await expect(page.getByText("Reason: I'm unwell")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Keep the order' }).click();

  await world.db.run(
    'UPDATE support_tickets SET wait_ends_at = now() WHERE wait_ends_at IS NOT NULL',
  );
  await page.getByRole('button', { name: 'Mark as not delivered' }).click();
  await saveScreenshots(page, 'fail');
  await page.getByRole('button', { name: 'Yes, end the order' }).click();
  await expect(page.getByText('Marked as not delivered')).toBeVisible();
  await expect.poll(previews).toContain('Customer unreachable after a 7-minute wait');
});

test('markup in a message, name, note or feedback shows as text', async ({
  page,
  phone,
  world,
  openTracking,
}) => {
  const marked = (word) => `<img/src=x/onerror=alert(1)><blink>${word}</blink>`;
  const rider = await world.rider({ name: marked('name') });
  const order = await world.orderAt('delivered', rider, {
    store_name: marked('store'),
    customer_first_name: marked('customer'),
    notes: marked('notes'),
  });
  await world.stranger.post(`/tracking/${order.trackingToken}/rating`, {
    stars: 2,
    feedback: marked('feedback'),
  });
  const ticket = await askSupport(rider, { text: marked('message'), orderId: order.id });
  const active = await world.orderAt('picked_up', rider, { notes: marked('notes') });

  async function expectAsText(tab, ...words) {
    for (const word of words) await expect(tab.locator('body')).toContainText(marked(word));
    await expect(tab.locator('blink, img[src^="x"]')).toHaveCount(0);
  }
  const desk = await openDesk(page, world, await world.agent(), ticket.id);
  await expectAsText(desk, 'name', 'store', 'customer', 'notes', 'feedback', 'message');
  await expectAsText(await openTracking(order), 'store');
  await phone.open({ rider, path: `/support/${ticket.id}` });
  await expectAsText(page, 'store', 'message');
  await page.goto(new URL(`/orders/${active.id}`, page.url()).href);
  await expectAsText(page, 'notes');
  await page.goto(new URL('/history', page.url()).href);
  await page.getByText(marked('store')).click();
  await expectAsText(page, 'feedback');
});
