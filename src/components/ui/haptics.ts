import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A device without a haptic engine rejects these calls, which needs no handling.

export function playSelectionHaptic(): void {
  selectionAsync().catch(() => undefined);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
