import { planAddition } from '../../src/domain/addItems';
import { getOpenItems } from '../../src/domain/itemQueries';
import { listRecordSchema } from '../../src/domain/records';
import {
  buildItem,
  buildOverride,
  buildPurchasedItem,
  buildTimestamp,
} from '../support/factories';
import { buildListContext } from '../support/listContext';

describe('a new name', () => {
  test('becomes a valid open item with the origin of the change', () => {
    const [item] = planAddition('6 bagels', buildListContext()).addedItems;

    expect(listRecordSchema.parse(item)).toMatchObject({
      name: 'Bagels',
      normName: 'bagel',
      quantity: '6',
      categories: ['grocery'],
      catSource: 'dictionary',
      status: 'open',
      purchasedAt: null,
      updatedAt: buildTimestamp(60_000),
      deviceId: 'device-b',
    });
  });

  test('is listed in the order of the line', () => {
    const names = ['Tea', 'Rice', 'Milk', 'Eggs', 'Leeks', 'Limes'];

    const { addedItems } = planAddition(names.join(','), buildListContext());

    expect(getOpenItems(addedItems).map(item => item.name)).toEqual(names);
  });

  test('takes the categories of its override before the dictionary', () => {
    const override = buildOverride({ name: 'Egg', categories: ['bank'] });

    const result = planAddition('eggs', buildListContext([], [override]));

    expect(result.addedItems).toMatchObject([
      { categories: ['bank'], catSource: 'user' },
    ]);
  });

  test('ignores a removed override', () => {
    const override = buildOverride({ categories: ['bank'], isDeleted: true });

    const result = planAddition('milk', buildListContext([], [override]));

    expect(result.addedItems).toMatchObject([{ categories: ['grocery'] }]);
  });
});

describe('the name of an open item', () => {
  const openItem = buildItem({ name: 'Bagels', quantity: '2' });

  test.each(['BAGEL', '2 bagels'])('is counted as a duplicate: %s', text => {
    expect(planAddition(text, buildListContext([openItem]))).toMatchObject({
      addedItems: [],
      updatedItems: [],
      duplicateCount: 1,
    });
  });

  test('with another quantity updates that item', () => {
    const result = planAddition('6 bagels', buildListContext([openItem]));

    expect(result).toMatchObject({
      addedItems: [],
      updatedItems: [{ id: openItem.id, quantity: '6' }],
      duplicateCount: 0,
    });
  });

  test('does not reopen a purchased item of the same name', () => {
    const items = [buildPurchasedItem({ name: 'Bagels' }), openItem];

    const result = planAddition('bagels', buildListContext(items));

    expect(result.addedItems).toEqual([]);
  });
});

test.each([
  ['milk', '2'],
  ['3 milk', '3'],
])('"%s" reopens the purchased item with quantity %s', (text, quantity) => {
  const item = buildPurchasedItem({ quantity: '2', note: 'Whole' });

  const result = planAddition(text, buildListContext([item]));

  expect(result.addedItems).toMatchObject([
    { id: item.id, status: 'open', purchasedAt: null, note: 'Whole', quantity },
  ]);
});

test('the name of a deleted item creates a new item', () => {
  const deletedItem = buildItem({ status: 'deleted' });

  const [item] = planAddition(
    'milk',
    buildListContext([deletedItem]),
  ).addedItems;

  expect(item.id).not.toBe(deletedItem.id);
});
