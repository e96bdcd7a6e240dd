import { randomBytes, randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createFakeSyncServer } from '../../../dev/fakes/fakeSyncServer';
import mergeVectors from '../../../fixtures/merge-vectors.json';
import type {
  EncryptedRecord,
  StreamEvent,
  SyncClient,
} from '../../../src/services/sync/sync.types';
import { createNodeSyncClient } from '../../support/nodeSyncClient';
import { startServer } from '../../support/realServer';
import { waitForState } from '../../support/waitForState';

const createToken = () => randomBytes(32).toString('hex');

const buildRecord = (fields: Partial<EncryptedRecord> = {}) => ({
  id: randomUUID(),
  updatedAt: '2027-03-01T09:00:00.000Z',
  deviceId: 'device-a',
  isDeleted: false,
  payload: randomBytes(12).toString('base64'),
  ...fields,
});

const buildRecords = (length: number) =>
  Array.from({ length }, () => buildRecord());

const connectToFake = async () => ({
  client: createFakeSyncServer().createClient(),
  stop: async () => {},
});

const connectToReal = async () => {
  const { url, stop } = await startServer();
  return { client: createNodeSyncClient(url), stop };
};

describe.each([
  ['the in-memory server', connectToFake],
  ['the real server', connectToReal],
])('%s', (_name, connectToServer) => {
  const streamClosers: (() => void)[] = [];
  let client: SyncClient;
  let stop: () => Promise<void>;
  let token: string;

  beforeAll(async () => {
    ({ client, stop } = await connectToServer());
  }, 90_000);
  afterAll(() => stop());
  beforeEach(() => {
    token = createToken();
  });
  afterEach(() => streamClosers.splice(0).forEach(close => close()));

  const pushRecords = (records: EncryptedRecord[]) =>
    client.pushRecords(token, records);

  const pullPage = (cursor: string | null = null) =>
    client.pullRecords(token, cursor);

  const pushInBatches = async (records: EncryptedRecord[]) => {
    for (let start = 0; start < records.length; start += 200) {
      await pushRecords(records.slice(start, start + 200));
    }
  };

  const openStream = async (streamToken = token) => {
    const store = createStore<StreamEvent[]>(() => []);
    streamClosers.push(
      client.openStream(streamToken, event =>
        store.setState(events => [...events, event], true),
      ),
    );
    await waitForState(store, events => events.length > 0);
    return store;
  };

  test('returns an empty page without a cursor for an unknown list', async () => {
    await pushRecords([]);

    expect(await pullPage()).toEqual({
      records: [],
      cursor: null,
      hasMore: false,
      resyncMode: 'upload',
    });
  });

  test('returns pushed records unchanged, tombstones included', async () => {
    const records = [
      buildRecord({ updatedAt: '2027-03-01T11:00:00.000+02:00' }),
      buildRecord({ isDeleted: true }),
    ];

    await pushRecords(records);

    expect(await pullPage()).toMatchObject({ records, resyncMode: 'none' });
  });

  test('returns only the changes after a cursor', async () => {
    await pushRecords([buildRecord()]);
    const { cursor } = await pullPage();
    const record = buildRecord();

    await pushRecords([record]);

    expect((await pullPage(cursor)).records).toEqual([record]);
  });

  test('treats a repeated push as no change', async () => {
    const records = buildRecords(2);
    await pushRecords(records);
    const { cursor } = await pullPage();

    await pushRecords(records);

    expect((await pullPage(cursor)).records).toEqual([]);
  });

  test.each(mergeVectors)('merges: $description', async vector => {
    const id = randomUUID();
    const existing = buildRecord({ id, ...vector.existing });
    const incoming = buildRecord({ id, ...vector.incoming });

    await pushRecords([existing]);
    await pushRecords([incoming]);

    const expected = vector.winner === 'incoming' ? incoming : existing;
    expect((await pullPage()).records).toEqual([expected]);
  });

  test('returns 500 records a page', async () => {
    const records = buildRecords(501);
    await pushInBatches(records);

    const firstPage = await pullPage();
    const secondPage = await pullPage(firstPage.cursor);

    expect(firstPage).toMatchObject({
      records: records.slice(0, 500),
      hasMore: true,
    });
    expect(secondPage).toMatchObject({
      records: records.slice(500),
      hasMore: false,
      resyncMode: 'none',
    });
  });

  test("answers another generation's cursor with the whole list and upload", async () => {
    const otherToken = createToken();
    await client.pushRecords(otherToken, [buildRecord()]);
    const { cursor } = await client.pullRecords(otherToken, null);
    const records = [buildRecord()];
    await pushRecords(records);

    expect(await pullPage(cursor)).toMatchObject({
      records,
      resyncMode: 'upload',
    });
  });

  test("never lets one token read another's list, even with its cursor", async () => {
    await pushRecords([buildRecord()]);
    const { cursor } = await pullPage();
    await pushRecords([buildRecord()]);

    for (const since of [null, cursor]) {
      const page = await client.pullRecords(createToken(), since);
      expect(page.records).toEqual([]);
    }
  });

  test("never lets one token change another's record", async () => {
    const record = buildRecord();
    await pushRecords([record]);

    await client.pushRecords(createToken(), [
      { ...record, updatedAt: '2030-01-01T00:00:00.000Z' },
    ]);

    expect((await pullPage()).records).toEqual([record]);
  });

  test('refuses a malformed token on every route', async () => {
    token = 'not-a-token';

    await expect(pullPage()).rejects.toMatchObject({ status: 401 });
    await expect(pushRecords([])).rejects.toMatchObject({ status: 401 });
    expect((await openStream()).getState()).toEqual(['error']);
  });

  test.each([
    ['201 records', buildRecords(200)],
    ['a long payload', [buildRecord({ payload: 'A'.repeat(4100) })]],
    ['a payload that is not base64', [buildRecord({ payload: '???' })]],
    ['an id that is not a UUID', [buildRecord({ id: 'milk' })]],
    ['a long deviceId', [buildRecord({ deviceId: 'a'.repeat(65) })]],
    ['no time zone', [buildRecord({ updatedAt: '2027-03-01T09:00:00.000' })]],
  ])('refuses a whole push that has %s', async (_description, records) => {
    await expect(
      pushRecords([buildRecord(), ...records]),
    ).rejects.toMatchObject({ status: 422 });

    expect((await pullPage()).records).toEqual([]);
  });

  test('refuses only new records once a list holds 10,000', async () => {
    const records = buildRecords(10_000);
    await pushInBatches(records);

    await expect(pushRecords([buildRecord()])).rejects.toMatchObject({
      status: 409,
    });
    await expect(
      pushRecords([{ ...records[0], updatedAt: '2030-01-01T00:00:00.000Z' }]),
    ).resolves.toBeUndefined();
  });

  test("sends a ping on connecting, and changed only to the pushed list's streams", async () => {
    const otherStream = await openStream(createToken());
    const stream = await openStream();

    await pushRecords([buildRecord()]);

    await waitForState(stream, events => events.length > 1);
    expect(stream.getState()).toEqual(['ping', 'changed']);
    expect(otherStream.getState()).toEqual(['ping']);
  });

  test('refuses the 21st stream of a list', async () => {
    await Promise.all(Array.from({ length: 20 }, () => openStream()));

    expect((await openStream()).getState()).toEqual(['error']);
  });
});
