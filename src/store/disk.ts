import * as z from 'zod';

import type { KeyValueStorage } from '@/src/services';

import { createTurns } from './turns';

const ROOT = 'pannier/';
const FORMAT = 1;

const recordSchema = z.object({ format: z.literal(FORMAT), value: z.unknown() });

/** A key that ends in a slash is a folder, with one record for each thing in it. */
export const diskKeys = {
  settings: `${ROOT}settings`,
  clock: `${ROOT}clock`,
  session: `${ROOT}session`,
  kept: (riderId: string): string => `${ROOT}kept/${riderId}/`,
  queue: (riderId: string): string => `${ROOT}queue/${riderId}/`,
  notices: (riderId: string): string => `${ROOT}notices/${riderId}`,
};

/** Versioned records. Operations reach the storage in the order they were asked for. */
export interface Disk {
  /** Values by the rest of their key. A record that cannot be read is left where it is. */
  readFolder(folder?: string): Promise<Record<string, unknown>>;
  read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  /** Leaves the folder inside it that is named `spared`. */
  removeFolder(folder: string, spared?: string): Promise<void>;
}

function valueOf(stored: string | null | undefined): unknown {
  try {
    return recordSchema.parse(JSON.parse(stored ?? '')).value;
  } catch {
    return undefined;
  }
}

export function createDisk(storage: KeyValueStorage): Disk {
  const inTurn = createTurns();
  const keysIn = async (folder: string): Promise<string[]> =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(folder));

  return {
    readFolder: (folder = ROOT) =>
      inTurn(async () => {
        const rows = await storage.multiGet(await keysIn(folder));
        return Object.fromEntries(
          rows.map(([key, row]) => [key.slice(folder.length), valueOf(row)]),
        );
      }),
    read: (key, schema) =>
      inTurn(async () => schema.safeParse(valueOf((await storage.multiGet([key]))[0]?.[1])).data),
    write: (key, value) =>
      inTurn(() => storage.setItem(key, JSON.stringify({ format: FORMAT, value }))),
    remove: (key) => inTurn(() => storage.removeItem(key)),
    removeFolder: (folder, spared) =>
      inTurn(async () => {
        const keys = await keysIn(folder);
        const doomed = spared ? keys.filter((key) => !key.startsWith(folder + spared)) : keys;
        await Promise.all(doomed.map((key) => storage.removeItem(key)));
      }),
  };
}
