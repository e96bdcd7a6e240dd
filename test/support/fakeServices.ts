import { createFakeClock } from '../../dev/fakes/fakeClock';
import {
  createFakeLocationProvider,
  createFakePlaceFinder,
} from '../../dev/fakes/fakePlaces';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import {
  createFakeLifecycle,
  createFakeNetworkMonitor,
} from '../../dev/fakes/fakeSwitch';
import { createFakeSyncKeyStore } from '../../dev/fakes/fakeSyncKeyStore';
import { createFakeSyncServer } from '../../dev/fakes/fakeSyncServer';
import {
  createFakeHaptics,
  createFakeSystem,
} from '../../dev/fakes/fakeSystem';
import { createFakeWatchChannel } from '../../dev/fakes/fakeWatchChannel';
import type { AppServices } from '../../src/services/core/appServices';
import { createFakeCategorizer } from './fakeCategorizer';

/** Creates the services of one device that is online and signed in, with a sync server of its own. */
export const createFakeServices = () =>
  ({
    storage: createFakeStorage(),
    clock: createFakeClock(),
    lifecycle: createFakeLifecycle(),
    networkMonitor: createFakeNetworkMonitor(),
    locationProvider: createFakeLocationProvider(),
    placeFinder: createFakePlaceFinder(),
    categorizer: createFakeCategorizer(),
    syncClient: createFakeSyncServer().createClient(),
    syncKeyStore: createFakeSyncKeyStore(),
    watchChannel: createFakeWatchChannel(),
    haptics: createFakeHaptics(),
    system: createFakeSystem(),
  }) satisfies AppServices;

export type FakeServices = ReturnType<typeof createFakeServices>;
