import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/layout';

interface ScrollContentProps {
  children: ReactNode;
}

/** The scrolling body of a screen. It ends clear of the home indicator. */
export const ScrollContent = ({
  children,
}: ScrollContentProps): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.l },
      ]}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
