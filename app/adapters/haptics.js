import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Feedback is optional, so a phone without a vibration motor must not fail the action.
const ignoreError = () => {};

export const haptics = {
  playSelection: () => selectionAsync().catch(ignoreError),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
};
