import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getListedCategories } from '../../domain/itemQueries';
import type { ListGroup } from '../../domain/listRows';
import { useColors } from '../../hooks/useColors';
import { useItem } from '../../hooks/useItem';
import { useRuntime } from '../../hooks/useRuntime';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { CheckRing } from '../shared/CheckRing';
import { ItemTile } from '../shared/ItemTile';
import { RowContent } from '../shared/RowContent';
import { RowPressable } from '../shared/RowPressable';
import { TapPressable } from '../shared/TapPressable';
import { ItemBadges } from './ItemBadges';
import type { SwipeActions } from './SwipeableRow';

const RING_TARGET_WIDTH = 56;

interface ListItemContentProps {
  itemId: string;
  group: ListGroup;
  detail?: string;
  /** Offered to screen readers in place of the swipes. */
  actions: SwipeActions;
  onOpen: (itemId: string) => void;
}

export const ListItemContent = ({
  itemId,
  group,
  detail,
  actions,
  onOpen,
}: ListItemContentProps): ReactElement | null => {
  const { ai, listView } = useRuntime();
  const colors = useColors();
  const { t } = useTranslation();
  const item = useItem(itemId);
  const isAwaitingAi = useStore(ai, state =>
    state.queuedItemIds.includes(itemId),
  );
  const isHighlighted = useStore(
    listView,
    state =>
      state.highlightedItemId === itemId || state.selectedItemId === itemId,
  );
  const isPurchasedGroup = group === 'purchased';
  const categories = item?.categories;
  const otherCategories = useMemo(
    () =>
      categories?.filter(value => !isPurchasedGroup && value !== group) ?? [],
    [categories, group, isPurchasedGroup],
  );
  if (!item) {
    return null;
  }

  const category = isPurchasedGroup ? getListedCategories(item)[0] : group;
  const accent = isPurchasedGroup ? colors.neutral : colors.categories[group];
  const isChecked = item.purchasedAt !== null;
  const detailText = isAwaitingAi ? t('list.sorting') : (detail ?? item.note);
  const otherCategoryNames = otherCategories
    .map(value => t(`category.${value}`))
    .join(', ');

  return (
    <View style={isHighlighted && { backgroundColor: colors.brand.tint }}>
      <RowPressable
        label={joinLabelParts(
          item.name,
          item.quantity,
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
        onPress={() => onOpen(itemId)}
      >
        <RowContent
          leading={<ItemTile category={category} emoji={item.emoji} />}
          title={item.name}
          detail={detailText}
          isStruckThrough={isChecked}
          badges={
            <ItemBadges
              quantity={item.quantity}
              otherCategories={otherCategories}
            />
          }
          trailing={<View style={styles.ringSpacer} />}
        />
      </RowPressable>
      <TapPressable
        role="checkbox"
        aria-label={item.name}
        aria-checked={isChecked}
        onPress={actions.right.onTrigger}
        style={({ pressed }) => [
          styles.ringTarget,
          pressed && styles.pressedRing,
        ]}
      >
        <CheckRing
          isChecked={isChecked}
          isAnimated={!isPurchasedGroup}
          color={accent.color}
          size={26}
        />
      </TapPressable>
    </View>
  );
};

const styles = StyleSheet.create({
  ringSpacer: { width: 34 },
  ringTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: RING_TARGET_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  pressedRing: { opacity: 0.5 },
});
