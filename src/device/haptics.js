import * as Haptics from 'expo-haptics';
import { logError } from '../utils/logError';

const FEEDBACK_BY_KIND = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics = {
  /** @param {keyof typeof FEEDBACK_BY_KIND} kind */
  playFeedback(kind) {
    FEEDBACK_BY_KIND[kind]().catch((error) => logError('playFeedback', error));
  },
};
