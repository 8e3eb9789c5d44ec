import { MAX_PHOTO_BYTES, PHOTO_LONG_EDGE_PX } from '@kfan/core';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The first that fits the size limit is used. */
const JPEG_QUALITIES = [0.85, 0.65, 0.4];
const BYTES_PER_BASE64_LETTER = 3 / 4;

/** Decoding turns the photo upright, so its size is read from the pixels and not from the picker. */
async function decodeSmall(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const whole = await context.renderAsync();
    const { width, height } = whole;
    if (Math.max(width, height) <= PHOTO_LONG_EDGE_PX) return whole;
    whole.release();
    return await context.resize({ [width > height ? 'width' : 'height']: PHOTO_LONG_EDGE_PX }).renderAsync();
  } finally {
    context.release();
  }
}

/** Only the pixels are encoded again, so no metadata survives. */
async function cleanCopy(uri: string): Promise<string> {
  const image = await decodeSmall(uri);
  try {
    for (const compress of JPEG_QUALITIES) {
      const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      if (jpeg.base64 && jpeg.base64.length * BYTES_PER_BASE64_LETTER < MAX_PHOTO_BYTES) return jpeg.uri;
    }
    throw new Error('The photo does not fit the size limit.');
  } finally {
    image.release();
  }
}

/**
 * Opens the system's picker, which needs no permission. Each photo comes back as a temporary JPEG that is upright,
 * small enough to send and without metadata, or as undefined if it could not be read.
 */
export async function pickPhotos(limit: number): Promise<(string | undefined)[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  const copies = [];
  // One at a time: a decoded photo can take 200 MB.
  for (const { uri } of assets?.slice(0, limit) ?? []) copies.push(await cleanCopy(uri).catch(() => undefined));
  return copies;
}
