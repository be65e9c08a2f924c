import type { AppStateMonitor } from '@/services/Platform';
import { AppState } from 'react-native';

function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const appState: AppStateMonitor = {
  isForeground,
  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', (status) => {
      const isNowForeground = status !== 'background';
      if (isNowForeground !== wasForeground) {
        wasForeground = isNowForeground;
        listener(isNowForeground);
      }
    });
    return () => subscription.remove();
  },
};
