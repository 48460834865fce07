import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import { connectionConfig } from '../database';
import type { Logger } from '../logging';

const PROBE_EVERY_MS = 1000;
const PROBE_TIMEOUT_MS = 4000;
const RECONNECT_AFTER_MS = 500;

export interface ListenOptions {
  url: string;
  channels: string[];
  log: Logger;
  onNotice: (channel: string, payload: string) => void;
  /** Notices may have been missed since the last connection. */
  onReconnect: () => void;
}

/** Holds one LISTEN connection open, whatever happens to it, until the result is called. */
export async function listen(options: ListenOptions): Promise<() => Promise<void>> {
  let stopped = false;
  let lost = new AbortController();

  async function connect(): Promise<pg.Client> {
    const thisLink = (lost = new AbortController());
    const client = new pg.Client({
      ...connectionConfig(options.url),
      query_timeout: PROBE_TIMEOUT_MS,
    });
    client.on('error', (error) => thisLink.abort(error));
    client.on('notification', ({ channel, payload }) => options.onNotice(channel, payload ?? ''));
    try {
      await client.connect();
      const statements = options.channels.map((name) => `LISTEN ${pg.escapeIdentifier(name)}`);
      await client.query(statements.join(';'));
      return client;
    } catch (error) {
      void client.end();
      throw error;
    }
  }

  // An idle connection can die without a word, so it is probed.
  async function holdOpen(client: pg.Client): Promise<void> {
    try {
      while (!stopped) {
        await sleep(PROBE_EVERY_MS, undefined, { signal: lost.signal });
        await client.query('SELECT');
      }
    } catch {
      if (!stopped) options.log.warn('lost the LISTEN connection');
    }
    await client.end();
  }

  async function keepListening(first: pg.Client): Promise<void> {
    await holdOpen(first);
    while (!stopped) {
      await sleep(RECONNECT_AFTER_MS);
      const client = await connect().catch(() => undefined);
      if (!client) continue;
      options.onReconnect();
      await holdOpen(client);
    }
  }

  const listening = keepListening(await connect());
  return () => {
    stopped = true;
    lost.abort();
    return listening;
  };
}
