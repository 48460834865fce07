import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export async function expectAccessible(page: Page) {
  // Polled, since text that is still fading in has too little contrast.
  await expect
    .poll(async () => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
      );
    })
    .toEqual([]);
}

/** With SCREENSHOT_DIR set, saves the page there in light and dark at each width. */
export async function saveScreenshots(page: Page, name: string, widths = [320, 390]) {
  const folder = process.env.SCREENSHOT_DIR;
  const viewport = page.viewportSize();
  if (!folder || !viewport) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const width of widths) {
      await page.setViewportSize({ ...viewport, width });
      // Lists and maps lay themselves out again over several frames.
      await page.waitForTimeout(400);
      await page.screenshot({ path: join(folder, `${name}-${colorScheme}-${width}.png`) });
    }
  }
  await page.setViewportSize(viewport);
}
