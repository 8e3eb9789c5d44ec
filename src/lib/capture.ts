import { PixelRatio, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export type Size = { width: number; height: number };

/** The size to lay a view out at, so that its capture has this many pixels without being stretched. */
export function layoutSize({ width, height }: Size): Size {
  return { width: width / PixelRatio.get(), height: height / PixelRatio.get() };
}

/** The address of a temporary JPEG of the view. */
export async function capture(view: View): Promise<string> {
  const file = await captureRef(view, { format: 'jpg', quality: 0.92 });
  // iOS answers with a bare path.
  return file.startsWith('/') ? `file://${file}` : file;
}
