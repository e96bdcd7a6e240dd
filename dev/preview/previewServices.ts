import { millisecondsInHour } from 'date-fns/constants';
import EventSource from 'react-native-sse';
import type { StoreApi } from 'zustand';
import type { AppServices } from '../../src/services/core/appServices';
import { createHttpClient } from '../../src/services/core/httpClient';
import { createPlaceFinder } from '../../src/services/places/placeFinder.service';
import type { PlaceFinder } from '../../src/services/places/places.types';
import type {
  StreamEvent,
  SyncClient,
} from '../../src/services/sync/sync.types';
import { createSyncClient } from '../../src/services/sync/syncClient.service';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/support/fakeServices';
import { waitForDelay } from '../fakes/waitForDelay';
import {
  createBrowserKeychain,
  createBrowserStorage,
  createOtherAccountKeychain,
} from './browserStorage';
import { STUBBED_STORES } from './places';
import type { Scenario } from './scenario';

const LOOKUP_DELAYS_MS = { instant: 0, slow: 3000, hangs: 60_000, fails: 0 };
const AI_DELAYS_MS = { unsupported: 0, answers: 1200, hangs: 60_000 };

const applyScenario = (scenario: Scenario, fakes: FakeServices): void => {
  const { stores, syncServer, cloudAccount, ai, fault } = scenario;
  const [lat, lon] = scenario.position.split(',').map(Number);
  fakes.locationProvider.position = { lat, lon, accuracyM: scenario.accuracyM };
  fakes.locationProvider.access = scenario.permission;
  fakes.placeFinder.stores = stores === 'server' ? [] : STUBBED_STORES[stores];
  fakes.placeFinder.isFailing = scenario.lookup === 'fails';
  fakes.syncClient.failure =
    syncServer === 'real' || syncServer === 'fake' ? null : syncServer;
  fakes.syncKeyStore.isSignedOut = cloudAccount === 'signedOut';
  fakes.syncKeyStore.account =
    cloudAccount === 'someoneElse'
      ? createOtherAccountKeychain()
      : createBrowserKeychain('mine');
  fakes.clock.offsetMs = scenario.clockHours * millisecondsInHour;
  fakes.categorizer.isSupported = ai !== 'unsupported';
  fakes.categorizer.delayMs = AI_DELAYS_MS[ai];
  fakes.storage.failsWrites = fault === 'storageWrite';
  fakes.storage.failsReads = fault === 'storageRead';
  fakes.system.deviceLanguage = scenario.deviceLanguage;
  fakes.networkMonitor.setOnline(scenario.network === 'online');
  // On a phone, such changes are made outside the app, which then returns to the foreground.
  fakes.lifecycle.setInForeground(false);
  fakes.lifecycle.setInForeground(scenario.appState === 'foreground');
};

interface PreviewServices {
  services: AppServices;
  fakes: FakeServices;
}

/** Creates fakes that follow `scenario`, with the real HTTP clients where it names the server. */
export const createPreviewServices = (
  deviceName: string,
  apiUrl: string,
  scenario: StoreApi<Scenario>,
): PreviewServices => {
  const fakes = {
    ...createFakeServices(),
    storage: createBrowserStorage(deviceName),
  };
  fakes.syncKeyStore.localKeychain = createBrowserKeychain(
    `local/${deviceName}`,
  );
  applyScenario(scenario.getState(), fakes);
  scenario.subscribe(state => applyScenario(state, fakes));

  const httpClient = createHttpClient(apiUrl);
  const realPlaceFinder = createPlaceFinder(httpClient);
  const realSyncClient = createSyncClient(httpClient, EventSource<StreamEvent>);

  const placeFinder: PlaceFinder = {
    findNearbyStores: async (...parameters) => {
      const { stores, lookup } = scenario.getState();
      await waitForDelay(LOOKUP_DELAYS_MS[lookup]);
      const usesServer = stores === 'server' && lookup !== 'fails';
      return (
        usesServer ? realPlaceFinder : fakes.placeFinder
      ).findNearbyStores(...parameters);
    },
  };

  const getSyncClient = (): SyncClient =>
    scenario.getState().syncServer === 'real'
      ? realSyncClient
      : fakes.syncClient;
  const syncClient: SyncClient = {
    pushRecords: (...parameters) => getSyncClient().pushRecords(...parameters),
    pullRecords: (...parameters) => getSyncClient().pullRecords(...parameters),
    openStream: (...parameters) => getSyncClient().openStream(...parameters),
  };

  const setKeepAwake = (isEnabled: boolean): void => {
    if (isEnabled && scenario.getState().fault === 'nearbyCrash') {
      throw new Error('Simulated crash on the nearby screen');
    }
    fakes.system.setKeepAwake(isEnabled);
  };

  return {
    fakes,
    services: {
      ...fakes,
      placeFinder,
      syncClient,
      system: { ...fakes.system, setKeepAwake },
    },
  };
};
