import { v4 as createUuid } from 'uuid';
import { normalizeName } from '../../src/domain/parsing/normalizeName';
import type { Item } from '../../src/domain/records';

export const START_TIME = Date.parse('2027-03-01T09:00:00.000Z');

export const buildItem = (fields: Partial<Item> = {}): Item => {
  const { name = 'Milk' } = fields;
  const timestamp = new Date(START_TIME).toISOString();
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
