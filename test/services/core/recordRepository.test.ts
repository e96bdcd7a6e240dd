import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createPersistence } from '../../../src/services/core/persistence.service';
import {
  getAllRecords,
  loadRecordRepository,
} from '../../../src/services/core/recordRepository.service';
import { buildItem, buildOverride } from '../../support/factories';

const loadRepository = async () => {
  const storage = createFakeStorage();
  const persistence = createPersistence(storage);
  const { getState } = await loadRecordRepository(persistence);
  const reloadState = async () => {
    await persistence.flushWrites();
    return (await loadRecordRepository(createPersistence(storage))).getState();
  };
  return { storage, getState, reloadState };
};

test('saved items and overrides are loaded again, each from its own key', async () => {
  const { storage, getState, reloadState } = await loadRepository();
  const records = [buildItem({ note: 'Whole' }), buildOverride()];

  getState().saveRecords(records, { isPending: false });

  expect(getAllRecords(await reloadState())).toEqual(records);
  expect(storage.values.size).toBe(2);
});

test('only unacknowledged records are pending after a reload', async () => {
  const { getState, reloadState } = await loadRepository();
  const [milk, eggs] = [buildItem(), buildItem({ name: 'Eggs' })];

  getState().saveRecords([milk, eggs], { isPending: true });
  getState().saveRecords([milk], { isPending: false });

  expect([...(await reloadState()).pendingRecords.values()]).toEqual([eggs]);
});

test('an acknowledgement keeps the identity of the item index', async () => {
  const { getState } = await loadRepository();
  const item = buildItem();
  getState().saveRecords([item], { isPending: true });
  const { items } = getState();

  getState().saveRecords([item], { isPending: false });

  expect(getState().items).toBe(items);
});

test('an erased record leaves the state, the queue and storage', async () => {
  const { getState, reloadState } = await loadRepository();
  const records = [buildItem(), buildOverride()];
  getState().saveRecords(records, { isPending: true });

  getState().eraseRecords(records);

  expect(getAllRecords(getState())).toEqual([]);
  expect(getState().pendingRecords.size).toBe(0);
  expect(getAllRecords(await reloadState())).toEqual([]);
});

test('a record that fails validation is counted and affects no other', async () => {
  const { getState, reloadState } = await loadRepository();
  const validItem = buildItem();
  const invalidItem = buildItem({ updatedAt: 'yesterday' });
  getState().saveRecords([invalidItem, validItem], { isPending: false });

  const state = await reloadState();

  expect(getAllRecords(state)).toEqual([validItem]);
  expect(state.unreadableCount).toBe(1);
});
