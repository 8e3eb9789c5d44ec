import { PHOTO_LONG_EDGE_PX, Refusal } from '@kfan/core';
import pLimit from 'p-limit';
import sharp from 'sharp';

/** 4096 by 4096: room for a 12-megapixel original. */
const MAX_PIXELS = 4096 * 4096;

// Strangers' bytes reach three decoders only, two images at a time, and nothing is kept afterwards.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);
const inTurn = pLimit(2);

async function redraw(bytes: Buffer): Promise<Buffer> {
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > MAX_PIXELS) {
    const message = `photo is ${width} by ${height} pixels; the limit is ${MAX_PIXELS} in all (4096 by 4096).`;
    throw new Refusal({ code: 'tooManyPixels', field: 'photo', message });
  }
  return image
    .autoOrient()
    .resize(PHOTO_LONG_EDGE_PX, PHOTO_LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** An upright sRGB JPEG of the same picture, with none of the original's metadata. */
export async function reencode(bytes: Buffer): Promise<Buffer> {
  try {
    return await inTurn(redraw, bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal({ code: 'notAnImage', field: 'photo', message: 'photo is not a whole JPEG, PNG or WebP image.' });
  }
}
