import * as Haptics from 'expo-haptics';

export function playToggleHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function playErrorHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}
