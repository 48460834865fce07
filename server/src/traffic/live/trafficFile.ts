import { createWriteStream, openSync, writeSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { pack } from 'tar-stream';

import { listGraphTiles } from '../../routing/graph';

// The layout of Valhalla 3.9's traffic tiles (baldr/traffictile.h), which is why it is pinned.
const FORMAT_VERSION = 3;
const HEADER_BYTES = 32;
const BYTES_PER_EDGE = 8;
const TILE_IDS = 2 ** 25;
const EDGE_COUNT = { atByte: 40, shift: 21n, mask: 2n ** 21n - 1n };
const HIGHEST_SPEED_CODE = 126;
/** Marks the second and third part of an edge as unused, so that the first covers all of it. */
const WHOLE_EDGE = (2n ** 30n - 1n) << 14n;
const TAR_BLOCK_BYTES = 512;

async function emptyTileFor(graphTile: string): Promise<{ id: number; bytes: Buffer }> {
  const handle = await open(graphTile);
  const { buffer: header } = await handle
    .read({ buffer: Buffer.alloc(EDGE_COUNT.atByte + 8) })
    .finally(() => handle.close());
  const id = header.readUInt32LE(0) % TILE_IDS;
  const counts = header.readBigUInt64LE(EDGE_COUNT.atByte);
  const edges = Number((counts >> EDGE_COUNT.shift) & EDGE_COUNT.mask);
  const bytes = Buffer.alloc(HEADER_BYTES + edges * BYTES_PER_EDGE);
  bytes.writeUInt32LE(id, 0);
  bytes.writeUInt32LE(edges, 16);
  bytes.writeUInt32LE(FORMAT_VERSION, 20);
  return { id, bytes };
}

/** The archive of live speeds that Valhalla maps into memory, so that it sees a write at once. */
export class TrafficFile {
  private constructor(
    private readonly descriptor: number,
    private readonly tileOffsets: Map<number, number>,
  ) {}

  static async create(path: string, graphFolder: string): Promise<TrafficFile> {
    const archive = pack();
    const tileOffsets = new Map<number, number>();
    let offset = 0;
    for (const name of await listGraphTiles(graphFolder)) {
      const { id, bytes } = await emptyTileFor(join(graphFolder, name));
      archive.entry({ name }, bytes);
      tileOffsets.set(id, offset + TAR_BLOCK_BYTES);
      offset += TAR_BLOCK_BYTES * (1 + Math.ceil(bytes.length / TAR_BLOCK_BYTES));
    }
    archive.finalize();
    await pipeline(archive, createWriteStream(path));
    return new TrafficFile(openSync(path, 'r+'), tileOffsets);
  }

  /** A speed of 0 closes the edge, and none hands it back to the map. */
  setSpeed(edgeId: number, kmh: number | undefined): void {
    const tileOffset = this.tileOffsets.get(edgeId % TILE_IDS);
    if (tileOffset === undefined) throw new Error(`edge ${edgeId} is not in the graph`);
    const word = Buffer.alloc(BYTES_PER_EDGE);
    if (kmh !== undefined) {
      const code = BigInt(Math.min(kmh && Math.max(1, Math.round(kmh / 2)), HIGHEST_SPEED_CODE));
      word.writeBigUInt64LE(code | (code << 7n) | WHOLE_EDGE);
    }
    const position = tileOffset + HEADER_BYTES + Math.floor(edgeId / TILE_IDS) * BYTES_PER_EDGE;
    writeSync(this.descriptor, word, 0, BYTES_PER_EDGE, position);
  }
}
