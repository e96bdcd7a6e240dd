import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from './AppText';

interface BadgeProps {
  text: string;
  accent: Accent;
}

export const Badge = ({ text, accent }: BadgeProps): ReactElement => (
  <View style={[styles.badge, { backgroundColor: accent.tint }]}>
    <AppText variant="badge" color={accent.color} isCentered>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    maxWidth: '100%',
    paddingHorizontal: spacing.s,
    paddingVertical: 2,
    borderRadius: radii.tile,
  },
});
