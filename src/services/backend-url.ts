import Constants from 'expo-constants';
import { Platform } from 'react-native';

function findBackend(): string | undefined {
  const configured = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (configured) return configured.replace(/\/+$/, '');

  // In development, `npm start` runs the backend on the machine that serves the bundle.
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT;
  const host = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (__DEV__ && port && host) return `http://${host}:${port}`;

  // `kfan serve` serves the web build itself.
  return Platform.OS === 'web' ? location.origin : undefined;
}

/** Undefined in a phone release that was built without `EXPO_PUBLIC_API_URL`. */
export const backendUrl = findBackend();

/** A fan's photo is a path on the backend; any other already has its whole address. */
export function photoAddress(url: string): string {
  return url.startsWith('/') ? `${backendUrl}${url}` : url;
}
