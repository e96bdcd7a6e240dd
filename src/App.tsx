import { useState, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ColorsContext } from './hooks/useColors';
import { RuntimeContext, ServicesContext } from './hooks/useRuntime';
import { useRuntimeLoader } from './hooks/useRuntimeLoader';
import { createI18n } from './i18n/createI18n';
import { AppNavigator } from './navigation/AppNavigator';
import { CrashScreen } from './screens/CrashScreen';
import type { AppServices } from './services/core/appServices';
import type { RuntimeLoader } from './store/appRuntime';
import { darkColors, lightColors } from './theme/colors';

const RenderCrash = ({ resetErrorBoundary }: FallbackProps): ReactElement => (
  <CrashScreen cause="render" onRetry={resetErrorBoundary} />
);

interface AppProps {
  services: AppServices;
  loadRuntime: RuntimeLoader;
}

/** The entry point supplies the services and, above this component, the safe area. */
export const App = ({ services, loadRuntime }: AppProps): ReactElement => {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const [i18n] = useState(() =>
    createI18n(services.system.getDeviceLanguage()),
  );
  const { runtime, hasFailed, retryLoad } = useRuntimeLoader(loadRuntime, i18n);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      {/* The List opens the keyboard on launch, so preloading one would only flicker. */}
      <KeyboardProvider preload={false}>
        <I18nextProvider i18n={i18n}>
          <ColorsContext value={colors}>
            <ServicesContext value={services}>
              {hasFailed && <CrashScreen cause="load" onRetry={retryLoad} />}
              {runtime && (
                <RuntimeContext value={runtime}>
                  <ErrorBoundary FallbackComponent={RenderCrash}>
                    <AppNavigator />
                  </ErrorBoundary>
                </RuntimeContext>
              )}
            </ServicesContext>
          </ColorsContext>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });
