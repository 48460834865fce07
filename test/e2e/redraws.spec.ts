import { decodeLine, RouteLine } from '@pannier/domain';
import type { Page } from '@playwright/test';

import { expect, test } from './harness';

/** Notes the components that React runs, through the hook that its developer tools use. */
function watchRedraws() {
  const PERFORMED_WORK = 1;
  const redrawn = new Set<string>();
  function visit(fiber) {
    const before = fiber.alternate;
    if (!before) return;
    if (fiber.flags & PERFORMED_WORK) redrawn.add(fiber.type?.name);
    if (fiber.child === before.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  }
  Object.assign(window, {
    redrawn,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_renderer, root) => visit(root.current),
    },
  });
}

const redrawn = (page: Page) => page.evaluate<string[]>('[...redrawn]');

test('on Navigation, over Home and the order, a fix or a tick redraws only what shows it', async ({
  page,
  phone,
  world,
}) => {
  const rider = await world.rider();
  await world.orderAt('picked_up', rider, { store_name: 'Corner Grocer' });
  await page.addInitScript(watchRedraws);
  await page.route('**/MapCanvas-*', (request) => request.abort());
  await phone.open({ rider });
  await page.getByRole('button', { name: /Corner Grocer/ }).click();
  const reported = page.waitForResponse('**/orders/*/route');
  await page.getByRole('button', { name: 'Navigate' }).click();
  const line = new RouteLine(decodeLine((await reported).request().postDataJSON().polyline));
  await world.order({ rider_id: rider.id });

  let alongM = 0;
  // Tried again until the screens have settled from opening, and from the offer.
  await expect(async () => {
    await page.evaluate('redrawn.clear()');
    await phone.moveTo(line.at((alongM += 20)));
    await expect
      .poll(() => redrawn(page))
      .toEqual(expect.arrayContaining(['JourneyMap', 'TurnCard', 'OfferTimer']));
    const frames = /Screen$|^(Leg|TripPanel|OrderDetail|QueueCard|NextAction|EmergencyButton)$/;
    expect((await redrawn(page)).filter((name) => frames.test(name))).toEqual([]);
  }).toPass({ timeout: 30_000 });
});
