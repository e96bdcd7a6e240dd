import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getListedCategories } from '../../domain/itemQueries';
import type { ListGroup } from '../../domain/listRows';
import type { Item } from '../../domain/records';
import { useColors } from '../../hooks/useColors';
import { useRuntime } from '../../hooks/useRuntime';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { ItemTile } from '../shared/ItemTile';
import { RowContent } from '../shared/RowContent';
import { RowPressable } from '../shared/RowPressable';
import { ItemBadges } from './ItemBadges';
import type { SwipeActions } from './SwipeableRow';

interface ItemSummaryProps {
  item: Item;
  group: ListGroup;
  detail?: string;
  /** Offered to screen readers in place of the swipes. */
  actions: SwipeActions;
  onOpen: (itemId: string) => void;
}

/** The part of a list row that describes the item and opens it. */
export const ItemSummary = memo(
  ({
    item,
    group,
    detail,
    actions,
    onOpen,
  }: ItemSummaryProps): ReactElement => {
    const { ai, listView } = useRuntime();
    const colors = useColors();
    const { t } = useTranslation();
    const { id, name, quantity, emoji, note } = item;
    const isAwaitingAi = useStore(ai, state =>
      state.queuedItemIds.includes(id),
    );
    const isHighlighted = useStore(
      listView,
      state => state.highlightedItemId === id || state.selectedItemId === id,
    );

    const isPurchasedGroup = group === 'purchased';
    const category = isPurchasedGroup ? getListedCategories(item)[0] : group;
    const otherCategories = isPurchasedGroup
      ? []
      : item.categories.filter(value => value !== group);
    const otherCategoryNames = otherCategories
      .map(value => t(`category.${value}`))
      .join(', ');
    const detailText = isAwaitingAi ? t('list.sorting') : (detail ?? note);

    return (
      <View style={isHighlighted && { backgroundColor: colors.brand.tint }}>
        <RowPressable
          label={joinLabelParts(
            name,
            quantity,
            detailText,
            otherCategoryNames &&
              t('list.alsoAt', { categories: otherCategoryNames }),
          )}
          accessibilityHint={t('list.editHint')}
          accessibilityActions={[
            { name: 'toggle', label: actions.right.text },
            { name: 'delete', label: actions.left.text },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            actions[
              nativeEvent.actionName === 'delete' ? 'left' : 'right'
            ].onTrigger()
          }
          onPress={() => onOpen(id)}
        >
          <RowContent
            leading={<ItemTile category={category} emoji={emoji} />}
            title={name}
            detail={detailText}
            isStruckThrough={item.purchasedAt !== null}
            badges={
              <ItemBadges
                quantity={quantity}
                otherCategories={otherCategories}
              />
            }
            trailing={<View style={styles.ringSpacer} />}
          />
        </RowPressable>
      </View>
    );
  },
);

const styles = StyleSheet.create({ ringSpacer: { width: 34 } });
