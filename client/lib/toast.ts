import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  type: 'error' | 'unknown' | 'success';
  title: string;
  message?: string;
}

/** Shows a toast below those that are still on screen, and reads it to a screen reader. */
export function showToast(toast: ToastOptions): void {
  const { type, title, message } = toast;
  Toast.show({ type, props: toast });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}
