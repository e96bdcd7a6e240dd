import { createFakeCloudAccount } from '../../../dev/fakes/fakeSyncKeyStore';
import {
  advanceTime,
  createSyncNetwork,
  installFakeTimers,
  returnToForeground,
  startSeparateLists,
  startSyncedDevices,
} from '../../support/fakeSyncNetwork';

installFakeTimers();

const startWithChangedAccount = async () => {
  const lists = await startSeparateLists();
  lists.owner.syncKeyStore.account = lists.stranger.syncKeyStore.account;
  lists.owner.syncClient.pushedBatches.length = 0;
  await returnToForeground(lists.owner);
  return lists;
};

const startSignedOut = async () => {
  const network = createSyncNetwork();
  const device = await network.loadDevice();
  device.syncKeyStore.isSignedOut = true;
  device.start();
  device.addItems('milk');
  await advanceTime();
  return { ...network, device };
};

describe('first launch', () => {
  test("the first device creates the account's key", async () => {
    const account = createFakeCloudAccount();

    const device = await createSyncNetwork().startDevice(account);

    expect(account.key).not.toBeNull();
    expect(device.getSyncState().pairingCode).toBe(account.key);
  });

  test('loading waits for neither the key store nor the server', async () => {
    const { server, loadDevice } = createSyncNetwork();
    const account = createFakeCloudAccount();
    server.failure = 'timeout';

    const device = await loadDevice(account);

    expect(account.key).toBeNull();
    expect(device.syncClient.pullCount).toBe(0);
  });

  test("an item added before the key is read joins the account's list", async () => {
    const { deviceA, loadDevice } = await startSyncedDevices('milk');
    const newDevice = await loadDevice();
    newDevice.addItems('eggs');

    newDevice.start();
    await advanceTime();

    expect(deviceA.getNames()).toEqual(['Eggs', 'Milk']);
  });

  test('device storage holds neither the key nor the token', async () => {
    const { deviceA, keys } = await startSyncedDevices();

    const storedText = [...deviceA.storage.values.values()].join();

    expect(storedText).toContain(keys.fingerprint);
    expect(storedText).not.toContain(keys.pairingCode);
    expect(storedText).not.toContain(keys.authToken);
  });

  test('a device reports other devices once it has received a change from one', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('milk');
    expect(deviceA.getSyncState().hasOtherDevices).toBe(false);

    deviceB.checkItem('Milk');
    await advanceTime();

    expect(deviceA.getSyncState().hasOtherDevices).toBe(true);
  });
});

describe('an unreadable key', () => {
  test('is never replaced, and sync starts once it can be read', async () => {
    const { account, keys, loadDevice } = createSyncNetwork();
    const device = await loadDevice();
    const { readKey } = device.syncKeyStore;
    device.syncKeyStore.readKey = () => Promise.reject(new Error('Locked'));
    device.start();
    await advanceTime();
    expect(device.getSyncState()).toMatchObject({
      status: 'unavailable',
      problem: 'keyUnreadable',
    });

    device.syncKeyStore.readKey = readKey;
    await advanceTime(1000);

    expect(account.key).toBe(keys.pairingCode);
    expect(device.getSyncState().status).toBe('synced');
  });

  test('is not replaced if its checksum is wrong', async () => {
    const account = createFakeCloudAccount('corrupt');

    const device = await createSyncNetwork().startDevice(account);

    expect(account.key).toBe('corrupt');
    expect(device.getSyncState().problem).toBe('keyUnreadable');
  });

  test('does not stop a device that has already read it', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('milk');
    deviceA.syncKeyStore.isFailing = true;
    await returnToForeground(deviceA);

    deviceA.checkItem('Milk');
    await advanceTime();

    expect(deviceB.getNames('purchased')).toEqual(['Milk']);
  });
});

describe('a changed account', () => {
  test("nothing uploads with someone else's key until the user chooses", async () => {
    const { owner, stranger } = await startWithChangedAccount();

    owner.addItems('eggs');
    await owner.restart();
    await advanceTime(60_000);

    expect(owner.getSyncState()).toMatchObject({
      status: 'unavailable',
      problem: 'accountChanged',
      pairingCode: null,
    });
    expect(owner.syncClient.pushedBatches).toEqual([]);
    expect(owner.getNames()).toEqual(['Eggs', 'Milk']);
    expect(stranger.getNames()).toEqual(['Beer']);
  });

  test('merge gives both devices the union', async () => {
    const { owner, stranger } = await startWithChangedAccount();

    await owner.getSyncState().resolveAccountChange('merge');
    await advanceTime();

    expect(owner.getNames()).toEqual(['Beer', 'Milk']);
    expect(stranger.getNames()).toEqual(['Beer', 'Milk']);
  });

  test('replace takes the new list and uploads nothing', async () => {
    const { owner } = await startWithChangedAccount();

    await owner.getSyncState().resolveAccountChange('replace');
    await owner.restart();
    await advanceTime();

    expect(owner.getItems()).toMatchObject([{ name: 'Beer' }]);
    expect(owner.syncClient.pushedBatches).toEqual([]);
  });

  test('replace erases nothing once the original key is back', async () => {
    const { owner, account } = await startWithChangedAccount();
    owner.addItems('eggs');
    owner.syncKeyStore.account = account;

    await owner.getSyncState().resolveAccountChange('replace');

    expect(owner.getNames()).toEqual(['Eggs', 'Milk']);
  });

  test('an empty device adopts the key at once and uploads no deleted item', async () => {
    const { owner, stranger } = await startSeparateLists();
    owner.deleteItem('Milk');
    owner.syncKeyStore.account = stranger.syncKeyStore.account;

    await returnToForeground(owner);

    expect(owner.getNames()).toEqual(['Beer']);
    expect(stranger.getItems()).toHaveLength(1);
  });

  test('a device with items does not create a key when its own has vanished', async () => {
    const { owner, account } = await startSeparateLists();
    account.key = null;

    await returnToForeground(owner);

    expect(account.key).toBeNull();
    expect(owner.getSyncState().problem).toBe('accountChanged');
  });
});

describe('signed out', () => {
  test('the device is local-only and creates no key', async () => {
    const { device } = await startSignedOut();

    expect(device.getSyncState()).toMatchObject({
      status: 'unavailable',
      problem: 'signedOut',
    });
    expect(device.syncKeyStore.localKeychain.key).toBeNull();
    expect(device.syncClient.pullCount).toBe(0);
  });

  test('signing in to an account that has a list asks first', async () => {
    const { device } = await startSignedOut();

    device.syncKeyStore.isSignedOut = false;
    await returnToForeground(device);

    expect(device.getSyncState().problem).toBe('accountChanged');
  });

  test('signing in to the same account again resumes sync', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('milk');
    deviceA.syncKeyStore.isSignedOut = true;
    await returnToForeground(deviceA);
    deviceA.checkItem('Milk');

    deviceA.syncKeyStore.isSignedOut = false;
    await returnToForeground(deviceA);

    expect(deviceB.getNames('purchased')).toEqual(['Milk']);
  });

  test('enabling linking gives a code that works after a restart', async () => {
    const { device, startDevice } = await startSignedOut();
    const otherDevice = await startDevice();

    await device.getSyncState().enableLinking();
    await otherDevice
      .getSyncState()
      .joinList(device.getSyncState().pairingCode!);
    await device.restart();
    await advanceTime();

    expect(device.getSyncState().status).toBe('synced');
    expect(otherDevice.getNames()).toEqual(['Milk']);
  });
});
