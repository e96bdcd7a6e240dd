import {
  mergeDuplicateItems,
  mergeItemDetails,
} from '../../src/domain/mergeDuplicates';
import {
  buildItem,
  buildPurchasedItem,
  buildTimestamp,
} from '../support/factories';

describe('mergeItemDetails', () => {
  test.each([
    ['takes the only note', undefined, 'Whole', 'Whole'],
    ['joins two notes', 'Whole', 'Organic', 'Whole\nOrganic'],
    ['repeats no note', 'Whole, organic', 'Whole', 'Whole, organic'],
    ['stays within 200 characters', 'a'.repeat(199), 'b', 'a'.repeat(199)],
  ])('%s', (_behaviour, note, duplicateNote, expectedNote) => {
    const mergedItem = mergeItemDetails(
      buildItem({ note }),
      buildItem({ note: duplicateNote }),
    );

    expect(mergedItem.note).toBe(expectedNote);
  });

  test('returns the target itself if it already has a quantity', () => {
    const target = buildItem({ quantity: '2' });

    expect(mergeItemDetails(target, buildItem({ quantity: '3' }))).toBe(target);
  });
});

describe('mergeDuplicateItems', () => {
  test('keeps the smallest id, with the details of the others', () => {
    const items = [
      buildItem({ id: 'c', name: 'Radish', note: 'Red' }),
      buildItem({ id: 'a', name: 'Radishes' }),
      buildItem({ id: 'b', name: 'radish', quantity: '6' }),
    ];
    const updatedAt = buildTimestamp(1);

    expect(mergeDuplicateItems(items, 'device-b')).toMatchObject([
      { id: 'a', status: 'open', note: 'Red', quantity: '6', updatedAt },
      { id: 'b', status: 'deleted', updatedAt },
      { id: 'c', status: 'deleted', updatedAt },
    ]);
  });

  test('merges neither different names nor a purchased item', () => {
    const items = [
      buildItem(),
      buildPurchasedItem(),
      buildItem({ name: 'Eggs' }),
    ];

    expect(mergeDuplicateItems(items, 'device-b')).toEqual([]);
  });
});
