// The web twin of capture.ts. A browser's capture draws photos in CSS pixels, so the view is laid out at full size.
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Size } from './capture';

export function layoutSize(pixels: Size): Size {
  return pixels;
}

export function capture(view: View): Promise<string> {
  const { offsetWidth: width, offsetHeight: height } = view as unknown as HTMLElement;
  return captureRef(view, { format: 'jpg', quality: 0.92, result: 'data-uri', width, height });
}
