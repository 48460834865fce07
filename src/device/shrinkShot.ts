import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Shot } from '@/src/services';

// A house number stays readable, and the upload is small enough for one bar of signal.
const LONG_SIDE_PX = 1280;
const JPEG_QUALITY = 0.6;

/** Writes a small JPEG of the shot to the cache, and gives its address. */
export async function shrinkShot({ uri, width, height }: Shot): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The camera gives 0 for a size that it does not know.
  if (width === 0 || Math.max(width, height) > LONG_SIDE_PX) {
    context.resize(width > height ? { width: LONG_SIDE_PX } : { height: LONG_SIDE_PX });
  }
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}
