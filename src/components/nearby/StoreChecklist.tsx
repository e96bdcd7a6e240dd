import type { ListRenderItem } from '@shopify/flash-list';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOpenItems, getPurchasedItems } from '../../domain/itemQueries';
import {
  buildGroupRows,
  buildItemRows,
  type ListRow,
} from '../../domain/listRows';
import { useColors } from '../../hooks/useColors';
import { useSettledItems } from '../../hooks/useSettledItems';
import { spacing } from '../../theme/layout';
import { AnimatedList } from '../shared/AnimatedList';
import { MessageView } from '../shared/MessageView';
import { NoticeBanner } from '../shared/NoticeBanner';
import { SectionLabel } from '../shared/SectionLabel';
import { Celebration } from './Celebration';
import { StoreBanner } from './StoreBanner';
import type { StoreChoice } from './storeChoice';
import { StoreItemRow } from './StoreItemRow';
import { UnsortedLink } from './UnsortedLink';

const getRowType = ({ type, group }: ListRow): string => `${group}-${type}`;

interface StoreChecklistProps {
  choice: StoreChoice;
  isRough: boolean;
}

/** The open items for one store, then the items purchased since it appeared. */
export const StoreChecklist = ({
  choice,
  isRough,
}: StoreChecklistProps): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const { category } = choice;
  const items = useSettledItems();
  const [earlierPurchases] = useState(
    () => new Map(items.map(item => [item.id, item.purchasedAt])),
  );

  const { rows, openCount, purchasedCount } = useMemo(() => {
    const storeItems = items.filter(item => item.categories.includes(category));
    const openItems = getOpenItems(storeItems);
    const purchasedItems = getPurchasedItems(storeItems).filter(
      item => item.purchasedAt !== earlierPurchases.get(item.id),
    );
    return {
      rows: [
        ...buildItemRows(category, openItems),
        ...buildGroupRows('purchased', purchasedItems),
      ],
      openCount: openItems.length,
      purchasedCount: purchasedItems.length,
    };
  }, [items, category, earlierPurchases]);

  const renderRow = useCallback<ListRenderItem<ListRow>>(
    ({ item: row }) =>
      row.type === 'header' ? (
        <SectionLabel text={t('list.purchased')} />
      ) : (
        <StoreItemRow
          itemId={row.itemId}
          category={category}
          isInPurchasedGroup={row.group === 'purchased'}
          isFirst={row.isFirst}
          isLast={row.isLast}
        />
      ),
    [category, t],
  );

  return (
    <AnimatedList
      rows={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      ListHeaderComponent={
        <View style={openCount > 0 && styles.header}>
          <StoreBanner
            choice={choice}
            purchasedCount={purchasedCount}
            totalCount={openCount + purchasedCount}
          />
          {isRough && (
            <NoticeBanner
              icon={LocateOff}
              accent={colors.warning}
              title={t('nearby.roughTitle')}
              body={t('nearby.roughBody')}
            />
          )}
          {openCount === 0 && purchasedCount > 0 && <Celebration />}
          {rows.length === 0 && (
            <View style={styles.emptyMessage}>
              <MessageView
                icon={Footprints}
                accent={colors.categories[category]}
                title={t(`nearby.emptyTitle.${category}`)}
                body={t('nearby.emptyBody')}
              />
            </View>
          )}
        </View>
      }
      ListFooterComponent={<UnsortedLink items={items} />}
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.l },
  emptyMessage: { paddingTop: spacing.xxxl },
});
