import pg from 'pg';

import { STATEMENT_TIMEOUT_MS } from './connection';

const SUSPECT_AFTER_MS = 1000;
const SURELY_DEAD_AFTER_MS = STATEMENT_TIMEOUT_MS + 1000;
const CHECK_EVERY_MS = 250;
const PROBE_TIMEOUT_MS = 2000;

const STILL_WORKING = `
  SELECT pid FROM pg_stat_activity
   WHERE pid = ANY ($1) AND usename = session_user
     AND (state NOT LIKE 'idle%' OR state_change > now() - $2 * interval '1 millisecond')`;

interface Link {
  client: pg.Client;
  backendPid?: number;
  unanswered: number;
  /** Since when its next answer has been awaited. */
  awaitedSince: number;
}

/**
 * A connection that died without a word looks like a slow statement, and TCP takes minutes to tell
 * them apart. This asks PostgreSQL over a new connection, and ends those that it is not serving.
 */
export class DeadLinkFinder {
  private readonly links = new Map<pg.Client, Link>();
  private readonly timer = setInterval(() => void this.check(), CHECK_EVERY_MS).unref();
  private checkedAt = 0;
  private answers = 0;

  constructor(private readonly config: pg.ClientConfig) {}

  async add(client: pg.Client): Promise<void> {
    const link: Link = { client, unanswered: 0, awaitedSince: 0 };
    this.links.set(client, link);
    client.once('end', () => this.links.delete(client));
    const { rows } = await this.watch(client, client.query('SELECT pg_backend_pid() AS pid'));
    link.backendPid = rows[0].pid;
  }

  async watch<Result>(client: pg.Client, statement: Promise<Result>): Promise<Result> {
    const link = this.links.get(client);
    if (link && link.unanswered++ === 0) link.awaitedSince = performance.now();
    try {
      const result = await statement;
      this.answers += 1;
      return result;
    } finally {
      if (link && --link.unanswered > 0) link.awaitedSince = performance.now();
    }
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private async check(): Promise<void> {
    const silentSince = performance.now() - SUSPECT_AFTER_MS;
    const isSilent = (link: Link): boolean =>
      link.unanswered > 0 && link.awaitedSince < silentSince;
    const links = [...this.links.values()];
    if (this.checkedAt > silentSince || !links.some(isSilent)) return;

    this.checkedAt = Infinity;
    const working = await this.findWorking(links);
    this.checkedAt = performance.now();
    const isOverdue = (link: Link): boolean =>
      isSilent(link) && link.awaitedSince < this.checkedAt - SURELY_DEAD_AFTER_MS;
    const idle = links.filter((link) => !working.includes(link) || isOverdue(link));
    if (!idle.some(isSilent)) return;
    // Whatever ended one connection has most likely ended those that lay unused beside it.
    const error = Object.assign(new Error('The link to the database is dead'), {
      code: 'ETIMEDOUT',
    });
    for (const { client } of idle) client.connection.stream.destroy(error);
  }

  private async findWorking(links: Link[]): Promise<Link[]> {
    const timeouts = { connectionTimeoutMillis: PROBE_TIMEOUT_MS, query_timeout: PROBE_TIMEOUT_MS };
    const probe = new pg.Client({ ...this.config, ...timeouts }).on('error', () => undefined);
    const answersBefore = this.answers;
    try {
      await probe.connect();
      const pids = links.map((link) => link.backendPid);
      const { rows } = await probe.query(STILL_WORKING, [pids, SUSPECT_AFTER_MS / 2]);
      return links.filter((link) => rows.some((row) => row.pid === link.backendPid));
    } catch (error) {
      // A database that is too full or too busy for one more connection still serves the others.
      return error instanceof pg.DatabaseError || this.answers > answersBefore ? links : [];
    } finally {
      void probe.end();
    }
  }
}
