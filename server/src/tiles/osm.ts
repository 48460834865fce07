import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';

import { OSMTransform } from 'osm-pbf-parser-node';

import { brokenMap } from '../mapFile';

export type Tags = Record<string, string | undefined>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** Visits each node, then each way, then each relation of an .osm.pbf file. */
export async function readOsm(...[mapFile, ...listeners]: Parameters<typeof parse>): Promise<void> {
  await parse(mapFile, ...listeners).catch((error: Error) => {
    throw brokenMap(mapFile, error.message);
  });
}

async function parse(
  mapFile: string,
  visit: (element: OsmElement) => void,
  onBytesRead?: (bytes: number) => void,
): Promise<void> {
  // The parser throws from `write`, which in a pipeline would end the process.
  const parser = new OSMTransform();
  let bytes = 0;
  for await (const chunk of createReadStream(mapFile) as AsyncIterable<Buffer>) {
    if (bytes === 0 && !chunk.includes('OSMHeader')) throw new Error('it is in another format');
    parser.write(chunk);
    for (let batch = parser.read(); batch; batch = parser.read()) {
      // The file's header comes first, and has no type.
      for (const element of batch as OsmElement[]) if (element.type) visit(element);
    }
    bytes += chunk.length;
    onBytesRead?.(bytes);
  }
  await finished(parser.end().resume()).catch(() => {
    throw new Error('it is cut short');
  });
}
