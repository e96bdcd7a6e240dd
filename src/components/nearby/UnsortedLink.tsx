import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOpenItems, isUnsorted } from '../../domain/itemQueries';
import type { Item } from '../../domain/records';
import { useColors } from '../../hooks/useColors';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme/layout';
import { TextButton } from '../shared/TextButton';

interface UnsortedLinkProps {
  items: Item[];
}

/** Counts the items that no store's filter shows, and opens the List at the first one. */
export const UnsortedLink = ({
  items,
}: UnsortedLinkProps): ReactElement | null => {
  const { listView } = useRuntime();
  const colors = useColors();
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const unsortedItems = getOpenItems(items.filter(isUnsorted));
  if (unsortedItems.length === 0) {
    return null;
  }
  return (
    <View style={styles.link}>
      <TextButton
        text={`${t('nearby.unsorted', { count: unsortedItems.length })} ›`}
        label={t('nearby.unsorted', { count: unsortedItems.length })}
        color={colors.textSecondary}
        onPress={() => {
          openScreen('List');
          listView.getState().highlightItem(unsortedItems[0].id);
        }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  link: { alignItems: 'center', padding: spacing.m },
});
