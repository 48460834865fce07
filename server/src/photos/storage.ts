import sharp from 'sharp';

import { batched, type Sql } from '../database';
import { ApiError } from '../http';

const MAX_INPUT_PIXELS = 52_000_000;
const LONGEST_SIDE = 1600;

// Only what a camera writes is decoded; SVG and the other loaders are needless risk.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

async function reencode([upload]: Buffer[]): Promise<Buffer> {
  try {
    return await sharp(upload, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' })
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 80 })
      .toBuffer();
  } catch {
    throw new ApiError(422, 'bad_photo', 'This photo could not be read. Take another one.');
  }
}

// Password hashes and host names need the same four threads, and one image can take seconds.
const queues = [batched(reencode, { maxSize: 1 }), batched(reencode, { maxSize: 1 })] as const;
let turn: 0 | 1 = 0;

/** An upright JPEG of bounded size, without the metadata that says where it was taken. */
export function reencodePhoto(upload: Buffer): Promise<Buffer> {
  turn = turn === 0 ? 1 : 0;
  return queues[turn](upload);
}

export async function savePhoto(
  tx: Sql,
  orderId: string,
  riderId: string,
  jpeg: Buffer,
): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    'INSERT INTO photos (order_id, rider_id, jpeg) VALUES ($1, $2, $3) RETURNING id',
    [orderId, riderId, jpeg],
  );
  return id;
}
