import { noop } from 'es-toolkit';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../platform/Haptics';

const FEEDBACK_PLAYERS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  playFeedback(feedbackType) {
    // Feedback is optional: a phone that cannot vibrate is not an error.
    FEEDBACK_PLAYERS[feedbackType]().catch(noop);
  },
};
