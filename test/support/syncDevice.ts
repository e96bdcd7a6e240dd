import {
  createFakeCloudAccount,
  createFakeSyncKeyStore,
} from '../../dev/fakes/fakeSyncKeyStore';
import type { Item } from '../../src/domain/records';
import { generatePairingCode } from '../../src/services/sync/pairingCode';
import type { SyncClient } from '../../src/services/sync/sync.types';
import { loadAppRuntime } from '../../src/store/appRuntime';
import { createFakeServices } from './fakeServices';

export const createAccountWithKey = () =>
  createFakeCloudAccount(generatePairingCode());

/** Loads the real runtime over fake device services and `syncClient`. It is not started. */
export const loadSyncDevice = async <Client extends SyncClient>(
  syncClient: Client,
  account = createFakeCloudAccount(),
) => {
  const services = {
    ...createFakeServices(),
    syncClient,
    syncKeyStore: createFakeSyncKeyStore(account),
  };
  let stopRuntime: (() => void) | undefined;

  const device = {
    ...services,
    runtime: await loadAppRuntime(services),

    start: () => {
      stopRuntime = device.runtime.start();
    },
    stop: () => {
      stopRuntime?.();
      stopRuntime = undefined;
    },
    /** Replaces the runtime with one loaded from storage, and starts it if the old one ran. */
    restart: async () => {
      const wasStarted = stopRuntime !== undefined;
      device.stop();
      await device.runtime.persistence.flushWrites();
      device.runtime = await loadAppRuntime(services);
      if (wasStarted) {
        device.start();
      }
    },

    getSyncState: () => device.runtime.sync.getState(),
    syncNow: () => device.getSyncState().syncNow(),
    getItems: (): Item[] => [
      ...device.runtime.records.getState().items.values(),
    ],
    getNames: (status: Item['status'] = 'open'): string[] =>
      device
        .getItems()
        .filter(item => item.status === status)
        .map(item => item.name)
        .sort(),
    getItem: (name: string): Item => {
      const item = device.getItems().find(other => other.name === name);
      if (!item) {
        throw new Error(`The device has no item with name=${name}`);
      }
      return item;
    },

    addItems: (text: string) => device.runtime.list.addItems(text),
    /** Adds `count` items named "Item0", "Item1" and so on. */
    addManyItems: (count: number) => {
      const names = Array.from({ length: count }, (_, i) => `Item${i}`);
      while (names.length > 0) {
        device.addItems(names.splice(0, 50).join(', '));
      }
    },
    checkItem: (name: string) =>
      device.runtime.list.checkItem(device.getItem(name).id),
    reopenItem: (name: string) =>
      device.runtime.list.reopenItem(device.getItem(name).id),
    deleteItem: (name: string) =>
      device.runtime.list.deleteItems([device.getItem(name).id]),
    editItem: (name: string, fields: Partial<Item>) => {
      const item = { ...device.getItem(name), ...fields };
      device.runtime.list.editItem(item.id, {
        name: item.name,
        quantity: item.quantity ?? '',
        note: item.note ?? '',
        categories: item.categories,
      });
    },
  };
  return device;
};

export type SyncDevice<Client extends SyncClient = SyncClient> = Awaited<
  ReturnType<typeof loadSyncDevice<Client>>
>;
