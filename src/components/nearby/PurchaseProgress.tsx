import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../../hooks/useColors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from '../shared/AppText';

interface PurchaseProgressProps {
  purchasedCount: number;
  totalCount: number;
}

export const PurchaseProgress = ({
  purchasedCount,
  totalCount,
}: PurchaseProgressProps): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const text = t('nearby.progress', { purchasedCount, totalCount });
  const percentage = (100 * purchasedCount) / totalCount;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%`),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('nearby.progressLabel')}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={purchasedCount}
      aria-valuetext={text}
      style={styles.progress}
    >
      <View style={[styles.track, { backgroundColor: colors.headerControl }]}>
        <Animated.View
          style={[styles.fill, { backgroundColor: colors.onHeader }, fillStyle]}
        />
      </View>
      <AppText variant="labelStrong" color={colors.onHeader}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  track: { flex: 1, height: 8, borderRadius: radii.round, overflow: 'hidden' },
  fill: { height: 8, borderRadius: radii.round },
});
