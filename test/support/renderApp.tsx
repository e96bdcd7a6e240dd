import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakeSyncKeyStore } from '../../dev/fakes/fakeSyncKeyStore';
import { App } from '../../src/App';
import type { ListRecord } from '../../src/domain/records';
import { createRuntimeLoader } from '../../src/store/appRuntime';
import { storeRecords } from './factories';
import { createFakeServices, type FakeServices } from './fakeServices';
import { createSyncNetwork } from './fakeSyncNetwork';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Enough fake time for every task that does not wait for a delay. */
const SETTLE_TIME_MS = 20;

export const advanceTime = (durationMs = SETTLE_TIME_MS) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs an event that comes from outside the screens, and renders its effects. */
export const runExternalEvent = async (event: () => unknown) => {
  await act(async () => {
    event();
  });
  await advanceTime();
};

export const resizeWindow = (width: number, height = PHONE_WINDOW.height) =>
  runExternalEvent(() =>
    Dimensions.set({ window: { ...PHONE_WINDOW, width, height } }),
  );

export const returnToForeground = async ({ lifecycle }: FakeServices) => {
  await runExternalEvent(() => lifecycle.setInForeground(false));
  await runExternalEvent(() => lifecycle.setInForeground(true));
};

/** Launches the real app at phone size, with `records` already in device storage. */
export const renderApp = async (
  records: ListRecord[] = [],
  services = createFakeServices(),
): Promise<FakeServices> => {
  storeRecords(services.storage, records);
  Dimensions.set({ window: PHONE_WINDOW });
  await render(
    <SafeAreaProvider initialMetrics={SAFE_AREA}>
      <App services={services} loadRuntime={createRuntimeLoader(services)} />
    </SafeAreaProvider>,
  );
  await advanceTime();
  return services;
};

/** Launches the app again with nothing but its storage and its keychain. */
export const restartApp = async ({ storage, syncKeyStore }: FakeServices) => {
  await screen.unmount();
  jest.clearAllTimers();
  return renderApp([], { ...createFakeServices(), storage, syncKeyStore });
};

/** Launches the app beside a second device, without screens, on the same cloud account. */
export const renderSyncedApp = async (records: ListRecord[] = []) => {
  const { server, account, startDevice } = createSyncNetwork();
  const otherDevice = await startDevice();
  const services = await renderApp(records, {
    ...createFakeServices(),
    syncClient: server.createClient(),
    syncKeyStore: createFakeSyncKeyStore(account),
  });
  return { services, otherDevice };
};
