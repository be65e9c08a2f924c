import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  type: 'error' | 'success';
  title: string;
  message?: string;
}

const VISIBILITY_MS = { error: 6_000, success: 3_000 };

/** Shows a toast and reads it to a screen reader. */
export function showToast({ type, title, message }: ToastOptions): void {
  Toast.show({ type, text1: title, text2: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}
