import { memo, type ReactElement } from 'react';
import type { StoreCategory } from '../../domain/category';
import { useColors } from '../../hooks/useColors';
import { useItem } from '../../hooks/useItem';
import { useItemActions } from '../../hooks/useItemActions';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { Badge } from '../shared/Badge';
import { CardSegment, type SegmentPosition } from '../shared/CardSegment';
import { CheckRing } from '../shared/CheckRing';
import { ItemTile } from '../shared/ItemTile';
import { RowContent } from '../shared/RowContent';
import { RowPressable } from '../shared/RowPressable';

interface StoreItemRowProps extends SegmentPosition {
  itemId: string;
  category: StoreCategory;
  isInPurchasedGroup: boolean;
}

/** A large row that is one checkbox from edge to edge. */
export const StoreItemRow = memo(
  ({
    itemId,
    category,
    isInPurchasedGroup,
    ...position
  }: StoreItemRowProps): ReactElement | null => {
    const colors = useColors();
    const { toggleItem } = useItemActions(itemId);
    const item = useItem(itemId);
    if (!item) {
      return null;
    }
    const { name, quantity, note, emoji } = item;
    const isChecked = item.purchasedAt !== null;
    return (
      <CardSegment {...position}>
        <RowPressable
          role="checkbox"
          label={joinLabelParts(name, quantity, note)}
          aria-checked={isChecked}
          onPress={toggleItem}
        >
          <RowContent
            isLarge
            isStruckThrough={isChecked}
            leading={<ItemTile category={category} emoji={emoji} size={48} />}
            title={name}
            detail={note}
            badges={
              quantity ? (
                <Badge text={quantity} accent={colors.neutral} />
              ) : null
            }
            trailing={
              <CheckRing
                isChecked={isChecked}
                isAnimated={!isInPurchasedGroup}
                color={colors.categories[category].color}
                size={36}
              />
            }
          />
        </RowPressable>
      </CardSegment>
    );
  },
);
