import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors';
import { radii, shadows, spacing } from '../../theme/layout';

interface BottomBarProps {
  children: ReactNode;
}

/** The sheet at the bottom of a screen that holds its main action. */
export const BottomBar = ({ children }: BottomBarProps): ReactElement => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          paddingBottom: insets.bottom + spacing.m,
        },
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexShrink: 1,
    gap: spacing.m,
    paddingTop: spacing.m,
    paddingHorizontal: spacing.l,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
  },
});
