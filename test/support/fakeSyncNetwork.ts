import {
  createFakeSyncServer,
  type FakeSyncClient,
} from '../../dev/fakes/fakeSyncServer';
import { deriveSyncKeys } from '../../src/services/sync/syncKeys';
import { START_TIME } from './factories';
import {
  createAccountWithKey,
  loadSyncDevice,
  type SyncDevice,
} from './syncDevice';

export type FakeSyncDevice = SyncDevice<FakeSyncClient>;

/** Enough fake time for every task that does not wait for a delay. */
const SETTLE_TIME_MS = 50;

export const advanceTime = (durationMs = SETTLE_TIME_MS) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Runs each test of the calling file under fresh fake timers. */
export const installFakeTimers = () => {
  beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
  afterEach(() => jest.useRealTimers());
};

/** Creates a fake server and a cloud account, which devices share by default. */
export const createSyncNetwork = () => {
  const server = createFakeSyncServer();
  const account = createAccountWithKey();
  const keys = deriveSyncKeys(account.key!);

  const loadDevice = (deviceAccount = account) =>
    loadSyncDevice(server.createClient(), deviceAccount);

  const startDevice = async (deviceAccount = account) => {
    const device = await loadDevice(deviceAccount);
    device.start();
    await advanceTime();
    return device;
  };

  return { server, account, keys, loadDevice, startDevice };
};

/** Starts two devices on one account, both holding the items in `text`. */
export const startSyncedDevices = async (text = 'milk') => {
  const network = createSyncNetwork();
  const deviceA = await network.startDevice();
  deviceA.addItems(text);
  await advanceTime();
  const deviceB = await network.startDevice();
  return { ...network, deviceA, deviceB };
};

export const setOnline = async (
  isOnline: boolean,
  ...devices: FakeSyncDevice[]
) => {
  devices.forEach(device => device.networkMonitor.setOnline(isOnline));
  await advanceTime();
};

export const returnToForeground = async (device: FakeSyncDevice) => {
  device.lifecycle.setInForeground(false);
  await advanceTime();
  device.lifecycle.setInForeground(true);
  await advanceTime();
};

/** Starts `owner` with milk, and `stranger` with beer on another account. */
export const startSeparateLists = async () => {
  const network = createSyncNetwork();
  const owner = await network.startDevice();
  const stranger = await network.startDevice(createAccountWithKey());
  owner.addItems('milk');
  stranger.addItems('beer');
  await advanceTime();
  return { ...network, owner, stranger };
};
