import * as ExpoHaptics from 'expo-haptics';

import type { Haptics } from '../types';

export const haptics: Haptics = {
  playSelection: () => void ExpoHaptics.selectionAsync(),
  playImpact: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  playSuccess: () =>
    void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};
