import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';

import type { HapticEffect, Haptics } from '../haptics';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export const haptics: Haptics = {
  trigger: effect => trigger(FEEDBACK_TYPES[effect]),
};
