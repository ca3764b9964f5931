import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

import type { Haptics } from '../types';

export const haptics: Haptics = {
  signalThreshold: () => void impactAsync(ImpactFeedbackStyle.Light),
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
