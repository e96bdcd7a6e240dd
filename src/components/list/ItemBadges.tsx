import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../../domain/category';
import { useColors } from '../../hooks/useColors';
import { CATEGORY_ICONS } from '../../theme/categoryIcons';
import { spacing } from '../../theme/layout';
import { Badge } from '../shared/Badge';
import { IconTile } from '../shared/IconTile';

interface ItemBadgesProps {
  quantity?: string;
  /** The other groups that list this item. */
  otherCategories: Category[];
}

export const ItemBadges = ({
  quantity,
  otherCategories,
}: ItemBadgesProps): ReactElement | null => {
  const colors = useColors();
  if (!quantity && otherCategories.length === 0) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {otherCategories.map(category => (
        <IconTile
          key={category}
          icon={CATEGORY_ICONS[category]}
          accent={colors.categories[category]}
          size={24}
          isRound
        />
      ))}
      {quantity ? <Badge text={quantity} accent={colors.neutral} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  badges: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
