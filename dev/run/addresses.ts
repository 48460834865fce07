import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import type { Options } from './options';

export const LOOPBACK = '127.0.0.1';
export const ALL_INTERFACES = '0.0.0.0';

export interface Addresses {
  workbenchUrl: string;
  serverUrl: string;
  metroUrl: string;
  /** Set when a real phone is served. The workbench stays on loopback even then. */
  forPhone?: { host: string; serverUrl: string; expoUrl: string };
}

/** The first free port from `from` up, so that addresses stay the same from run to run. */
async function freePort(from: number, host: string): Promise<number> {
  const probe = createServer().listen(from, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return freePort(from + 1, host);
    throw error;
  }
  await once(probe.close(), 'close');
  return from;
}

function localNetworkHost(): string {
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
  if (!host) throw new Error('Connect this computer to the same network as the phone.');
  return host;
}

export async function chooseAddresses({ port, phone }: Options): Promise<Addresses> {
  const workbenchPort = await freePort(port, LOOPBACK);
  const serverPort = await freePort(workbenchPort + 1, phone ? ALL_INTERFACES : LOOPBACK);
  const metroPort = await freePort(serverPort + 1, phone ? ALL_INTERFACES : LOOPBACK);
  const host = phone && localNetworkHost();
  return {
    workbenchUrl: `http://${LOOPBACK}:${workbenchPort}`,
    serverUrl: `http://${LOOPBACK}:${serverPort}`,
    metroUrl: `http://${LOOPBACK}:${metroPort}`,
    ...(host && {
      forPhone: {
        host,
        serverUrl: `http://${host}:${serverPort}`,
        expoUrl: `exp://${host}:${metroPort}`,
      },
    }),
  };
}
