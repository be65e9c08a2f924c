import type { AppStateMonitor } from '@/services/Platform';
import { AppState, Platform } from 'react-native';

let isPausedByPrompt = false;

function isForeground(): boolean {
  return AppState.currentState !== 'background' || isPausedByPrompt;
}

/**
 * Runs `requestPermission` without leaving the foreground. Android's prompt pauses the activity, which React Native
 * reports as 'background', and its result arrives only after the activity has resumed.
 */
export async function showPermissionPrompt<Result>(
  requestPermission: () => Promise<Result>,
): Promise<Result> {
  isPausedByPrompt = Platform.OS === 'android';
  try {
    return await requestPermission();
  } finally {
    isPausedByPrompt = false;
  }
}

export const appState: AppStateMonitor = {
  isForeground,
  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== wasForeground) {
        wasForeground = !wasForeground;
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};
