import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemEditor } from '../../components/item/ItemEditor';
import { MessageView } from '../../components/shared/MessageView';
import { ScrollScreen } from '../../components/shared/ScrollScreen';
import { useItem } from '../../hooks/useItem';
import type { ScreenProps } from '../../types/navigation';

export const ItemScreen = ({ route }: ScreenProps<'Item'>): ReactElement => {
  const { t } = useTranslation();
  const item = useItem(route.params.itemId);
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
