import { useTranslation } from 'react-i18next';
import type { Item } from '../domain/records';
import { showToast } from '../utils/showToast';
import { useRuntime } from './useRuntime';

interface ItemActions {
  toggleItem(item: Item): void;
  deleteItem(item: Item): void;
}

/** Returns the list's actions together with their haptics and undo toasts. */
export const useItemActions = (): ItemActions => {
  const { list, services } = useRuntime();
  const { t } = useTranslation();
  return {
    toggleItem: ({ id, name, status }) => {
      if (status !== 'open') {
        services.haptics.play('press');
        list.reopenItem(id);
        return;
      }
      services.haptics.play('check');
      list.checkItem(id);
      showToast({
        message: t('toast.checked', { name }),
        onUndo: () => list.reopenItem(id),
      });
    },
    deleteItem: ({ id, name }) => {
      services.haptics.play('warning');
      list.deleteItems([id]);
      showToast({
        message: t('toast.deleted', { name }),
        onUndo: () => list.undoDeletion([id]),
      });
    },
  };
};
