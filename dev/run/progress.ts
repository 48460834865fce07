import { setTimeout as sleep } from 'node:timers/promises';

const REMINDER_EVERY_MS = 15_000;
const POLL_EVERY_MS = 250;

/** Says that a step has begun, that it is still going, and how long it took. */
export async function step<T>(name: string, work: () => Promise<T>): Promise<T> {
  const startedAt = Date.now();
  const say = (mark: string): void =>
    console.log(`${mark} ${name} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
  console.log(`… ${name}`);
  const reminder = setInterval(() => say('…'), REMINDER_EVERY_MS);
  const result = await work().finally(() => clearInterval(reminder));
  say('✓');
  return result;
}

/** Waits until something answers at this address, and gives its reply's text. */
export async function firstReply(url: string): Promise<string> {
  for (;;) {
    const reply = await fetch(url).catch(() => sleep(POLL_EVERY_MS));
    if (reply) return reply.text();
  }
}
