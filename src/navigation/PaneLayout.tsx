import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from '../components/shared/ToastProvider';
import { useColors } from '../hooks/useColors';
import { PaneContext } from '../hooks/usePane';
import { ListScreen } from '../screens/list/ListScreen';
import { TWO_PANE_MIN_WIDTH } from '../theme/layout';
import { useDeepLinks } from './useDeepLinks';

const LIST_PANE_SHARE = 0.46;
const MAX_LIST_PANE_WIDTH = 480;

interface PaneLayoutProps {
  /** The stack of screens. It stays mounted when the window is resized. */
  children: ReactNode;
}

/** Shows the stack alone in a narrow window, and beside the List in a wide one. */
export const PaneLayout = ({ children }: PaneLayoutProps): ReactElement => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isWide = width >= TWO_PANE_MIN_WIDTH;
  const contentWidth = width - insets.left - insets.right;
  const listWidth = isWide
    ? Math.min(contentWidth * LIST_PANE_SHARE, MAX_LIST_PANE_WIDTH)
    : contentWidth;
  useDeepLinks();

  return (
    <View
      style={[
        styles.panes,
        { marginLeft: insets.left, marginRight: insets.right },
      ]}
    >
      <ToastProvider width={listWidth}>
        {isWide && (
          <PaneContext value="list">
            <StatusBar
              barStyle={colors.isDark ? 'light-content' : 'dark-content'}
            />
            <View
              style={[
                styles.listPane,
                { width: listWidth, borderColor: colors.border },
              ]}
            >
              <ListScreen />
            </View>
          </PaneContext>
        )}
        <PaneContext value={isWide ? 'detail' : 'full'}>
          <View style={styles.stackPane}>{children}</View>
        </PaneContext>
      </ToastProvider>
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { borderRightWidth: 1 },
  stackPane: { flex: 1 },
});
