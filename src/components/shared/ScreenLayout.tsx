import { useState, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors';
import { usePane } from '../../hooks/usePane';
import { BottomBar } from './BottomBar';
import { useToastAnchor } from './ToastProvider';
import { WriteErrorNotice } from './WriteErrorNotice';

interface ScreenLayoutProps {
  header: ReactNode;
  hasColoredHeader?: boolean;
  /** The content of the bottom bar, which stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export const ScreenLayout = ({
  header,
  hasColoredHeader = false,
  footer,
  children,
}: ScreenLayoutProps): ReactElement => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const pane = usePane();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastAnchor(Math.max(footerHeight, insets.bottom), pane !== 'detail');

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so that inset slides behind it.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {pane === 'full' && (
        <StatusBar
          barStyle={
            hasColoredHeader || colors.isDark ? 'light-content' : 'dark-content'
          }
        />
      )}
      {header}
      {pane !== 'detail' && <WriteErrorNotice />}
      <View style={styles.screen}>{children}</View>
      <View
        style={styles.footer}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer ? <BottomBar>{footer}</BottomBar> : null}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { maxHeight: '52%' },
});
