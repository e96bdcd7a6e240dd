import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { getAllRecords } from '../../src/services/core/recordRepository.service';
import { loadAppRuntime } from '../../src/store/appRuntime';
import { createFakeServices } from '../support/fakeServices';
import { advanceTime, installFakeTimers } from '../support/fakeSyncNetwork';

/** Storage as schema version 1 writes it. Never edit it: every later version must open it. */
const VERSION_1_STORAGE = {
  installation:
    '{"schemaVersion":1,"deviceId":"7d1c2b0e-5f43-4a8e-9b67-0c3d2e1f4a5b"}',
  settings:
    '{"radiusM":200,"aiEnabled":false,"language":"de","isLocalOnlyNoticeDismissed":true,"dismissedUnreadableCount":0}',
  sync: '{"keyFingerprint":null,"cursor":null,"lastSyncAt":"2027-02-28T18:00:00.000Z","hasOtherDevices":true,"isLinkedByCode":false,"hasBeenSignedOut":false}',
  'record:item:0b9f6c1e-2d34-4e56-8a78-9b0c1d2e3f40':
    '{"record":{"kind":"item","id":"0b9f6c1e-2d34-4e56-8a78-9b0c1d2e3f40","name":"Äpfel","normName":"apfel","quantity":"2 kg","categories":["grocery"],"catSource":"dictionary","emoji":"🍎","note":"Boskoop","status":"open","purchasedAt":null,"createdAt":"2027-02-28T17:00:00.000Z","updatedAt":"2027-02-28T19:00:00.000Z","deviceId":"7d1c2b0e-5f43-4a8e-9b67-0c3d2e1f4a5b"},"isPending":true}',
  'record:item:5a6b7c8d-9e0f-4a1b-8c2d-3e4f5a6b7c8d':
    '{"record":{"kind":"item","id":"5a6b7c8d-9e0f-4a1b-8c2d-3e4f5a6b7c8d","name":"Stamps","normName":"stamp","categories":["post_office","grocery"],"catSource":"user","status":"purchased","purchasedAt":"2027-02-28T17:30:00.000Z","createdAt":"2027-02-28T17:00:00.001Z","updatedAt":"2027-02-28T17:30:00.000Z","deviceId":"c4e5f6a7-b8c9-4d0e-9f1a-2b3c4d5e6f70"},"isPending":false}',
  'record:override:stamp':
    '{"record":{"kind":"override","name":"Stamps","normName":"stamp","categories":["post_office","grocery"],"isDeleted":false,"updatedAt":"2027-02-28T17:10:00.000Z","deviceId":"c4e5f6a7-b8c9-4d0e-9f1a-2b3c4d5e6f70"},"isPending":false}',
};

installFakeTimers();

const createServices = (values: Record<string, string>) => ({
  ...createFakeServices(),
  storage: createFakeStorage(new Map(Object.entries(values))),
});

describe('version 1 storage', () => {
  const loadVersion1 = () => loadAppRuntime(createServices(VERSION_1_STORAGE));

  test('opens with its items and overrides', async () => {
    const { records } = await loadVersion1();

    expect(getAllRecords(records.getState())).toMatchObject([
      { name: 'Äpfel', quantity: '2 kg', note: 'Boskoop', status: 'open' },
      { name: 'Stamps', purchasedAt: '2027-02-28T17:30:00.000Z' },
      { kind: 'override', categories: ['post_office', 'grocery'] },
    ]);
  });

  test('opens with its settings', async () => {
    const { settings } = await loadVersion1();

    expect(settings.getState()).toMatchObject({
      radiusM: 200,
      aiEnabled: false,
      language: 'de',
    });
  });

  test('opens with its sync state', async () => {
    const { sync } = await loadVersion1();

    expect(sync.getState()).toMatchObject({
      pendingChanges: 1,
      lastSyncAt: '2027-02-28T18:00:00.000Z',
      hasOtherDevices: true,
    });
  });

  test('keeps its device id and recognizes its names', async () => {
    const { list } = await loadVersion1();

    expect(list.addItems('äpfel, stamps').addedItems).toMatchObject([
      {
        id: '5a6b7c8d-9e0f-4a1b-8c2d-3e4f5a6b7c8d',
        deviceId: '7d1c2b0e-5f43-4a8e-9b67-0c3d2e1f4a5b',
      },
    ]);
  });
});

test.each([
  '{"schemaVersion":2,"deviceId":"device-a"}',
  '{"schemaVersion":2,"device":{"id":"device-a"}}',
])(
  'storage of a newer version is refused unchanged: %s',
  async installation => {
    const values = { ...VERSION_1_STORAGE, installation };
    const services = createServices(values);

    await expect(loadAppRuntime(services)).rejects.toThrow('schemaVersion=2');

    await advanceTime();
    expect(Object.fromEntries(services.storage.values)).toEqual(values);
  },
);

test('an invalid setting falls back to its default and leaves the others', async () => {
  const services = createServices({
    settings: '{"radiusM":75,"aiEnabled":false}',
  });

  const { settings } = await loadAppRuntime(services);

  expect(settings.getState()).toMatchObject({
    radiusM: 100,
    aiEnabled: false,
    language: 'system',
  });
});
