import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function playSelectionHaptic() {
  void selectionAsync();
}

export function playSuccessHaptic() {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic() {
  void notificationAsync(NotificationFeedbackType.Error);
}
