import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../hooks/useColors';
import { usePane } from '../hooks/usePane';
import { ItemScreen } from '../screens/item/ItemScreen';
import { ListScreen } from '../screens/list/ListScreen';
import { OverviewScreen } from '../screens/list/OverviewScreen';
import { NearbyScreen } from '../screens/nearby/NearbyScreen';
import { CorrectionsScreen } from '../screens/settings/CorrectionsScreen';
import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { LinkDeviceScreen } from '../screens/settings/LinkDeviceScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { RecentlyDeletedScreen } from '../screens/settings/RecentlyDeletedScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { StackParamList } from '../types/navigation';
import { PaneLayout } from './PaneLayout';

const Stack = createNativeStackNavigator<StackParamList>();

const FirstScreen = (): ReactElement =>
  usePane() === 'detail' ? <OverviewScreen /> : <ListScreen />;

const renderLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <PaneLayout>{children}</PaneLayout>
);

export const AppNavigator = (): ReactElement => {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={colors.isDark ? DarkTheme : DefaultTheme}>
      <Stack.Navigator
        layout={renderLayout}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Screen name="List" component={FirstScreen} />
        <Stack.Screen name="Item" component={ItemScreen} />
        <Stack.Screen name="Nearby" component={NearbyScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Corrections" component={CorrectionsScreen} />
        <Stack.Screen
          name="RecentlyDeleted"
          component={RecentlyDeletedScreen}
        />
        <Stack.Screen name="LinkDevice" component={LinkDeviceScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
