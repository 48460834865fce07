import pg from 'pg';

import { STATEMENT_TIMEOUT_MS } from './connection';
import type { DeadLinkFinder } from './deadLinks';
import { runPrepared } from './prepared';
import { columnTypes, type Send } from './sql';

// A few requests that wait on a stalled transaction's rows would otherwise fill the pool.
const LOCK_TIMEOUT_MS = 3000;
// Frees the rows of a server that was cut off without a word.
const IDLE_TRANSACTION_MS = 10_000;
// A new connection is slow until it has prepared its statements, so a lull closes none.
const IDLE_CONNECTION_MS = 600_000;

export interface Connection {
  /** Statements that are started together travel together, and run in that order. */
  send: Send;
  release: (isBroken: boolean) => void;
}

export class Pool {
  private readonly clients: pg.Pool;

  constructor(
    config: pg.PoolConfig,
    private readonly deadLinks: DeadLinkFinder,
  ) {
    // A broken connection fails its own query and leaves the pool; unheard, it would end the process.
    const ignore = (): void => undefined;
    this.clients = new pg.Pool({
      ...config,
      types: columnTypes,
      pipeline: true,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      lock_timeout: LOCK_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
      idleTimeoutMillis: IDLE_CONNECTION_MS,
      onConnect: (client) => deadLinks.add(client.on('error', ignore) as pg.Client),
    }).on('error', ignore);
  }

  get waiting(): number {
    return this.clients.waitingCount;
  }

  async borrow(): Promise<Connection> {
    const client = await this.clients.connect();
    const { stream } = client.connection;
    return {
      send: (text, values) => {
        stream.cork();
        process.nextTick(() => stream.uncork());
        return this.deadLinks.watch(client, runPrepared(client, text, values));
      },
      release: client.release,
    };
  }

  readonly send: Send = async (text, values) => {
    const connection = await this.borrow();
    let failed = true;
    try {
      const result = await connection.send(text, values);
      failed = false;
      return result;
    } finally {
      connection.release(failed);
    }
  };

  close(): Promise<void> {
    return this.clients.end();
  }
}
