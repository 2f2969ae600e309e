import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticEffect, Haptics } from '@/platform/haptics';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  shutter: HapticFeedbackTypes.impactMedium,
  'recording-start': HapticFeedbackTypes.impactHeavy,
  'recording-stop': HapticFeedbackTypes.impactLight,
  'capture-saved': HapticFeedbackTypes.notificationSuccess,
};

export const haptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
