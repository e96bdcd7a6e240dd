import { buildListRows } from '../../src/domain/listRows';
import type { Item } from '../../src/domain/records';
import {
  buildItem,
  buildItems,
  buildPurchasedItem,
  buildTimestamp,
} from '../support/factories';

const getRowKeys = (...items: Item[]) =>
  buildListRows(items).map(row => row.key);

test('an item has a row in each of its groups, in display order', () => {
  const item = buildItem({ id: 'a', categories: ['hardware', 'grocery'] });

  expect(getRowKeys(item)).toEqual([
    'grocery',
    'grocery:a',
    'hardware',
    'hardware:a',
  ]);
});

test('purchased items come last and once each, latest first', () => {
  const rowKeys = getRowKeys(
    buildPurchasedItem({ id: 'a', categories: ['grocery', 'hardware'] }),
    buildPurchasedItem({ id: 'b', purchasedAt: buildTimestamp(1) }),
    buildItem({ id: 'c', categories: ['other'] }),
  );

  expect(rowKeys).toEqual([
    'other',
    'other:c',
    'purchased',
    'purchased:b',
    'purchased:a',
  ]);
});

test('a deleted item has no row', () => {
  expect(getRowKeys(buildItem({ status: 'deleted' }))).toEqual([]);
});

test('a group has its item count and marks its first and last rows', () => {
  expect(buildListRows(buildItems('Milk', 'Eggs', 'Rice'))).toMatchObject([
    { type: 'header', itemCount: 3 },
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});
