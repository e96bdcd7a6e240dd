import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';

const LINE_WIDTHS = ['52%', '38%', '60%'] as const;

export const LocatingSkeleton = (): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fillStyle = { backgroundColor: colors.border };
  useAnnouncement(t('nearby.locating'));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true));
  }, [opacity]);

  return (
    <>
      <View style={styles.header}>
        <IconTile icon={MapPin} accent={colors.brand} size={60} />
        <AppText variant="title">{t('nearby.locating')}</AppText>
      </View>
      <Animated.View aria-hidden style={pulseStyle}>
        <Card>
          {LINE_WIDTHS.map(width => (
            <View key={width} style={styles.row}>
              <View style={[styles.tile, fillStyle]} />
              <View style={[styles.line, fillStyle, { width }]} />
            </View>
          ))}
        </Card>
      </Animated.View>
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: spacing.l,
    paddingTop: spacing.m,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    padding: spacing.m,
  },
  tile: { width: 48, height: 48, borderRadius: radii.tile },
  line: { height: 14, borderRadius: radii.round },
});
