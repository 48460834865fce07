import { randomBytes } from 'node:crypto';

import * as z from 'zod';

import { isPassingFault, type Sql } from '../database';
import type { Logger } from '../logging';
import { listen } from './listener';
import { openWorklist } from './worklist';

const PREFIX = 'pannier_';
// 200 ids stay under NOTIFY's limit of 8,000 bytes.
const IDS_PER_NOTICE = 200;
// Each notice costs every server a few statements, however few ids it holds.
const GATHER_MS = 40;
const RETRY_AFTER_MS = 1000;

type Announce = (id: string) => void;

/**
 * Wakes every server, this one included, through LISTEN/NOTIFY. Any database role can listen and
 * send, so a notice carries only ids and its receiver reads the rows.
 */
export class Bus {
  private readonly receivers = new Map<string, Announce[]>();
  private readonly senders = new Map<string, Announce>();
  private readonly gapHandlers: (() => void)[] = [];
  /** Begins each of this server's notices, whose ids its own receivers have had already. */
  private readonly signature = `${randomBytes(8).toString('hex')},`;
  private stopListening: (() => Promise<void>) | undefined;
  private stopped = false;

  constructor(
    private readonly sql: Sql,
    private readonly url: string,
    private readonly log: Logger,
  ) {}

  /** Subscribe before `start`. Ids that arrive while the handler runs come in its next calls. */
  on(channel: string, handler: (ids: string[]) => unknown): void {
    const earlier = this.receivers.get(PREFIX + channel) ?? [];
    this.receivers.set(PREFIX + channel, [...earlier, this.inRounds(channel, handler)]);
  }

  /** Called once notices flow again after some may have been missed. */
  onGap(handler: () => void): void {
    this.gapHandlers.push(handler);
  }

  /** For hot paths, after their commit. Elsewhere the `announce` trigger is simpler. */
  publish(channel: string, ids: string[]): void {
    const send =
      this.senders.get(channel) ??
      this.inRounds(
        channel,
        (round) =>
          this.sql.run('SELECT pg_notify($1, $2)', [
            PREFIX + channel,
            this.signature + round.join(','),
          ]),
        GATHER_MS,
      );
    this.senders.set(channel, send);
    ids.forEach(send);
    this.deliver(PREFIX + channel, ids);
  }

  async start(): Promise<void> {
    this.stopListening = await listen({
      url: this.url,
      log: this.log,
      channels: [...this.receivers.keys()],
      onReconnect: () => this.gapHandlers.forEach((handler) => handler()),
      onNotice: (channel, payload) => {
        if (payload.startsWith(this.signature)) return;
        const ids = payload.split(',').filter((id) => z.regexes.guid.test(id));
        this.deliver(channel, ids);
      },
    });
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.stopListening?.();
  }

  private deliver(name: string, ids: string[]): void {
    for (const receive of this.receivers.get(name) ?? []) ids.forEach(receive);
  }

  private inRounds(channel: string, work: (ids: string[]) => unknown, gatherMs = 0): Announce {
    const add = openWorklist(
      async (ids) => {
        try {
          if (!this.stopped) await work(ids);
        } catch (err) {
          if (this.stopped) return;
          this.log.error({ err, channel }, 'bus work failed');
          if (isPassingFault(err as Error)) setTimeout(() => ids.map(add), RETRY_AFTER_MS).unref();
        }
      },
      { most: IDS_PER_NOTICE, gatherMs },
    );
    return add;
  }
}
