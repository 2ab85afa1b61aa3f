import * as Haptics from 'expo-haptics';

function playFeedback(feedback: Promise<void>): void {
  feedback.catch((error: unknown) => console.warn('Haptic feedback failed', error));
}

export function playSelectionHaptic(): void {
  playFeedback(Haptics.selectionAsync());
}

export function playLongPressHaptic(): void {
  playFeedback(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium));
}

export function playSuccessHaptic(): void {
  playFeedback(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function playErrorHaptic(): void {
  playFeedback(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}
