import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/layout';

/** Room between the caret and the keyboard for the bottom bar and a field's error. */
const CARET_CLEARANCE = 140;

interface ScrollContentProps {
  children: ReactNode;
}

/** The scrolling body of a screen. It keeps a focused field in view and ends clear of the home indicator. */
export const ScrollContent = ({
  children,
}: ScrollContentProps): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.l },
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
