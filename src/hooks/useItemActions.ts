import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/showToast';
import { useRuntime } from './useRuntime';

interface ItemActions {
  toggleItem(): void;
  deleteItem(): void;
}

/** Returns an item's actions with their haptics and undo toasts. A change to the item keeps them stable. */
export const useItemActions = (itemId: string): ItemActions => {
  const { list, records, services } = useRuntime();
  const { t } = useTranslation();

  return useMemo(() => {
    const getItem = () => records.getState().items.get(itemId);
    return {
      toggleItem: () => {
        const item = getItem();
        if (item?.status !== 'open') {
          services.haptics.play('press');
          list.reopenItem(itemId);
          return;
        }
        services.haptics.play('check');
        list.checkItem(itemId);
        showToast({
          message: t('toast.checked', { name: item.name }),
          onUndo: () => list.reopenItem(itemId),
        });
      },
      deleteItem: () => {
        services.haptics.play('warning');
        list.deleteItems([itemId]);
        showToast({
          message: t('toast.deleted', { name: getItem()?.name }),
          onUndo: () => list.undoDeletion([itemId]),
        });
      },
    };
  }, [itemId, list, records, services, t]);
};
