import { v4 as createUuid } from 'uuid';
import { createFakeSyncKeyStore } from '../../../dev/fakes/fakeSyncKeyStore';
import { createFakeSyncServer } from '../../../dev/fakes/fakeSyncServer';
import type { Item } from '../../../src/domain/records';
import {
  watchReplySchema,
  watchSnapshotSchema,
} from '../../../src/services/watch/watchProtocol';
import { loadAppRuntime } from '../../../src/store/appRuntime';
import { START_TIME } from '../../support/factories';
import { createFakeServices } from '../../support/fakeServices';

export const POSITION = { lat: 60.170912, lon: 24.941437, accuracyM: 12 };
export const REFRESH = { version: 1, kind: 'refresh' };
export const DETECT = { version: 1, kind: 'detect', ...POSITION };

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

afterEach(() => {
  jest.clearAllTimers();
});

export const advanceTime = (durationMs: number) =>
  jest.advanceTimersByTimeAsync(durationMs);

export const startPhone = async (services = createFakeServices()) => {
  const runtime = await loadAppRuntime(services);
  const stop = runtime.start();
  const channel = services.watchChannel;
  await advanceTime(1000);

  const findItems = (name: string) =>
    [...runtime.records.getState().items.values()].filter(
      item => item.name === name,
    );

  return {
    ...runtime,
    services,
    channel,
    stop,
    findItems,
    getItem: (name: string) => findItems(name)[0],
    /** Adds `text` on the phone and lets it sync and reach the watch. */
    addItems: async (text: string) => {
      const { addedItems } = runtime.list.addItems(text);
      await advanceTime(5000);
      return addedItems;
    },
    sendMessage: async (message: object) => {
      const reply = channel.sendMessage(JSON.stringify(message));
      await advanceTime(100);
      return watchReplySchema.parse(JSON.parse(await reply));
    },
    enqueueCommands: async (...commands: object[]) => {
      commands.forEach(command =>
        channel.enqueueCommand(JSON.stringify(command)),
      );
      await advanceTime(100);
    },
    getSnapshot: () =>
      watchSnapshotSchema.parse(JSON.parse(channel.snapshotJson ?? 'null')),
  };
};

export type Phone = Awaited<ReturnType<typeof startPhone>>;

export const restartPhone = (phone: Phone) => {
  phone.stop();
  return startPhone(phone.services);
};

/** Starts a phone and a tablet that share one list. */
export const startSyncedDevices = async () => {
  const server = createFakeSyncServer();
  const { account } = createFakeSyncKeyStore();
  const startDevice = () =>
    startPhone({
      ...createFakeServices(),
      syncClient: server.createClient(),
      syncKeyStore: createFakeSyncKeyStore(account),
    });
  return { phone: await startDevice(), tablet: await startDevice() };
};

const buildEnvelope = () => ({
  version: 1,
  id: createUuid(),
  issuedAt: Date.now(),
});

/** Builds the command of a tap, at the current time, on the given version of `item`. */
export const buildCheck = (item: Item, isChecked = true) => ({
  ...buildEnvelope(),
  kind: 'check',
  itemId: item.id,
  itemUpdatedAt: Date.parse(item.updatedAt),
  isChecked,
});

export const buildAddition = (text: string) => ({
  ...buildEnvelope(),
  kind: 'add',
  text,
});
