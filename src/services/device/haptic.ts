import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptic } from '../Services';

export function haptic(kind: Haptic): void {
  const felt =
    kind === 'settled'
      ? notificationAsync(NotificationFeedbackType.Success)
      : impactAsync(ImpactFeedbackStyle.Light);
  // A phone without a motor is no reason to report a failure.
  felt.catch(() => undefined);
}
