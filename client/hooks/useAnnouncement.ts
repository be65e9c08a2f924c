import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to a screen reader when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

/** Reads `valueText` to a screen reader when it changes, but not when it first appears. */
export function useValueAnnouncement(valueText: string): void {
  const previousText = useRef(valueText);
  useEffect(() => {
    if (valueText !== previousText.current) {
      previousText.current = valueText;
      AccessibilityInfo.announceForAccessibility(valueText);
    }
  }, [valueText]);
}
