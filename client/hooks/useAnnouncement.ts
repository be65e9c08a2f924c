import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to a screen reader when it appears or changes, unless its screen is covered by another. */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    // Every visited tab stays mounted, and each shows the same connection banner.
    if (message && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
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
