import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { getActiveOverrides } from '../../../src/domain/overrides';
import { encryptRecord } from '../../../src/services/sync/recordEncryption';
import { deriveSyncKeys } from '../../../src/services/sync/syncKeys';
import { buildItem } from '../../support/factories';
import {
  advanceTime,
  createSyncNetwork,
  installFakeTimers,
  returnToForeground,
  setOnline,
  startSyncedDevices,
  type FakeSyncDevice,
} from '../../support/fakeSyncNetwork';
import { createAccountWithKey } from '../../support/syncDevice';

installFakeTimers();

const skipTime = (durationMs: number) =>
  jest.setSystemTime(Date.now() + durationMs);

const getOverrides = (device: FakeSyncDevice) =>
  getActiveOverrides(device.runtime.records.getState().overrides);

describe('conflicts', () => {
  test('an item added with a clock 2 h fast and checked elsewhere is purchased on both', async () => {
    const { deviceA, deviceB } = await startSyncedDevices();
    deviceA.clock.offsetMs = 2 * millisecondsInHour;
    deviceA.addItems('bread');
    await advanceTime();

    deviceB.checkItem('Bread');
    await advanceTime();

    expect(deviceA.getNames('purchased')).toEqual(['Bread']);
    expect(deviceB.getNames('purchased')).toEqual(['Bread']);
  });

  test('an item reopened at 30 h stays open although an offline device expires it at 49 h', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('milk');
    deviceA.checkItem('Milk');
    await advanceTime();
    await setOnline(false, deviceA);
    skipTime(30 * millisecondsInHour);
    deviceB.reopenItem('Milk');
    skipTime(19 * millisecondsInHour);
    await returnToForeground(deviceA);
    expect(deviceA.getNames('deleted')).toEqual(['Milk']);

    await setOnline(true, deviceA);

    expect(deviceA.getNames()).toEqual(['Milk']);
    expect(deviceB.getNames()).toEqual(['Milk']);
  });

  test('"Radish" and "radishes" added on two offline devices become one item with both details', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('');
    await setOnline(false, deviceA, deviceB);
    deviceA.addItems('Radish');
    deviceA.editItem('Radish', { note: 'small ones' });
    deviceB.addItems('6 radishes');

    await setOnline(true, deviceA, deviceB);

    const openItems = deviceA.getItems().filter(item => item.status === 'open');
    expect(openItems).toMatchObject([{ note: 'small ones', quantity: '6' }]);
    expect(deviceB.getNames()).toEqual([openItems[0].name]);
  });

  test('a correction made on two offline devices and removed on one is gone on both', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('zorbplex');
    await setOnline(false, deviceA, deviceB);
    deviceA.editItem('Zorbplex', { categories: ['hardware'] });
    deviceB.editItem('Zorbplex', { categories: ['pharmacy'] });
    await setOnline(true, deviceA, deviceB);
    expect(getOverrides(deviceA)).toHaveLength(1);
    expect(getOverrides(deviceB)).toEqual(getOverrides(deviceA));

    deviceA.runtime.list.removeOverrides(['zorbplex']);
    await advanceTime();

    expect(getOverrides(deviceA)).toEqual([]);
    expect(getOverrides(deviceB)).toEqual([]);
  });

  test('a deleted item can be restored on another device', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('milk');
    deviceA.deleteItem('Milk');
    await advanceTime();

    deviceB.reopenItem('Milk');
    await advanceTime();

    expect(deviceA.getNames()).toEqual(['Milk']);
  });

  test('a deletion is pushed no later than the item that replaces it', async () => {
    const { deviceA } = await startSyncedDevices('milk');
    await setOnline(false, deviceA);
    deviceA.addManyItems(250);
    deviceA.deleteItem('Milk');
    deviceA.syncClient.pushedBatches.length = 0;

    await setOnline(true, deviceA);

    expect(deviceA.syncClient.pushedBatches[0][0].isDeleted).toBe(true);
  });
});

describe('resync', () => {
  test('a device that returns after 40 days revives nothing and delivers its additions', async () => {
    const { server, deviceA, deviceB } = await startSyncedDevices('milk, eggs');
    await setOnline(false, deviceB);
    deviceB.addItems('bread');
    deviceA.deleteItem('Milk');
    await advanceTime();
    skipTime(40 * millisecondsInDay);
    server.database.purgeTombstones();
    await returnToForeground(deviceA);

    await setOnline(true, deviceB);

    expect(deviceA.getNames()).toEqual(['Bread', 'Eggs']);
    expect(deviceB.getNames()).toEqual(['Bread', 'Eggs']);
  });

  test('the device that created the list in one background sync revives nothing either', async () => {
    const { server, loadDevice, startDevice } = createSyncNetwork();
    const deviceA = await loadDevice();
    deviceA.addItems('milk, eggs');
    await deviceA.syncNow();
    const deviceB = await startDevice();
    deviceB.deleteItem('Milk');
    await advanceTime();
    server.database.purgeTombstones();

    await deviceA.syncNow();

    expect(deviceA.getNames()).toEqual(['Eggs']);
  });

  test('a replace of several pages keeps every item that the server has', async () => {
    const { server, deviceA, deviceB } = await startSyncedDevices('milk');
    deviceA.addManyItems(600);
    await advanceTime(1000);
    await setOnline(false, deviceB);
    deviceA.deleteItem('Milk');
    await advanceTime();
    server.database.purgeTombstones();

    await setOnline(true, deviceB);
    await advanceTime(1000);

    expect(deviceB.getNames()).toHaveLength(600);
    expect(deviceB.getNames()).not.toContain('Milk');
  });

  test('devices refill a wiped server and nobody loses an item', async () => {
    const { server, deviceA, deviceB, startDevice } =
      await startSyncedDevices('milk');
    await setOnline(false, deviceB);
    deviceA.addItems('eggs');
    await advanceTime();
    await setOnline(false, deviceA);
    deviceB.addItems('bread');
    server.database.eraseLists();

    await setOnline(true, deviceB);
    await setOnline(true, deviceA);

    for (const device of [deviceA, deviceB, await startDevice()]) {
      expect(device.getNames()).toEqual(['Bread', 'Eggs', 'Milk']);
    }
  });

  test('a generation reset uploads nothing that the server already has', async () => {
    const { server, deviceB } = await startSyncedDevices('milk, eggs');
    server.database.resetGenerations();

    await deviceB.syncNow();

    expect(deviceB.syncClient.pushedBatches).toEqual([]);
    expect(deviceB.getSyncState().status).toBe('synced');
  });

  test('a newer local version replaces the one in a restored backup', async () => {
    const { server, keys, deviceA, startDevice } = await startSyncedDevices();
    const [backup] = deviceA.syncClient.pushedBatches;
    deviceA.checkItem('Milk');
    await advanceTime();
    server.database.eraseLists();
    server.database.mergeBatch(keys.authToken, backup);

    await deviceA.syncNow();

    expect((await startDevice()).getNames('purchased')).toEqual(['Milk']);
  });

  test('the cursor is not saved while the pulled records cannot be stored', async () => {
    const { deviceA, deviceB } = await startSyncedDevices('milk');
    const storeEntries = deviceB.storage.setMany;
    deviceB.storage.setMany = async entries => {
      if (Object.keys(entries).some(key => key.startsWith('record:'))) {
        throw new Error('Simulated full disk');
      }
      await storeEntries(entries);
    };
    deviceA.addItems('eggs');
    await advanceTime();
    deviceB.stop();
    const valuesAtCrash = new Map(deviceB.storage.values);
    deviceB.storage.setMany = storeEntries;
    await deviceB.runtime.persistence.flushWrites();
    deviceB.storage.values.clear();
    await storeEntries(Object.fromEntries(valuesAtCrash));
    await deviceB.restart();
    expect(deviceB.getNames()).toEqual(['Milk']);

    await deviceB.syncNow();

    expect(deviceB.getNames()).toEqual(['Eggs', 'Milk']);
  });
});

describe('foreign records', () => {
  test('tampered, undecryptable and invalid records are skipped and the rest sync', async () => {
    const { server, keys, startDevice } = createSyncNetwork();
    const otherKeys = deriveSyncKeys(createAccountWithKey().key!);
    server.database.mergeBatch(keys.authToken, [
      { ...encryptRecord(buildItem({ name: 'Eggs' }), keys), isDeleted: true },
      encryptRecord(buildItem({ name: 'Bread' }), otherKeys),
      encryptRecord(buildItem({ name: '' }), keys),
      encryptRecord(buildItem({ name: 'Milk' }), keys),
    ]);

    const device = await startDevice();

    expect(device.getItems()).toMatchObject([{ name: 'Milk' }]);
    expect(device.getSyncState().status).toBe('synced');
  });

  test('a replace keeps a local item whose server copy is undecryptable', async () => {
    const { server, keys, deviceA, deviceB } =
      await startSyncedDevices('milk, eggs');
    await setOnline(false, deviceB);
    deviceA.deleteItem('Eggs');
    await advanceTime();
    server.database.purgeTombstones();
    server.database.mergeBatch(keys.authToken, [
      {
        ...encryptRecord(deviceA.getItem('Milk'), keys),
        updatedAt: '2030-01-01T00:00:00.000Z',
      },
    ]);

    await setOnline(true, deviceB);

    expect(deviceB.getNames()).toEqual(['Milk']);
  });

  test('a field from a newer app version survives an edit', async () => {
    const { server, keys, startDevice } = createSyncNetwork();
    const item = { ...buildItem({ name: 'Milk' }), aisle: 7 };
    server.database.mergeBatch(keys.authToken, [encryptRecord(item, keys)]);
    const deviceA = await startDevice();
    await deviceA.restart();

    deviceA.editItem('Milk', { note: 'oat' });
    await advanceTime();

    const deviceB = await startDevice();
    expect(deviceB.getItem('Milk')).toMatchObject({ note: 'oat', aisle: 7 });
  });
});
