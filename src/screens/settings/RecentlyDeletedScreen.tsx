import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CardList } from '../../components/settings/CardList';
import { ItemTile } from '../../components/shared/ItemTile';
import { MessageView } from '../../components/shared/MessageView';
import { RowContent } from '../../components/shared/RowContent';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { TextButton } from '../../components/shared/TextButton';
import { TopBar } from '../../components/shared/TopBar';
import {
  getListedCategories,
  getRestorableItems,
} from '../../domain/itemQueries';
import type { Item } from '../../domain/records';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRuntime } from '../../hooks/useRuntime';
import { formatTimeSince } from '../../i18n/formatRelativeTime';
import { showToast } from '../../utils/showToast';

export const RecentlyDeletedScreen = (): ReactElement => {
  const { list, records } = useRuntime();
  const { t, i18n } = useTranslation();
  const currentTime = useCurrentTime();
  const itemIndex = useStore(records, state => state.items);
  const items = useMemo(
    () => getRestorableItems([...itemIndex.values()]),
    [itemIndex],
  );

  const renderItem = (item: Item): ReactElement => {
    const { id, name, emoji, purchasedAt, updatedAt } = item;
    const time = formatTimeSince(purchasedAt ?? updatedAt, currentTime, i18n);
    return (
      <RowContent
        leading={
          <ItemTile category={getListedCategories(item)[0]} emoji={emoji} />
        }
        title={name}
        detail={t(purchasedAt ? 'deleted.purchasedAt' : 'deleted.deletedAt', {
          time,
        })}
        badges={
          <TextButton
            text={t('deleted.restore')}
            label={t('deleted.restoreLabel', { name })}
            onPress={() => {
              list.reopenItem(id);
              showToast({ message: t('toast.restored', { name }) });
            }}
          />
        }
      />
    );
  };

  return (
    <ScreenLayout header={<TopBar title={t('deleted.title')} />}>
      <CardList
        records={items}
        renderRecord={renderItem}
        emptyMessage={
          <MessageView
            icon={ArchiveRestore}
            title={t('deleted.emptyTitle')}
            body={t('deleted.emptyBody')}
          />
        }
      />
    </ScreenLayout>
  );
};
