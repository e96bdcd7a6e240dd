import { memo, type ReactElement } from 'react';
import type { Category } from '../../domain/category';
import { useColors } from '../../hooks/useColors';
import { CATEGORY_ICONS } from '../../theme/categoryIcons';
import { IconTile } from './IconTile';

interface ItemTileProps {
  category: Category;
  emoji?: string;
  size?: number;
}

/** An item's emoji, or else its category's icon, on the category's tint. */
export const ItemTile = memo(
  ({ category, emoji, size }: ItemTileProps): ReactElement => (
    <IconTile
      icon={CATEGORY_ICONS[category]}
      accent={useColors().categories[category]}
      emoji={emoji}
      size={size}
    />
  ),
);
