import type HapticFeedback from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '../core/appServices';

const FEEDBACK_TYPES = {
  press: 'impactLight',
  check: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const satisfies Record<HapticEffect, string>;

export const createHaptics = (
  hapticFeedback: Pick<typeof HapticFeedback, 'trigger'>,
): Haptics => ({
  play: effect => hapticFeedback.trigger(FEEDBACK_TYPES[effect]),
});
