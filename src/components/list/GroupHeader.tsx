import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPurchasedItems } from '../../domain/itemQueries';
import type { ListGroup } from '../../domain/listRows';
import { useColors } from '../../hooks/useColors';
import { useRuntime } from '../../hooks/useRuntime';
import { CATEGORY_ICONS } from '../../theme/categoryIcons';
import { MIN_TARGET_SIZE, spacing } from '../../theme/layout';
import { showToast } from '../../utils/showToast';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { TextButton } from '../shared/TextButton';

const ClearButton = (): ReactElement => {
  const { list, records } = useRuntime();
  const { t } = useTranslation();

  const clearPurchasedItems = (): void => {
    const items = getPurchasedItems(records.getState().items.values());
    const itemIds = items.map(item => item.id);
    list.deleteItems(itemIds);
    showToast({
      message: t('toast.cleared', { count: itemIds.length }),
      onUndo: () => list.undoDeletion(itemIds),
    });
  };

  return (
    <TextButton
      text={t('list.clear')}
      label={t('list.clearLabel')}
      onPress={clearPurchasedItems}
    />
  );
};

interface GroupHeaderProps {
  group: ListGroup;
  itemCount: number;
}

export const GroupHeader = memo(
  ({ group, itemCount }: GroupHeaderProps): ReactElement => {
    const colors = useColors();
    const { t } = useTranslation();
    const isPurchased = group === 'purchased';
    const Icon = isPurchased ? CircleCheck : CATEGORY_ICONS[group];
    const accent = isPurchased ? colors.neutral : colors.categories[group];
    return (
      <View style={styles.header}>
        <Icon size={20} color={accent.color} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {t(isPurchased ? 'list.purchased' : `category.${group}`)}
        </AppText>
        {isPurchased ? (
          <ClearButton />
        ) : (
          <Badge text={String(itemCount)} accent={accent} />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.l,
  },
  title: { flex: 1 },
});
