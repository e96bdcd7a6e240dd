import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import { AppText } from './AppText';

interface RowContentProps {
  leading?: ReactNode;
  title: string;
  detail?: string;
  /** Shown after the text, or below it when the line is too narrow. */
  badges?: ReactNode;
  trailing?: ReactNode;
  isLarge?: boolean;
  isStruckThrough?: boolean;
}

/** The layout that all card rows share. */
export const RowContent = ({
  leading,
  title,
  detail,
  badges,
  trailing,
  isLarge = false,
  isStruckThrough = false,
}: RowContentProps): ReactElement => (
  <View style={[styles.row, isLarge && styles.largeRow]}>
    {leading}
    <View style={styles.body}>
      <View style={styles.text}>
        <AppText
          variant={isLarge ? 'large' : 'item'}
          isSecondary={isStruckThrough}
          style={isStruckThrough && styles.struckThrough}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" isSecondary>
            {detail}
          </AppText>
        ) : null}
      </View>
      {badges}
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: 10,
    paddingVertical: spacing.s,
  },
  largeRow: { minHeight: 72, paddingLeft: spacing.m, paddingRight: spacing.l },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
  struckThrough: { textDecorationLine: 'line-through' },
});
