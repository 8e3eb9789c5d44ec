import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

const ADD_ONLY = true;

/** Adds a JPEG to the photo library, asking the first time. Answers false if the fan has not allowed it. */
export async function saveToLibrary(uri: string): Promise<boolean> {
  if (!(await requestPermissionsAsync(ADD_ONLY)).granted) return false;
  await Asset.create(uri);
  return true;
}

export function shareImage(uri: string): Promise<void> {
  return shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
}
