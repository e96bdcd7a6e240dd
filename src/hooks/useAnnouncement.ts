import { useEffect } from 'react';
import { announceText } from '../utils/announceText';

/** Has the screen reader speak `message` on mount and whenever it changes. */
export const useAnnouncement = (message: string): void => {
  useEffect(() => {
    announceText(message);
  }, [message]);
};
