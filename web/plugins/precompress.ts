import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import type { Plugin } from 'vite';

const TEXT_FILE = /\.(html|css|m?js|svg)$/;
const ENCODERS = {
  br: promisify(brotliCompress),
  // Less memory means shorter blocks, each with codes that fit its own library or icons.
  gz: (content: Buffer) => promisify(gzip)(content, { level: 9, memLevel: 6 }),
};

async function writeCompressedCopies(path: string): Promise<void> {
  const content = await readFile(path);
  for (const [extension, encode] of Object.entries(ENCODERS)) {
    await writeFile(`${path}.${extension}`, await encode(content));
  }
}

/** Writes a .br and a .gz beside each text file, so the server compresses nothing as it runs. */
export function precompress(): Plugin {
  return {
    name: 'precompress',
    // It would add seconds to every rebuild in development.
    apply: ({ build }) => !build?.watch,
    async writeBundle({ dir = '' }, bundle) {
      const names = Object.keys(bundle).filter((name) => TEXT_FILE.test(name));
      await Promise.all(names.map((name) => writeCompressedCopies(join(dir, name))));
    },
  };
}
