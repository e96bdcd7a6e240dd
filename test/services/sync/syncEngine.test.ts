import {
  advanceTime,
  createSyncNetwork,
  installFakeTimers,
  returnToForeground,
  setOnline,
  startSyncedDevices,
  type FakeSyncDevice,
} from '../../support/fakeSyncNetwork';

installFakeTimers();

const recordStatuses = (device: FakeSyncDevice) => {
  const statuses = new Set<string>();
  device.runtime.sync.subscribe(({ status }) => statuses.add(status));
  return statuses;
};

describe('changes', () => {
  test('one change sends one record and reaches the other device at once', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('milk, eggs, bread');
    deviceA.syncClient.pushedBatches.length = 0;

    deviceA.checkItem('Milk');
    await advanceTime(1);

    expect(deviceA.syncClient.pushedBatches.flat()).toHaveLength(1);
    expect(deviceB.syncClient.pushedBatches).toEqual([]);
    expect(deviceB.getNames('purchased')).toEqual(['Milk']);
  });

  test('the status is syncing until the push is acknowledged', async () => {
    const { deviceA } = await startSyncedDevices('milk');
    deviceA.syncClient.replyDelayMs = 1000;

    deviceA.checkItem('Milk');
    expect(deviceA.getSyncState()).toMatchObject({
      status: 'syncing',
      pendingChanges: 1,
    });
    await advanceTime(1000);

    expect(deviceA.getSyncState()).toMatchObject({
      status: 'synced',
      pendingChanges: 0,
      lastSyncAt: new Date().toISOString(),
    });
  });

  test('a change is not pushed in the task of the tap', async () => {
    const { deviceA } = await startSyncedDevices('milk');
    deviceA.syncClient.pushedBatches.length = 0;

    deviceA.checkItem('Milk');
    // Runs every microtask, and no fake timer.
    await new Promise(jest.requireActual('node:timers').setImmediate);

    expect(deviceA.syncClient.pushedBatches).toEqual([]);
  });

  test('a large list is pushed 200 records at a time, with UI work in between', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('');
    deviceA.addManyItems(450);
    let batchCountAtNextTask;
    deviceA.syncNow();
    setTimeout(() => {
      batchCountAtNextTask = deviceA.syncClient.pushedBatches.length;
    }, 0);

    await advanceTime(1000);

    const batches = deviceA.syncClient.pushedBatches;
    expect(batchCountAtNextTask).toBe(0);
    expect(batches.map(batch => batch.length)).toEqual([200, 200, 50]);
    expect(deviceB.getNames()).toHaveLength(450);
  });

  test('five checks in one second stay checked while replies take 3 s', async () => {
    const names = ['Beer', 'Bread', 'Eggs', 'Milk', 'Rice'];
    const { deviceA, deviceB } = await startSyncedDevices(names.join());
    deviceA.syncClient.replyDelayMs = 3000;
    const purchasedCounts: number[] = [];
    deviceA.runtime.records.subscribe(() =>
      purchasedCounts.push(deviceA.getNames('purchased').length),
    );

    for (const name of names) {
      deviceA.checkItem(name);
      await advanceTime(200);
    }
    await advanceTime(20_000);

    expect(purchasedCounts).toEqual([...purchasedCounts].sort());
    expect(deviceA.getNames('purchased')).toEqual(names);
    expect(deviceB.getNames('purchased')).toEqual(names);
    expect(deviceA.getSyncState().pendingChanges).toBe(0);
  });

  test('a record edited during its push stays pending and is sent again', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('milk');
    deviceA.syncClient.replyDelayMs = 3000;
    deviceA.checkItem('Milk');
    await advanceTime(1000);

    deviceA.reopenItem('Milk');
    await advanceTime(2500);
    expect(deviceA.getSyncState().pendingChanges).toBe(1);
    await advanceTime(10_000);

    expect(deviceB.getNames()).toEqual(['Milk']);
  });

  test('an item checked offline before a restart is purchased everywhere after reconnecting', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('milk');
    await setOnline(false, deviceA);
    deviceA.checkItem('Milk');
    await deviceA.restart();
    await advanceTime();
    expect(deviceA.getSyncState()).toMatchObject({
      status: 'offline',
      problem: 'noNetwork',
      pendingChanges: 1,
    });

    await setOnline(true, deviceA);

    expect(deviceA.getNames('purchased')).toEqual(['Milk']);
    expect(deviceB.getNames('purchased')).toEqual(['Milk']);
    expect(deviceA.getSyncState().pendingChanges).toBe(0);
  });
});

describe('the stream', () => {
  const startBehindProxy = async () => {
    const { deviceA, loadDevice } = await startSyncedDevices('milk');
    const proxiedDevice = await loadDevice();
    proxiedDevice.syncClient.isStreamBuffered = true;
    proxiedDevice.start();
    await advanceTime();
    return { deviceA, proxiedDevice };
  };

  test.each([0, 19_000, 100_000])(
    'held back by a proxy for %i ms, a change still arrives within 10 s',
    async idleTimeMs => {
      const { deviceA, proxiedDevice } = await startBehindProxy();
      await advanceTime(idleTimeMs);

      deviceA.checkItem('Milk');
      await advanceTime(10_000);

      expect(proxiedDevice.getNames('purchased')).toEqual(['Milk']);
    },
  );

  test('an idle poll does not change the status', async () => {
    const { proxiedDevice } = await startBehindProxy();
    proxiedDevice.syncClient.replyDelayMs = 500;
    const statuses = recordStatuses(proxiedDevice);

    await advanceTime(30_000);

    expect([...statuses]).toEqual(['synced']);
  });

  test('a device does not poll while pings arrive', async () => {
    const { deviceB } = await startSyncedDevices();
    deviceB.syncClient.pullCount = 0;

    await advanceTime(120_000);

    expect(deviceB.syncClient.pullCount).toBe(0);
  });

  test('a missed ping triggers a pull', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('milk');
    deviceB.syncClient.isStreamBuffered = true;

    deviceA.checkItem('Milk');
    await advanceTime(20_000);

    expect(deviceB.getNames('purchased')).toEqual(['Milk']);
  });

  test('is renewed every five minutes without leaking a connection', async () => {
    const { server, deviceB } = await startSyncedDevices();
    const openStream = jest.spyOn(deviceB.syncClient, 'openStream');

    await advanceTime(11 * 60_000);

    expect(openStream).toHaveBeenCalledTimes(2);
    expect(server.getStreamCount()).toBe(2);
  });
});

describe('the background', () => {
  test('closes the stream, and the foreground catches up', async () => {
    const { server, deviceA, deviceB } = await startSyncedDevices('milk');
    deviceB.lifecycle.setInForeground(false);
    deviceA.checkItem('Milk');
    await advanceTime(60_000);
    expect(server.getStreamCount()).toBe(1);
    expect(deviceB.getNames('purchased')).toEqual([]);

    await returnToForeground(deviceB);

    expect(deviceB.getNames('purchased')).toEqual(['Milk']);
  });

  test('a background launch syncs a large list although no timer fires', async () => {
    const { server, loadDevice } = createSyncNetwork();
    const device = await loadDevice();
    device.lifecycle.setInForeground(false);
    device.start();
    device.addManyItems(250);

    await device.syncNow();

    expect(device.getSyncState().status).toBe('synced');
    expect(server.getStreamCount()).toBe(0);
  });

  test('a change just before leaving the app is pushed although no timer fires', async () => {
    const { deviceA } = await startSyncedDevices('milk');
    deviceA.checkItem('Milk');

    deviceA.lifecycle.setInForeground(false);
    await new Promise(jest.requireActual('node:timers').setImmediate);

    expect(deviceA.getSyncState().pendingChanges).toBe(0);
  });

  test('syncNow also sends a change made during the sync in progress', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('milk, eggs');
    deviceA.syncClient.replyDelayMs = 1000;
    deviceA.checkItem('Milk');
    await advanceTime();
    deviceA.checkItem('Eggs');

    const namesAtEnd = deviceA.syncNow().then(() => deviceB.getNames());
    await advanceTime(10_000);

    expect(await namesAtEnd).toEqual([]);
  });

  test('a stopped engine leaves no stream and sends no request', async () => {
    const { server, startDevice } = createSyncNetwork();
    const device = await startDevice();
    device.syncClient.pullCount = 0;

    device.stop();
    device.addItems('milk');
    await advanceTime(60_000);

    expect(server.getStreamCount()).toBe(0);
    expect(device.syncClient).toMatchObject({
      pullCount: 0,
      pushedBatches: [],
    });
  });
});
