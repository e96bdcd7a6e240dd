import type { ListRenderItem } from '@shopify/flash-list';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ListRow } from '../../domain/listRows';
import { useColors } from '../../hooks/useColors';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useRuntime } from '../../hooks/useRuntime';
import { AnimatedList } from '../shared/AnimatedList';
import { MessageView } from '../shared/MessageView';
import { GroupHeader } from './GroupHeader';
import { ListItemRow } from './ListItemRow';
import { ListNotices } from './ListNotices';
import { PurchasedItemRow } from './PurchasedItemRow';

const HIGHLIGHT_MS = 1600;

const getRowType = ({ type, group }: ListRow): string =>
  group === 'purchased' ? `purchased-${type}` : type;

interface GroupedListProps {
  /** Never empty. */
  rows: ListRow[];
}

export const GroupedList = ({ rows }: GroupedListProps): ReactElement => {
  const { listView } = useRuntime();
  const colors = useColors();
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const highlightedItemId = useStore(
    listView,
    state => state.highlightedItemId,
  );

  useEffect(() => {
    if (highlightedItemId) {
      const { highlightItem } = listView.getState();
      const timer = setTimeout(() => highlightItem(null), HIGHLIGHT_MS);
      return () => clearTimeout(timer);
    }
  }, [highlightedItemId, listView]);

  const openItem = useCallback(
    (itemId: string) => openScreen('Item', { itemId }),
    [openScreen],
  );

  const renderRow = useCallback<ListRenderItem<ListRow>>(
    ({ item: row }) => {
      if (row.type === 'header') {
        return <GroupHeader group={row.group} itemCount={row.itemCount} />;
      }
      const Row = row.group === 'purchased' ? PurchasedItemRow : ListItemRow;
      return (
        <Row
          itemId={row.itemId}
          group={row.group}
          isFirst={row.isFirst}
          isLast={row.isLast}
          onOpen={openItem}
        />
      );
    },
    [openItem],
  );

  const highlightedRow =
    highlightedItemId === null
      ? undefined
      : rows.find(
          row =>
            row.type === 'item' &&
            row.group !== 'purchased' &&
            row.itemId === highlightedItemId,
        );
  return (
    <AnimatedList
      rows={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      revealedRowKey={highlightedRow?.key}
      ListHeaderComponent={
        <>
          <ListNotices />
          {rows[0].group === 'purchased' && (
            <MessageView
              icon={PartyPopper}
              accent={colors.success}
              title={t('list.allPurchasedTitle')}
              body={t('list.allPurchasedBody')}
            />
          )}
        </>
      }
    />
  );
};
