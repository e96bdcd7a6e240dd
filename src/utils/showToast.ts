import { startTransition } from 'react';
import Toast from 'react-native-toast-message';
import { announceText } from './announceText';

const TOAST_DURATION_MS = 5000;

export interface ToastContent {
  message: string;
  onUndo?: () => void;
}

export const showToast = (content: ToastContent): void => {
  // A transition, so that the change which the toast reports is drawn first.
  startTransition(() =>
    Toast.show({ props: content, visibilityTime: TOAST_DURATION_MS }),
  );
  announceText(content.message);
};
