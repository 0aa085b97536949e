import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

/** A phone without a motor refuses, which is no reason to trouble the lifter. */
export function buzz(occasion: 'logged' | 'refused' | 'restOver'): void {
  const { Success, Error: Refusal } = NotificationFeedbackType;
  const feedback =
    occasion === 'logged'
      ? impactAsync(ImpactFeedbackStyle.Medium)
      : notificationAsync(occasion === 'refused' ? Refusal : Success);
  feedback.catch(() => undefined);
}
