// Draws every picture in assets/ from its SVG: npx tsx dev/assets/pictures.ts
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { palettes } from '../../src/design-system/colors';

interface Picture {
  size: number;
  /** How much of the width the drawing takes. */
  share: number;
  /** The corner radius of a coloured ground, as a share of the width. Without it there is none. */
  ground?: number;
  /** Android tints these itself, and reads only their outline. */
  white?: boolean;
}

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, share: 0.68, ground: 0 },
  'adaptive-icon': { size: 432, share: 0.48 },
  'notification-icon': { size: 96, share: 0.96, white: true },
  splash: { size: 600, share: 0.56 },
  favicon: { size: 48, share: 0.8, ground: 0.24 },
  mark: { size: 192, share: 0.72, ground: 0.24 },
};

const pathOf = (name: string): string =>
  fileURLToPath(new URL(`../../assets/${name}`, import.meta.url));

for (const [name, { size, share, ground, white }] of Object.entries(PICTURES)) {
  const drawing = sharp(pathOf('pannier.svg'), { density: 900 }).resize(Math.round(size * share));
  if (white) drawing.linear(0, 255);
  const fill = ground === undefined ? 'none' : palettes.light.accent;
  const canvas = `<svg width="${size}" height="${size}">
    <rect width="100%" height="100%" rx="${size * (ground ?? 0)}" fill="${fill}"/></svg>`;
  await sharp(Buffer.from(canvas))
    .composite([{ input: await drawing.png().toBuffer() }])
    .png({ compressionLevel: 9 })
    .toFile(pathOf(`images/${name}.png`));
}

await sharp(pathOf('street.svg'), { density: 216 })
  .png({ palette: true })
  .toFile(pathOf('images/street.png'));
