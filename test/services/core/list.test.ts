import { millisecondsInDay } from 'date-fns/constants';
import type { ListRecord } from '../../../src/domain/records';
import { loadAppRuntime } from '../../../src/store/appRuntime';
import {
  buildItem,
  buildOverride,
  buildPurchasedItem,
  buildTimestamp,
  START_TIME,
  storeRecords,
} from '../../support/factories';
import { createFakeServices } from '../../support/fakeServices';
import { installFakeTimers } from '../../support/fakeSyncNetwork';

installFakeTimers();

const loadList = async (storedRecords: ListRecord[], isPending = false) => {
  const services = createFakeServices();
  storeRecords(services.storage, storedRecords, isPending);
  const { list, records } = await loadAppRuntime(services);
  return {
    list,
    getItems: () => [...records.getState().items.values()],
    getPendingRecords: () => [...records.getState().pendingRecords.values()],
  };
};

test('added and updated items are queued, and a duplicate is not', async () => {
  const { list, getPendingRecords } = await loadList([
    buildItem({ name: 'Milk' }),
    buildItem({ name: 'Eggs' }),
  ]);

  list.addItems('milk, 6 eggs, rice');

  expect(getPendingRecords()).toMatchObject([
    { name: 'Rice' },
    { name: 'Eggs', quantity: '6' },
  ]);
});

test('a check with an earlier time is purchased at that time', async () => {
  const item = buildItem();
  const { list, getItems } = await loadList([item]);

  list.checkItem(item.id, START_TIME - 5000);

  expect(getItems()).toMatchObject([{ purchasedAt: buildTimestamp(-5000) }]);
});

test('an action that does not fit the status of its item changes nothing', async () => {
  const openItem = buildItem();
  const purchasedItem = buildPurchasedItem({ name: 'Eggs' });
  const deletedItem = buildItem({ name: 'Rice', status: 'deleted' });
  const { list, getPendingRecords } = await loadList([
    openItem,
    purchasedItem,
    deletedItem,
  ]);

  list.reopenItem(openItem.id);
  list.checkItem(purchasedItem.id);
  list.checkItem(deletedItem.id);
  list.deleteItems([deletedItem.id]);
  list.undoDeletion([openItem.id, purchasedItem.id]);

  expect(getPendingRecords()).toEqual([]);
});

test('an action on an unknown id changes nothing', async () => {
  const { list, getItems } = await loadList([]);
  const edit = { name: 'Milk', quantity: '', note: '', categories: [] };

  list.checkItem('unknown');
  list.deleteItems(['unknown']);
  list.editItem('unknown', edit);

  expect(getItems()).toEqual([]);
});

test('a removed override is queued as a tombstone', async () => {
  const { list, getPendingRecords } = await loadList([
    buildOverride({ name: 'Milk' }),
    buildOverride({ name: 'Eggs' }),
  ]);

  list.removeOverrides(['milk']);

  expect(getPendingRecords()).toMatchObject([
    { normName: 'milk', isDeleted: true },
  ]);
});

test.each([
  { isPending: false, hasSynced: true, itemCount: 0 },
  { isPending: true, hasSynced: false, itemCount: 0 },
  { isPending: true, hasSynced: true, itemCount: 1 },
])(
  'a sweep leaves $itemCount old tombstones if isPending=$isPending and hasSynced=$hasSynced',
  async ({ isPending, hasSynced, itemCount }) => {
    const updatedAt = buildTimestamp(-40 * millisecondsInDay);
    const tombstone = buildItem({ status: 'deleted', updatedAt });
    const { list, getItems } = await loadList([tombstone], isPending);

    list.sweepRecords(hasSynced);

    expect(getItems()).toHaveLength(itemCount);
  },
);
