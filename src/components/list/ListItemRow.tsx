import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getListedCategories } from '../../domain/itemQueries';
import type { ListGroup } from '../../domain/listRows';
import { useColors } from '../../hooks/useColors';
import { useItem } from '../../hooks/useItem';
import { useItemActions } from '../../hooks/useItemActions';
import { useRuntime } from '../../hooks/useRuntime';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { CardSegment, type SegmentPosition } from '../shared/CardSegment';
import { CheckRing } from '../shared/CheckRing';
import { ItemTile } from '../shared/ItemTile';
import { RowContent } from '../shared/RowContent';
import { RowPressable } from '../shared/RowPressable';
import { TapPressable } from '../shared/TapPressable';
import { ItemBadges } from './ItemBadges';
import { SwipeableRow } from './SwipeableRow';

const RING_TARGET_WIDTH = 56;

interface ListItemRowProps extends SegmentPosition {
  itemId: string;
  group: ListGroup;
  /** Shown in place of the note. */
  detail?: string;
  onOpen: (itemId: string) => void;
}

export const ListItemRow = memo(
  ({
    itemId,
    group,
    detail,
    onOpen,
    ...position
  }: ListItemRowProps): ReactElement | null => {
    const { ai, listView } = useRuntime();
    const colors = useColors();
    const { t } = useTranslation();
    const { toggleItem, deleteItem } = useItemActions();
    const item = useItem(itemId);
    const isAwaitingAi = useStore(ai, state =>
      state.queuedItemIds.includes(itemId),
    );
    const isHighlighted = useStore(
      listView,
      state =>
        state.highlightedItemId === itemId || state.selectedItemId === itemId,
    );
    if (!item) {
      return null;
    }

    const isPurchasedGroup = group === 'purchased';
    const category = isPurchasedGroup ? getListedCategories(item)[0] : group;
    const accent = isPurchasedGroup ? colors.neutral : colors.categories[group];
    const otherCategories = isPurchasedGroup
      ? []
      : item.categories.filter(value => value !== group);
    const isChecked = item.purchasedAt !== null;
    const detailText = isAwaitingAi ? t('list.sorting') : (detail ?? item.note);
    const otherCategoryNames = otherCategories.map(value =>
      t(`category.${value}`),
    );
    const actions = {
      right: {
        text: t(isChecked ? 'list.uncheck' : 'list.check'),
        icon: isChecked ? Undo : Check,
        color: (isChecked ? colors.neutral : colors.success).color,
        onTrigger: () => toggleItem(item),
      },
      left: {
        text: t('common.delete'),
        icon: Trash,
        color: colors.danger.color,
        onTrigger: () => deleteItem(item),
      },
    };

    return (
      <CardSegment {...position}>
        <SwipeableRow actions={actions}>
          <View style={isHighlighted && { backgroundColor: colors.brand.tint }}>
            <RowPressable
              label={joinLabelParts(
                item.name,
                item.quantity,
                detailText,
                otherCategories.length > 0
                  ? t('list.alsoAt', {
                      categories: otherCategoryNames.join(', '),
                    })
                  : undefined,
              )}
              accessibilityHint={t('list.editHint')}
              accessibilityActions={[
                { name: 'toggle', label: actions.right.text },
                { name: 'delete', label: actions.left.text },
              ]}
              onAccessibilityAction={({ nativeEvent }) =>
                nativeEvent.actionName === 'delete'
                  ? deleteItem(item)
                  : toggleItem(item)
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
              onPress={() => toggleItem(item)}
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
        </SwipeableRow>
      </CardSegment>
    );
  },
);

const styles = StyleSheet.create({
  ringSpacer: { width: RING_TARGET_WIDTH - 22 },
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
