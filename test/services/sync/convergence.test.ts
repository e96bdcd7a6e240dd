import { createHash } from 'node:crypto';
import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { v4 as createUuid } from 'uuid';
import { getExpiryTime } from '../../../src/domain/expireItems';
import type { Item } from '../../../src/domain/records';
import {
  createSyncNetwork,
  installFakeTimers,
  type FakeSyncDevice,
} from '../../support/fakeSyncNetwork';
import { START_TIME } from '../../support/factories';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 100);
const SEED = Number(process.env.SYNC_HISTORY_SEED ?? 1);
const TIMEOUT_MS = 30_000 + HISTORY_COUNT * 500;

const MAX_SKEW_MS = 3 * millisecondsInHour;
/** Below the 30 days after which a device erases a tombstone. */
const END_TIME = START_TIME + 25 * 24 * millisecondsInHour;
/** Each automatic change adds 1 ms to the user's version that it started from. */
const MAX_AUTOMATIC_OFFSET_MS = 20;
const NAMES = ['milk', 'Radish', 'radishes', '2 eggs', 'bread', 'zorbplex'];

interface StepContext {
  device: FakeSyncDevice;
  item: Item | undefined;
  name: string;
}

const editItem = ({ device, item }: StepContext, fields: Partial<Item>) =>
  item &&
  device.runtime.list.editItem(item.id, {
    ...item,
    ...fields,
    quantity: item.quantity ?? '',
    note: fields.note ?? item.note ?? '',
  });

const USER_ACTIONS = {
  add: ({ device, name }) => device.addItems(name),
  check: ({ device, item }) => item && device.runtime.list.checkItem(item.id),
  reopen: ({ device, item }) => item && device.runtime.list.reopenItem(item.id),
  delete: ({ device, item }) =>
    item && device.runtime.list.deleteItems([item.id]),
  rename: context => editItem(context, { name: context.name }),
  annotate: context => editItem(context, { note: context.name }),
  correct: context => editItem(context, { categories: ['bank'] }),
  removeCorrection: ({ device, item }) =>
    item && device.runtime.list.removeOverrides([item.normName]),
} satisfies Record<string, (context: StepContext) => unknown>;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.constantFrom(
    ...(Object.keys(USER_ACTIONS) as (keyof typeof USER_ACTIONS)[]),
  ),
  itemIndex: fc.nat(),
  name: fc.constantFrom(...NAMES),
  elapsedMs: fc.constantFrom(0, 1, 1000, 60_000, 30 * millisecondsInHour),
  event: fc.constantFrom(
    'none',
    'sync',
    'lostPushReply',
    'actionDuringPush',
    'serverError',
    'restart',
  ),
  wipesServer: fc.nat(50).map(value => value === 25),
});

const historyArbitrary = fc.record({
  idSeed: fc.nat(),
  clockSkewsMs: fc.array(fc.integer({ min: -MAX_SKEW_MS, max: MAX_SKEW_MS }), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
});

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never;

installFakeTimers();
afterEach(() => jest.restoreAllMocks());

/** Item and device ids decide merges, so a reproducible history needs seeded ones. */
const seedIds = (idSeed: number) => {
  let idCount = 0;
  jest.restoreAllMocks();
  jest.spyOn(crypto, 'randomUUID').mockImplementation(() => {
    const random = createHash('md5').update(`${idSeed}/${idCount++}`).digest();
    return createUuid({ random }) as ReturnType<typeof crypto.randomUUID>;
  });
};

/** Runs `callback` after the server has stored the device's next push, before the reply. */
const syncWithPushHook = async (
  device: FakeSyncDevice,
  callback: () => void,
) => {
  const { pushRecords } = device.syncClient;
  device.syncClient.pushRecords = async (...args) => {
    await pushRecords(...args);
    callback();
  };
  await device.syncNow();
  device.syncClient.pushRecords = pushRecords;
};

/** Performs `step`, and appends each item version that the user created to `userVersions`. */
const runStep = async (
  step: ValueOf<typeof stepArbitrary>,
  device: FakeSyncDevice,
  userVersions: Item[],
) => {
  const performAction = (action: keyof typeof USER_ACTIONS) => {
    const items = device.getItems();
    const item = items[step.itemIndex % items.length];
    USER_ACTIONS[item ? action : 'add']({ device, item, name: step.name });
    userVersions.push(
      ...device.getItems().filter(version => !items.includes(version)),
    );
  };

  device.runtime.list.sweepRecords(true);
  performAction(step.action);
  switch (step.event) {
    case 'sync':
      return device.syncNow();
    case 'lostPushReply':
      return syncWithPushHook(device, () => {
        throw new Error('Simulated connection loss');
      });
    case 'actionDuringPush':
      return syncWithPushHook(device, () => performAction('check'));
    case 'serverError':
      device.syncClient.failure = 500;
      await device.syncNow();
      device.syncClient.failure = null;
      return;
    case 'restart':
      return device.restart();
  }
};

/** Returns whether a latest user action accounts for the status of `item`. */
const isStatusExplained = (item: Item, userVersions: Item[]) => {
  const getOffset = (version: Item) =>
    Date.parse(item.updatedAt) - Date.parse(version.updatedAt);
  const hasExpired = ({ purchasedAt }: Item) =>
    purchasedAt !== null &&
    getExpiryTime(purchasedAt) <= Date.now() + MAX_SKEW_MS;
  const hadDuplicate = ({ id, normName, status }: Item) =>
    status === 'open' &&
    userVersions.some(other => other.normName === normName && other.id < id);

  const versions = userVersions.filter(({ id }) => id === item.id);
  return (
    versions.every(version => getOffset(version) >= 0) &&
    versions
      .filter(version => getOffset(version) <= MAX_AUTOMATIC_OFFSET_MS)
      .some(
        version =>
          version.status === item.status ||
          (item.status === 'deleted' &&
            (hasExpired(version) || hadDuplicate(version))),
      )
  );
};

const checkHistory = async (history: ValueOf<typeof historyArbitrary>) => {
  seedIds(history.idSeed);
  jest.setSystemTime(START_TIME);
  const { server, loadDevice } = createSyncNetwork();
  const devices: FakeSyncDevice[] = [];
  // The fourth device only takes part at the end, to show what the server holds.
  for (const clockSkewMs of [...history.clockSkewsMs, 0]) {
    const device = await loadDevice();
    device.clock.offsetMs = clockSkewMs;
    // In the background, a sync needs no timer to complete.
    device.lifecycle.setInForeground(false);
    devices.push(device);
  }

  const userVersions: Item[] = [];
  for (const step of history.steps) {
    jest.setSystemTime(Math.min(Date.now() + step.elapsedMs, END_TIME));
    if (step.wipesServer) {
      server.database.eraseLists();
    }
    await runStep(step, devices[step.deviceIndex], userVersions);
  }
  for (const device of [...devices, ...devices, ...devices]) {
    await device.syncNow();
  }

  const { items, overrides } = devices[0].runtime.records.getState();
  for (const device of devices) {
    const state = device.runtime.records.getState();
    expect(Object.fromEntries(state.items)).toEqual(Object.fromEntries(items));
    expect(Object.fromEntries(state.overrides)).toEqual(
      Object.fromEntries(overrides),
    );
    expect(device.getSyncState().status).toBe('synced');
  }
  const finalItems = [...items.values()];
  const openNames = finalItems
    .filter(item => item.status === 'open')
    .map(item => item.normName);
  expect(openNames).toEqual([...new Set(openNames)]);
  expect(userVersions.filter(({ id }) => !items.has(id))).toEqual([]);
  expect(
    finalItems.filter(item => !isStatusExplained(item, userVersions)),
  ).toEqual([]);
};

test(
  'three devices converge, and an item disappears only by deletion, expiry or a duplicate merge',
  () =>
    fc.assert(fc.asyncProperty(historyArbitrary, checkHistory), {
      seed: SEED,
      numRuns: HISTORY_COUNT,
    }),
  TIMEOUT_MS,
);
