import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { decodePairingCode } from '../../../src/services/sync/pairingCode';
import { deriveSyncKeys } from '../../../src/services/sync/syncKeys';
import { createNodeSyncClient } from '../../support/nodeSyncClient';
import { startServer, type RealServer } from '../../support/realServer';
import {
  createAccountWithKey,
  loadSyncDevice,
  type SyncDevice,
} from '../../support/syncDevice';
import { waitForState } from '../../support/waitForState';

const SERVER_TIMEOUT_MS = 90_000;

const devices: SyncDevice[] = [];
let server: RealServer;

beforeAll(async () => {
  server = await startServer();
}, SERVER_TIMEOUT_MS);
afterAll(() => server.stop());
afterEach(() => devices.splice(0).forEach(device => device.stop()));

const loadDevice = async (account = createAccountWithKey()) => {
  const device = await loadSyncDevice(
    createNodeSyncClient(server.url),
    account,
  );
  devices.push(device);
  return device;
};

const readDatabaseFiles = async () => {
  const names = await readdir(server.dataDirectory);
  return Promise.all(
    names.map(name => readFile(path.join(server.dataDirectory, name))),
  );
};

test('an item checked on one device is purchased on the other within 10 s', async () => {
  const deviceA = await loadDevice();
  const deviceB = await loadDevice(deviceA.syncKeyStore.account);
  deviceA.start();
  deviceB.start();
  deviceA.addItems('milk');
  await waitForState(deviceB.runtime.records, ({ items }) => items.size === 1);

  deviceA.checkItem('Milk');

  await waitForState(
    deviceB.runtime.records,
    () => deviceB.getNames().length === 0,
    10_000,
  );
  expect(deviceB.getNames('purchased')).toEqual(['Milk']);
});

test('the longest possible item fits in a payload', async () => {
  const device = await loadDevice();
  device.addItems('milk');
  device.editItem('Milk', {
    name: '𠮷'.repeat(80),
    quantity: '𠮷'.repeat(20),
    note: '\u0001'.repeat(200),
  });

  await device.syncNow();

  expect(device.getSyncState().status).toBe('synced');
});

test('the database files and the logs hold no item name, note, key or token', async () => {
  const device = await loadDevice();
  device.addItems('zorbplex');
  device.editItem('Zorbplex', { note: 'for Quillon', categories: ['bank'] });

  await device.syncNow();

  const keys = deriveSyncKeys(device.getSyncState().pairingCode!);
  const binarySecrets = [
    Buffer.from(decodePairingCode(keys.pairingCode)),
    Buffer.from(keys.authToken, 'hex'),
    Buffer.from(keys.encryptionKey),
  ];
  const secrets = [
    ...['Zorbplex', 'zorbplex', 'Quillon', keys.pairingCode],
    ...binarySecrets,
    ...binarySecrets.map(secret => secret.toString('hex')),
    ...binarySecrets.map(secret => secret.toString('base64')),
  ];
  const serverData = Buffer.concat([
    ...(await readDatabaseFiles()),
    Buffer.from(server.readLogs()),
  ]);
  expect(serverData.includes(device.getItem('Zorbplex').id)).toBe(true);
  expect(secrets.filter(secret => serverData.includes(secret))).toEqual([]);
});

test(
  'devices refill a server that restarts with an empty database',
  async () => {
    const deviceA = await loadDevice();
    const { account } = deviceA.syncKeyStore;
    const deviceB = await loadDevice(account);
    deviceA.addItems('milk');
    await deviceA.syncNow();
    deviceB.addItems('eggs');
    await deviceB.syncNow();
    await server.stop();
    server = await startServer({}, Number(new URL(server.url).port));

    const deviceC = await loadDevice(account);
    for (const device of [deviceA, deviceB, deviceA, deviceC]) {
      await device.syncNow();
    }

    for (const device of [deviceA, deviceB, deviceC]) {
      expect(device.getNames()).toEqual(['Eggs', 'Milk']);
    }
  },
  SERVER_TIMEOUT_MS,
);
