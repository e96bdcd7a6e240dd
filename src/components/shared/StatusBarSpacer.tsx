import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps the content of a screen without a header below the status bar. */
export const StatusBarSpacer = (): ReactElement => (
  <View style={{ height: useSafeAreaInsets().top }} />
);
