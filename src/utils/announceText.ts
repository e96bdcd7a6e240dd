import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` after what it is speaking now. */
export const announceText = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
