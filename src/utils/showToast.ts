import Toast from 'react-native-toast-message';
import { announceText } from './announceText';

const TOAST_DURATION_MS = 5000;

export interface ToastContent {
  message: string;
  onUndo?: () => void;
}

export const showToast = (content: ToastContent): void => {
  Toast.show({ props: content, visibilityTime: TOAST_DURATION_MS });
  announceText(content.message);
};
