import type { Page } from '@playwright/test';

/** Opens the console with this agent already signed in. */
export async function openDesk(page: Page, world, agent, ticketId = '') {
  const desk = await page.context().newPage();
  await desk.setViewportSize({ width: 1280, height: 800 });
  const signedIn = { token: agent.token, accountId: agent.id, displayName: agent.name };
  await desk.goto(`${world.server.url}/health/ready`);
  await desk.evaluate(
    (session) => localStorage.setItem('pannier.console.v1.session', session),
    JSON.stringify({ agent: signedIn }),
  );
  await desk.goto(`${world.server.url}/console#${ticketId}`);
  return desk;
}
