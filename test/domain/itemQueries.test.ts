import {
  getOpenItems,
  getPastItems,
  getRestorableItems,
  isUnsorted,
} from '../../src/domain/itemQueries';
import {
  buildItem,
  buildPurchasedItem,
  buildTimestamp,
  buildUnknownItem,
} from '../support/factories';

test('getOpenItems sorts by creation time, then by id', () => {
  const items = [
    buildItem({ id: 'a', createdAt: buildTimestamp(1) }),
    buildItem({ id: 'c' }),
    buildItem({ id: 'b' }),
    buildPurchasedItem({ id: 'd' }),
  ];

  expect(getOpenItems(items).map(item => item.id)).toEqual(['b', 'c', 'a']);
});

test('getPastItems returns the latest purchase of each name, latest first', () => {
  const latestMilk = buildPurchasedItem({ purchasedAt: buildTimestamp(2) });
  const eggs = buildPurchasedItem({ name: 'Eggs', status: 'deleted' });
  const items = [
    eggs,
    buildPurchasedItem({ purchasedAt: buildTimestamp(1) }),
    latestMilk,
    buildItem({ name: 'Rice' }),
  ];

  expect(getPastItems(items)).toEqual([latestMilk, eggs]);
});

describe('getRestorableItems', () => {
  test('returns the deleted items, latest first', () => {
    const milk = buildItem({ status: 'deleted' });
    const eggs = buildItem({
      name: 'Eggs',
      status: 'deleted',
      updatedAt: buildTimestamp(1),
    });

    expect(getRestorableItems([milk, eggs])).toEqual([eggs, milk]);
  });

  test('includes a duplicate of an open item only if it has more details', () => {
    const itemWithNote = buildItem({ status: 'deleted', note: 'Whole' });
    const items = [buildItem(), buildItem({ status: 'deleted' }), itemWithNote];

    expect(getRestorableItems(items)).toEqual([itemWithNote]);
  });
});

test.each([
  ['an unknown item', true, buildUnknownItem()],
  ['an item without a category', true, buildItem({ categories: [] })],
  [
    'an item that the dictionary put in other',
    true,
    buildItem({ categories: ['other'] }),
  ],
  [
    'an item that the user put in other',
    false,
    buildItem({ categories: ['other'], catSource: 'user' }),
  ],
  ['a grocery item', false, buildItem()],
])('isUnsorted for %s is %s', (_description, expected, item) => {
  expect(isUnsorted(item)).toBe(expected);
});
