import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import geolocation from '@react-native-community/geolocation';
import netInfo from '@react-native-community/netinfo';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import { AppState, Linking, Platform, Share } from 'react-native';
import hapticFeedback from 'react-native-haptic-feedback';
import * as keychain from 'react-native-keychain';
import * as localize from 'react-native-localize';
import permissions from 'react-native-permissions';
import EventSource from 'react-native-sse';
import blockStore from '../../specs/NativeBlockStore';
import cloudAccount from '../../specs/NativeCloudAccount';
import languageModel from '../../specs/NativeLanguageModel';
import nativeWatchChannel from '../../specs/NativeWatchChannel';
import type { AppServices } from '../core/appServices';
import { createHttpClient } from '../core/httpClient';
import { createPlaceFinder } from '../places/placeFinder.service';
import type { StreamEvent, SyncKeyStore } from '../sync/sync.types';
import { createSyncClient } from '../sync/syncClient.service';
import { createBlockStoreKeyStore } from './blockStoreKeyStore';
import { createCategorizer } from './categorizer.service';
import { createHaptics } from './haptics.service';
import { createKeychainKeyStore } from './keychainKeyStore';
import { createLifecycle } from './lifecycle.service';
import { createLocationProvider } from './locationProvider.service';
import { createNetworkMonitor } from './networkMonitor.service';
import { createStorage } from './storage.service';
import { createSystemFeatures } from './system.service';
import { createWatchChannel } from './watchChannel.service';

const DATABASE_NAME = 'hereabouts';

/** The development machine, as the simulator and the emulator address it. */
const DEVELOPMENT_API_URLS = {
  ios: 'http://localhost:8000',
  android: 'http://10.0.2.2:8000',
};

/** iOS registers `CloudAccount`, and Android registers `BlockStore`. */
const createSyncKeyStore = (): SyncKeyStore => {
  if (cloudAccount) {
    return createKeychainKeyStore(keychain, cloudAccount);
  }
  if (blockStore) {
    return createBlockStoreKeyStore(keychain, blockStore);
  }
  throw new Error(
    'Neither native module "CloudAccount" nor "BlockStore" is registered',
  );
};

/** Connects each adapter to its native module. Only a development build can lack `apiUrl`. */
export const createDeviceServices = (apiUrl?: string): AppServices => {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const httpClient = createHttpClient(apiUrl ?? DEVELOPMENT_API_URLS[platform]);
  const lifecycle = createLifecycle(AppState);

  return {
    storage: createStorage(createAsyncStorage(DATABASE_NAME)),
    clock: { getTime: Date.now },
    lifecycle,
    networkMonitor: createNetworkMonitor(netInfo, lifecycle),
    locationProvider: createLocationProvider({
      platform,
      geolocation,
      permissions,
      linking: Linking,
    }),
    placeFinder: createPlaceFinder(httpClient),
    categorizer: createCategorizer(languageModel),
    syncClient: createSyncClient(httpClient, EventSource<StreamEvent>),
    syncKeyStore: createSyncKeyStore(),
    watchChannel: createWatchChannel(nativeWatchChannel),
    haptics: createHaptics(hapticFeedback),
    system: createSystemFeatures(
      {
        localize,
        share: Share,
        linking: Linking,
        keepAwake,
      },
      lifecycle,
    ),
  };
};
