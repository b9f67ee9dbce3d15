import { impactAsync, notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

const FEELS = {
  choice: () => selectionAsync(),
  drop: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function vibrate(feel: keyof typeof FEELS): void {
  if (Platform.OS === 'web') return;
  AccessibilityInfo.isReduceMotionEnabled()
    .then((reduced) => (reduced ? undefined : FEELS[feel]()))
    // A device without a vibration motor refuses.
    .catch(() => undefined);
}
