import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { expireItems, isTombstoneExpired } from '../../src/domain/expireItems';
import {
  buildItem,
  buildOverride,
  buildPurchasedItem,
  buildTimestamp,
  START_TIME,
} from '../support/factories';

const EXPIRY_TIME = START_TIME + 48 * millisecondsInHour;
const TOMBSTONE_RETENTION_MS = 30 * millisecondsInDay;

const buildOrigin = (time: number) => ({ time, deviceId: 'device-b' });

describe('expireItems', () => {
  test('keeps a purchase until 48 hours have passed', () => {
    const items = [buildPurchasedItem()];

    expect(expireItems(items, buildOrigin(EXPIRY_TIME - 1))).toEqual([]);
  });

  test('deletes a purchase at 48 hours, as an automatic change', () => {
    const items = [buildPurchasedItem()];

    expect(expireItems(items, buildOrigin(EXPIRY_TIME))).toMatchObject([
      { status: 'deleted', updatedAt: buildTimestamp(1) },
    ]);
  });

  test('changes no open or deleted item', () => {
    const items = [buildItem(), buildPurchasedItem({ status: 'deleted' })];

    expect(expireItems(items, buildOrigin(EXPIRY_TIME))).toEqual([]);
  });
});

describe('isTombstoneExpired', () => {
  test.each([
    ['item', buildItem({ status: 'deleted' })],
    ['override', buildOverride({ isDeleted: true })],
  ])('is true for a deleted %s from 30 days on', (_kind, record) => {
    const time = START_TIME + TOMBSTONE_RETENTION_MS;

    expect(isTombstoneExpired(record, time - 1)).toBe(false);
    expect(isTombstoneExpired(record, time)).toBe(true);
  });

  test('is false for a live record of any age', () => {
    const time = START_TIME + 10 * TOMBSTONE_RETENTION_MS;

    expect(isTombstoneExpired(buildItem(), time)).toBe(false);
  });

  test('counts the 30 days of an expired purchase from its expiry', () => {
    const origin = buildOrigin(EXPIRY_TIME);
    const [tombstone] = expireItems([buildPurchasedItem()], origin);

    const time = EXPIRY_TIME + TOMBSTONE_RETENTION_MS - 1;

    expect(isTombstoneExpired(tombstone, time)).toBe(false);
  });
});
