import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemEditor } from '../../components/item/ItemEditor';
import { MessageView } from '../../components/shared/MessageView';
import { ScrollScreen } from '../../components/shared/ScrollScreen';
import { useItem } from '../../hooks/useItem';
import { usePane } from '../../hooks/usePane';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../types/navigation';

export const ItemScreen = ({ route }: ScreenProps<'Item'>): ReactElement => {
  const { t } = useTranslation();
  const { listView } = useRuntime();
  const { itemId } = route.params;
  const item = useItem(itemId);
  const isBesideList = usePane() === 'detail';

  useEffect(() => {
    if (isBesideList) {
      const { selectItem } = listView.getState();
      selectItem(itemId);
      return () => selectItem(null);
    }
  }, [isBesideList, itemId, listView]);

  if (item) {
    return <ItemEditor item={item} />;
  }
  // Sync has erased the record, so there is nothing to restore.
  return (
    <ScrollScreen title={t('item.title')}>
      <MessageView
        icon={Trash}
        title={t('item.deletedTitle')}
        body={t('item.deletedBody')}
      />
    </ScrollScreen>
  );
};
