import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

function playHaptic(feedbackType) {
  // The promise rejects on a phone without a vibrator, where the screen's own feedback is enough.
  notificationAsync(feedbackType).catch(() => {});
}

export const playSuccessHaptic = () => playHaptic(NotificationFeedbackType.Success);
export const playErrorHaptic = () => playHaptic(NotificationFeedbackType.Error);
