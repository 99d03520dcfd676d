// The buzz that confirms a save where it is too loud to hear one.

import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export const haptics = {
  saved: () => notificationAsync(NotificationFeedbackType.Success),
};
