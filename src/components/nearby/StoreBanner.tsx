import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { CATEGORY_ICONS } from '../../theme/categoryIcons';
import { getStoreHeaderColor } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { AppText } from '../shared/AppText';
import { IconTile } from '../shared/IconTile';
import { PurchaseProgress } from './PurchaseProgress';
import { getStoreName, isDetectedStore, type StoreChoice } from './storeChoice';

interface StoreBannerProps {
  choice: StoreChoice;
  purchasedCount: number;
  totalCount: number;
}

export const StoreBanner = ({
  choice,
  purchasedCount,
  totalCount,
}: StoreBannerProps): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const { category } = choice;
  const backgroundColor = getStoreHeaderColor(colors, category);
  const name = getStoreName(choice, t);
  const detail = isDetectedStore(choice)
    ? t('nearby.distanceAway', {
        category: t(`category.${category}`),
        distance: Math.round(choice.distanceM),
      })
    : t('nearby.chosenByYou');
  useAnnouncement(joinLabelParts(name, detail));

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={[styles.overscrollFill, { backgroundColor }]} />
      <View style={styles.store}>
        <IconTile
          icon={CATEGORY_ICONS[category]}
          accent={{ ...colors.categories[category], tint: colors.surface }}
          size={60}
        />
        <View style={styles.text}>
          <AppText role="heading" variant="display" color={colors.onHeader}>
            {name}
          </AppText>
          <AppText variant="item" color={colors.onHeader}>
            {detail}
          </AppText>
        </View>
      </View>
      {totalCount > 0 && (
        <PurchaseProgress
          purchasedCount={purchasedCount}
          totalCount={totalCount}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    gap: spacing.l,
    paddingTop: spacing.m,
    paddingHorizontal: spacing.l,
    paddingBottom: 20,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  // Joins the banner to the top bar while the list is pulled past its start.
  overscrollFill: {
    position: 'absolute',
    top: -599,
    left: 0,
    right: 0,
    height: 600,
  },
  store: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
});
