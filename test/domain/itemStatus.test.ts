import {
  markDeleted,
  markPurchased,
  reopenItem,
  revertDeletion,
} from '../../src/domain/itemStatus';
import {
  buildItem,
  buildPurchasedItem,
  buildTimestamp,
} from '../support/factories';
import { ORIGIN } from '../support/listContext';

test('markPurchased sets purchasedAt to the time of the change', () => {
  expect(markPurchased(buildItem(), ORIGIN)).toMatchObject({
    status: 'purchased',
    purchasedAt: buildTimestamp(60_000),
  });
});

describe('reopenItem', () => {
  test('opens a deleted purchase and clears purchasedAt', () => {
    const item = buildPurchasedItem({ status: 'deleted' });

    expect(reopenItem(item, [item], ORIGIN)).toMatchObject([
      { id: item.id, status: 'open', purchasedAt: null },
    ]);
  });

  test('merges into an open item of the same name', () => {
    const openItem = buildItem({ quantity: '2' });
    const item = buildPurchasedItem({ note: 'Whole' });

    expect(reopenItem(item, [openItem, item], ORIGIN)).toMatchObject([
      { id: openItem.id, status: 'open', quantity: '2', note: 'Whole' },
      { id: item.id, status: 'deleted' },
    ]);
  });
});

describe('revertDeletion', () => {
  test.each([
    ['open', buildItem()],
    ['purchased', buildPurchasedItem()],
  ])('returns an item to its prior status "%s"', (status, item) => {
    const deletedItem = markDeleted(item, ORIGIN);

    expect(revertDeletion(deletedItem, [deletedItem], ORIGIN)).toMatchObject([
      { status, purchasedAt: item.purchasedAt },
    ]);
  });

  test('leaves one open item if the name was added again meanwhile', () => {
    const openItem = buildItem();
    const deletedItem = buildItem({ status: 'deleted' });

    const changes = revertDeletion(deletedItem, [openItem], ORIGIN);

    expect(changes.filter(item => item.status === 'open')).toMatchObject([
      { id: openItem.id },
    ]);
  });
});
