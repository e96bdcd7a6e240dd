import { buildItem } from '../../support/factories';
import {
  advanceTime,
  createSyncNetwork,
  installFakeTimers,
  setOnline,
  startSyncedDevices,
} from '../../support/fakeSyncNetwork';

installFakeTimers();

describe('a failed request', () => {
  test.each([
    [500, 'offline', 'serverUnreachable'],
    ['lostReply', 'offline', 'serverUnreachable'],
    [429, 'offline', 'rateLimited'],
    [401, 'unavailable', 'accessRefused'],
    [403, 'unavailable', 'accessRefused'],
  ] as const)(
    '%s gives %s (%s), and the change arrives after recovery',
    async (failure, status, problem) => {
      const { deviceA, deviceB } = await startSyncedDevices('milk');
      deviceA.syncClient.failure = failure;
      deviceA.checkItem('Milk');
      await advanceTime();
      expect(deviceA.getSyncState()).toMatchObject({
        status,
        problem,
        pendingChanges: 1,
      });

      deviceA.syncClient.failure = null;
      await advanceTime(1000);

      expect(deviceA.getSyncState().status).toBe('synced');
      expect(deviceB.getNames('purchased')).toEqual(['Milk']);
    },
  );

  test('a server that does not answer gives offline after 8 s', async () => {
    const { server, deviceA } = await startSyncedDevices('milk');
    server.failure = 'timeout';
    deviceA.checkItem('Milk');

    await advanceTime(7900);
    expect(deviceA.getSyncState().status).toBe('syncing');
    await advanceTime(200);

    expect(deviceA.getSyncState()).toMatchObject({
      status: 'offline',
      pendingChanges: 1,
    });
  });

  test('retries back off to between 30 and 60 s', async () => {
    const { server, loadDevice } = createSyncNetwork();
    server.failure = 500;
    const device = await loadDevice();
    const { pullRecords } = device.syncClient;
    const pullTimes: number[] = [];
    device.syncClient.pullRecords = (...args) => {
      pullTimes.push(Date.now());
      return pullRecords(...args);
    };

    device.start();
    await advanceTime(15 * 60_000);

    const delays = pullTimes.slice(1).map((time, i) => time - pullTimes[i]);
    expect(delays[0]).toBeLessThanOrEqual(1000);
    expect(Math.min(...delays.slice(6))).toBeGreaterThanOrEqual(30_000);
    expect(Math.max(...delays)).toBeLessThanOrEqual(60_000);
    expect(new Set(delays.slice(6)).size).toBeGreaterThan(1);
  });

  test('a regained network retries at once', async () => {
    const { server, deviceA } = await startSyncedDevices('milk');
    server.failure = 500;
    deviceA.checkItem('Milk');
    await advanceTime(5 * 60_000);
    await setOnline(false, deviceA);
    server.failure = null;

    await setOnline(true, deviceA);

    expect(deviceA.getSyncState().status).toBe('synced');
  });

  test('no request is sent before Retry-After has passed', async () => {
    const { deviceA } = await startSyncedDevices('milk');
    Object.assign(deviceA.syncClient, { failure: 429, retryAfterMs: 90_000 });
    await deviceA.syncNow();
    Object.assign(deviceA.syncClient, { failure: null, pullCount: 0 });

    await deviceA.syncNow();
    await setOnline(false, deviceA);
    await setOnline(true, deviceA);
    await advanceTime(89_000);
    expect(deviceA.syncClient.pullCount).toBe(0);
    expect(deviceA.getSyncState().problem).toBe('rateLimited');
    await advanceTime(2000);

    expect(deviceA.getSyncState().status).toBe('synced');
  });

  test('syncNow on an engine that was never started resolves and does not retry', async () => {
    const { server, loadDevice } = createSyncNetwork();
    server.failure = 500;
    const device = await loadDevice();

    await device.syncNow();
    await advanceTime(60_000);

    expect(device.getSyncState().status).toBe('offline');
    expect(device.syncClient.pullCount).toBe(1);
  });

  test('changes are still pushed while device storage fails', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('milk');
    deviceA.storage.failsWrites = true;

    deviceA.checkItem('Milk');
    await deviceA.syncNow();
    await advanceTime();

    expect(deviceB.getNames('purchased')).toEqual(['Milk']);
  });
});

describe('a refused record', () => {
  const startWithOversizedItem = async () => {
    const devices = await startSyncedDevices('');
    const item = buildItem({ name: 'Novel', note: 'a'.repeat(4000) });
    const { saveRecords } = devices.deviceA.runtime.records.getState();
    saveRecords([item], { isPending: true });
    devices.deviceA.addItems('milk');
    await advanceTime();
    return devices;
  };

  test('stays pending and does not block its batch', async () => {
    const { deviceA, deviceB } = await startWithOversizedItem();

    expect(deviceA.getSyncState()).toMatchObject({
      problem: 'recordRefused',
      pendingChanges: 1,
    });
    expect(deviceB.getNames()).toEqual(['Milk']);
  });

  test('is not sent again with later changes', async () => {
    const { deviceA } = await startWithOversizedItem();
    deviceA.syncClient.pushedBatches.length = 0;

    deviceA.checkItem('Milk');
    await advanceTime(60_000);

    expect(deviceA.syncClient.pushedBatches.flat()).toHaveLength(1);
  });

  test('is sent again after an edit', async () => {
    const { deviceA, deviceB } = await startWithOversizedItem();

    deviceA.editItem('Novel', { note: 'short' });
    await advanceTime();

    expect(deviceA.getSyncState().status).toBe('synced');
    expect(deviceB.getNames()).toEqual(['Milk', 'Novel']);
  });

  test('a full list takes changes to existing items, and new items once it has room', async () => {
    const { server, deviceA, deviceB } = await startSyncedDevices('milk');
    server.database.maxListRecords = 1;
    deviceA.addItems('eggs');
    deviceA.deleteItem('Milk');
    await advanceTime();
    expect(deviceA.getSyncState().problem).toBe('listFull');
    expect(deviceB.getNames()).toEqual([]);

    server.database.purgeTombstones();
    await deviceA.syncNow();
    await advanceTime();

    expect(deviceA.getSyncState().problem).toBeNull();
    expect(deviceB.getNames()).toEqual(['Eggs']);
  });
});
