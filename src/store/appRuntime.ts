import { millisecondsInHour } from 'date-fns/constants';
import { getDictionary } from '../dictionary';
import type { Dictionary } from '../domain/categorization/dictionary';
import type { AppServices, Unsubscribe } from '../services/core/appServices';
import { loadDeviceId } from '../services/core/installation.service';
import {
  createListService,
  type ListService,
} from '../services/core/list.service';
import {
  createPersistence,
  type Persistence,
} from '../services/core/persistence.service';
import {
  loadRecordRepository,
  type RecordRepository,
} from '../services/core/recordRepository.service';
import {
  loadWatchHandler,
  type WatchHandler,
} from '../services/watch/watchHandler.service';
import { createAiStore, type AiStore } from './ai.store';
import { createListViewStore, type ListViewStore } from './listView.store';
import {
  getActiveLanguage,
  loadSettingsStore,
  type SettingsStore,
} from './settings.store';
import { loadSyncStore, type SyncStore } from './sync.store';

/** The state and behaviour of one device, independent of any view. */
export interface AppRuntime {
  services: AppServices;
  persistence: Persistence;
  records: RecordRepository;
  list: ListService;
  settings: SettingsStore;
  sync: SyncStore;
  ai: AiStore;
  listView: ListViewStore;
  watch: WatchHandler;
  getActiveDictionary(): Dictionary;
  /** Starts sync, sweeps, AI categorization and the watch handler, until the returned function is called. */
  start(): Unsubscribe;
}

/** Reads device storage. Rejects if storage cannot be read, and never overwrites the list. */
export const loadAppRuntime = async (
  services: AppServices,
): Promise<AppRuntime> => {
  const { storage, clock, categorizer, lifecycle, system } = services;
  const persistence = createPersistence(storage);
  const [deviceId, records, settings] = await Promise.all([
    loadDeviceId(persistence),
    loadRecordRepository(persistence),
    loadSettingsStore(services, persistence),
  ]);
  const sync = await loadSyncStore({
    services,
    persistence,
    records,
    deviceId,
  });
  const ai = createAiStore({ categorizer, records, settings, deviceId });

  const getActiveDictionary = (): Dictionary =>
    getDictionary(getActiveLanguage(settings.getState()));
  const list = createListService({
    records,
    clock,
    deviceId,
    getActiveDictionary,
  });

  const watch = await loadWatchHandler({
    services,
    persistence,
    records,
    list,
    deviceId,
    getActiveDictionary,
    settings: {
      getRadiusM: () => settings.getState().radiusM,
      getLanguage: () => getActiveLanguage(settings.getState()),
      subscribe: settings.subscribe,
    },
    syncNow: () => sync.getState().syncNow(),
  });

  const sweepRecords = (): void =>
    list.sweepRecords(sync.getState().lastSyncAt !== null);

  const start = (): Unsubscribe => {
    sweepRecords();
    const sweepTimer = setInterval(sweepRecords, millisecondsInHour);
    const subscriptions = [
      lifecycle.subscribe(isInForeground => {
        if (isInForeground) {
          sweepRecords();
          settings.setState({ deviceLanguage: system.getDeviceLanguage() });
        }
      }),
      sync.getState().start(),
      ai.getState().start(),
      watch.start(),
    ];
    return () => {
      clearInterval(sweepTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  };

  return {
    services,
    persistence,
    records,
    list,
    settings,
    sync,
    ai,
    listView: createListViewStore(),
    watch,
    getActiveDictionary,
    start,
  };
};

export type RuntimeLoader = () => Promise<AppRuntime>;

/**
 * Returns a function that loads and starts one runtime, shared by the screens
 * and the watch's background task. After a failed load, the next call tries again.
 */
export const createRuntimeLoader = (services: AppServices): RuntimeLoader => {
  let runtimePromise: Promise<AppRuntime> | undefined;
  const startRuntime = async (): Promise<AppRuntime> => {
    try {
      const runtime = await loadAppRuntime(services);
      runtime.start();
      return runtime;
    } catch (error) {
      runtimePromise = undefined;
      throw error;
    }
  };
  return () => (runtimePromise ??= startRuntime());
};
