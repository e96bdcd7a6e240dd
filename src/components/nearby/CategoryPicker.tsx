import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { STORE_CATEGORIES, type StoreCategory } from '../../domain/category';
import { useColors } from '../../hooks/useColors';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useRuntime } from '../../hooks/useRuntime';
import { radii, spacing } from '../../theme/layout';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { AppText } from '../shared/AppText';
import { ItemTile } from '../shared/ItemTile';
import { SpringPressable } from '../shared/SpringPressable';
import { TextButton } from '../shared/TextButton';

interface CategoryPickerProps {
  onSelect: (category: StoreCategory) => void;
  onCancel?: () => void;
}

export const CategoryPicker = ({
  onSelect,
  onCancel,
}: CategoryPickerProps): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const items = useStore(useRuntime().records, state => state.items);
  const openItems = [...items.values()].filter(item => item.status === 'open');

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.picker}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('nearby.pickerTitle')}
        </AppText>
        {onCancel && (
          <TextButton text={t('common.cancel')} onPress={onCancel} />
        )}
      </View>
      <View style={styles.grid}>
        {STORE_CATEGORIES.map(category => {
          const name = t(`category.${category}`);
          const count = openItems.filter(item =>
            item.categories.includes(category),
          ).length;
          const countText =
            count > 0 ? t('common.itemCount', { count }) : t('nearby.nothing');
          return (
            <View key={category} style={styles.cell}>
              <SpringPressable
                label={joinLabelParts(name, countText)}
                onPress={() => onSelect(category)}
                style={[
                  styles.option,
                  isShortWindow && styles.shortOption,
                  { borderColor: colors.border },
                ]}
              >
                <ItemTile category={category} size={isShortWindow ? 32 : 40} />
                <View style={styles.optionText}>
                  <AppText variant="action">{name}</AppText>
                  <AppText variant="caption" isSecondary>
                    {countText}
                  </AppText>
                </View>
              </SpringPressable>
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  header: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
  },
  // Two columns, or one where large text needs the width.
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: spacing.xs },
  option: {
    justifyContent: 'flex-start',
    gap: spacing.s,
    padding: 10,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  shortOption: {
    paddingVertical: spacing.xs,
    paddingLeft: spacing.s,
    borderRadius: radii.field,
  },
  optionText: { flexShrink: 1 },
});
