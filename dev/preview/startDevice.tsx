import type { ReactElement, ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { Appearance, useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { App } from '../../src/App';
import { createRuntimeLoader } from '../../src/store/appRuntime';
import { createFakeWatch } from '../fakes/fakeWatch';
import './previewDevice';
import { createPreviewServices } from './previewServices';
import { parseScenario, type Scenario } from './scenario';
import { simulateTextScale } from './simulateTextScale';

const NOTCH_INSETS = { top: 47, bottom: 22, left: 0, right: 0 };
const PLAIN_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCH_HEIGHT = 800;

const SimulatedSafeArea = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext
        value={height >= MIN_NOTCH_HEIGHT ? NOTCH_INSETS : PLAIN_INSETS}
      >
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
};

/** Renders the app as the device that the `device` query parameter names. */
export const startDevice = (rootElement: HTMLElement): void => {
  const query = new URLSearchParams(location.search);
  const scenario = createStore(() => parseScenario(query));
  const { services, fakes } = createPreviewServices(
    query.get('device') ?? 'a',
    document.documentElement.dataset.apiUrl!,
    scenario,
  );
  const loadRuntime = createRuntimeLoader(services);
  const watch = createFakeWatch(fakes.watchChannel, fakes.clock);
  window.device = { scenario, fakes, watch, loadRuntime };

  const setTextScale = simulateTextScale();
  const applyDisplay = ({
    theme,
    textScale,
    deviceLanguage,
  }: Scenario): void => {
    Appearance.setColorScheme(theme);
    setTextScale(textScale);
    document.documentElement.lang = deviceLanguage;
  };
  applyDisplay(scenario.getState());
  scenario.subscribe(applyDisplay);

  createRoot(rootElement).render(
    <SimulatedSafeArea>
      <App services={services} loadRuntime={loadRuntime} />
    </SimulatedSafeArea>,
  );
};
