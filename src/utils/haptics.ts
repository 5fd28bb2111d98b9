import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export function playSelectionHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}
