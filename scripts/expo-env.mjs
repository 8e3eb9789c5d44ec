/** Keeps Expo's command from calling Expo's own services. */
export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
