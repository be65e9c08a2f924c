import { METRO_PORT } from './ports';

export const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

/** Without these variables the Expo CLI contacts its servers, downloads DevTools and advertises itself by Bonjour. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Returns the command that serves the dev entry to browsers and Expo Go. */
export function getExpoCommand(reach: 'localhost' | 'lan'): string {
  return `npx expo start dev --go --${reach} --port ${METRO_PORT}`;
}
