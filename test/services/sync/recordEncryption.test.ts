import { hkdfSync, randomUUID } from 'node:crypto';
import type { UserOverride } from '../../../src/domain/records';
import {
  decodePairingCode,
  generatePairingCode,
} from '../../../src/services/sync/pairingCode';
import {
  decryptRecord,
  encryptRecord,
  getRecordId,
} from '../../../src/services/sync/recordEncryption';
import { deriveSyncKeys } from '../../../src/services/sync/syncKeys';
import { buildItem } from '../../support/factories';

const keys = deriveSyncKeys(generatePairingCode());
const otherKeys = deriveSyncKeys(generatePairingCode());

const buildOverride = (fields: Partial<UserOverride> = {}): UserOverride => ({
  kind: 'override',
  name: 'Stamps',
  normName: 'stamp',
  categories: ['post_office'],
  isDeleted: false,
  updatedAt: '2027-03-01T09:00:00.000Z',
  deviceId: 'device-a',
  ...fields,
});

test.each([
  ['auth', keys.authToken],
  ['encryption', Buffer.from(keys.encryptionKey).toString('hex')],
  ['record-id', Buffer.from(keys.recordIdKey).toString('hex')],
  ['fingerprint', keys.fingerprint],
])("the %s key equals Node's HKDF-SHA256 under its label", (label, key) => {
  const syncKey = decodePairingCode(keys.pairingCode);

  const expected = hkdfSync(
    'sha256',
    syncKey,
    '',
    `hereabouts/v1/${label}`,
    32,
  );

  expect(syncKey).toHaveLength(16);
  expect(key).toBe(Buffer.from(expected).toString('hex'));
});

test.each([
  ['an item', buildItem({ name: 'Crème fraîche 🥛', note: '牛乳\n"2"' })],
  ['a tombstone', buildItem({ status: 'deleted' })],
  ['an override', buildOverride()],
])('%s survives encryption', (_description, record) => {
  expect(decryptRecord(encryptRecord(record, keys), keys)).toEqual(record);
});

test('ordinary items have payloads of one length', () => {
  const items = [
    buildItem({ name: 'Tea' }),
    buildItem({ name: 'Pregnancy test', categories: ['pharmacy', 'grocery'] }),
    buildItem({ status: 'purchased', purchasedAt: '2027-03-01T10:00:00.000Z' }),
  ];

  const lengths = items.map(item => encryptRecord(item, keys).payload.length);

  expect(new Set(lengths).size).toBe(1);
});

test('each encryption uses a new nonce', () => {
  const item = buildItem();

  expect(encryptRecord(item, keys).payload).not.toBe(
    encryptRecord(item, keys).payload,
  );
});

test.each([
  { id: randomUUID() },
  { updatedAt: '2030-01-01T00:00:00.000Z' },
  { deviceId: 'device-b' },
  { isDeleted: true },
  { payload: '' },
  { payload: 'not base64' },
])('a record altered to %j does not decrypt', fields => {
  const record = { ...encryptRecord(buildItem(), keys), ...fields };

  expect(decryptRecord(record, keys)).toBeNull();
});

test.each([
  ['format version', 0],
  ['nonce', 1],
  ['ciphertext', 30],
])('a record with an altered %s does not decrypt', (_part, index) => {
  const record = encryptRecord(buildItem(), keys);
  const bytes = Buffer.from(record.payload, 'base64');
  bytes[index] += 1;

  const payload = bytes.toString('base64');

  expect(decryptRecord({ ...record, payload }, keys)).toBeNull();
});

test('a record does not decrypt with another key', () => {
  expect(decryptRecord(encryptRecord(buildItem(), keys), otherKeys)).toBeNull();
});

test("an override's id depends only on its normName and the key", () => {
  const id = getRecordId(buildOverride(), keys);

  expect(getRecordId(buildOverride({ name: 'STAMP' }), keys)).toBe(id);
  expect(getRecordId(buildOverride({ normName: 'milk' }), keys)).not.toBe(id);
  expect(getRecordId(buildOverride(), otherKeys)).not.toBe(id);
});
