import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { connectionConfig } from '../../server/src/database';

// When PostgreSQL's keep-alive probes would give up. On loopback the kernel answers them all.
const FORGET_SILENT_AFTER_MS = 40_000;

/** After `silence` neither end hears anything again, not even that the other has hung up. */
export type Cut = 'reset' | 'silence';

export interface DatabaseLink {
  /** The database's address through this link. */
  url: string;
  cut: (how: Cut) => void;
  /** New connections work again. Those that were cut stay lost. */
  mend: () => void;
  close: () => void;
}

/** A loopback proxy to PostgreSQL that stands in for a network which fails. */
export async function openDatabaseLink(databaseUrl: string): Promise<DatabaseLink> {
  const { host = '', port = 5432 } = connectionConfig(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  /** Each open socket, with the one that it still passes its traffic to. */
  const partners = new Map<Socket, Socket | undefined>();
  let cut: Cut | undefined;

  function pass(from: Socket, to?: Socket): void {
    partners.set(from, to);
    from.on('error', () => partners.get(from)?.destroy()).on('close', () => partners.delete(from));
    if (to) from.pipe(to);
  }

  function sever(socket: Socket): void {
    if (cut === 'reset') return void socket.destroy();
    partners.set(socket.unpipe().resume(), undefined);
    setTimeout(() => socket.destroy(), FORGET_SILENT_AFTER_MS).unref();
  }

  const options = { allowHalfOpen: true, noDelay: true };
  const proxy = createServer(options, (client) => {
    const database = cut ? undefined : connect({ ...target, ...options });
    pass(client, database);
    if (database) pass(database, client);
    else sever(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: url.href,
    cut(how) {
      cut = how;
      for (const socket of partners.keys()) sever(socket);
    },
    mend: () => void (cut = undefined),
    close() {
      proxy.close();
      for (const socket of partners.keys()) socket.destroy();
    },
  };
}
