import { v4 as createUuid } from 'uuid';
import type { StubbedStore } from '../../dev/fakes/fakePlaces';
import type { FakeStorage } from '../../dev/fakes/fakeStorage';
import { normalizeName } from '../../src/domain/parsing/normalizeName';
import {
  getRecordKey,
  type Item,
  type ListRecord,
  type UserOverride,
} from '../../src/domain/records';

export const START_TIME = Date.parse('2027-03-01T09:00:00.000Z');

/** Returns the timestamp that is `offsetMs` after `START_TIME`. */
export const buildTimestamp = (offsetMs = 0): string =>
  new Date(START_TIME + offsetMs).toISOString();

export const buildItem = (fields: Partial<Item> = {}): Item => {
  const { name = 'Milk' } = fields;
  const timestamp = buildTimestamp();
  return {
    kind: 'item',
    id: createUuid(),
    name,
    normName: normalizeName(name),
    categories: ['grocery'],
    catSource: 'dictionary',
    status: 'open',
    purchasedAt: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    deviceId: 'device-a',
    ...fields,
  };
};

/** Builds grocery items whose creation order is the order of `names`. */
export const buildItems = (...names: string[]): Item[] =>
  names.map((name, index) =>
    buildItem({ name, createdAt: buildTimestamp(index - names.length) }),
  );

export const buildPurchasedItem = (fields: Partial<Item> = {}): Item => {
  const { purchasedAt = buildTimestamp() } = fields;
  return buildItem({
    status: 'purchased',
    purchasedAt,
    updatedAt: purchasedAt!,
    ...fields,
  });
};

/** Builds an item that the dictionary did not recognize. */
export const buildUnknownItem = (fields: Partial<Item> = {}): Item =>
  buildItem({
    name: 'Zorbplex',
    categories: ['other'],
    catSource: 'none',
    ...fields,
  });

export const buildOverride = (
  fields: Partial<UserOverride> = {},
): UserOverride => {
  const { name = 'Milk' } = fields;
  return {
    kind: 'override',
    name,
    normName: normalizeName(name),
    categories: ['pharmacy'],
    isDeleted: false,
    updatedAt: buildTimestamp(),
    deviceId: 'device-a',
    ...fields,
  };
};

export const buildStore = (
  fields: Partial<StubbedStore> = {},
): StubbedStore => ({
  name: 'Corner Market',
  category: 'grocery',
  distanceM: 30,
  ...fields,
});

export const storeRecords = (
  storage: FakeStorage,
  records: ListRecord[],
  isPending = false,
): void =>
  records.forEach(record =>
    storage.values.set(
      `record:${getRecordKey(record)}`,
      JSON.stringify({ record, isPending }),
    ),
  );

export const readStoredItems = (storage: FakeStorage): Item[] =>
  [...storage.values]
    .filter(([key]) => key.startsWith('record:item:'))
    .map(([, value]) => JSON.parse(value).record);
