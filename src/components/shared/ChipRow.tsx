import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/layout';

interface ChipRowProps {
  children: ReactNode;
}

/** Chips in one scrolling line that reaches the edges of a `BottomBar`. */
export const ChipRow = ({ children }: ChipRowProps): ReactElement => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="always"
    style={styles.row}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.l },
  content: { gap: spacing.s, paddingHorizontal: spacing.l },
});
