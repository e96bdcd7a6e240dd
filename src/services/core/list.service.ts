import {
  planAddition,
  type AdditionResult,
  type ListContext,
} from '../../domain/addItems';
import type { Dictionary } from '../../domain/categorization/dictionary';
import { planItemEdit, type ItemEdit } from '../../domain/editItem';
import { expireItems, isTombstoneExpired } from '../../domain/expireItems';
import {
  markDeleted,
  markPurchased,
  reopenItem,
  revertDeletion,
} from '../../domain/itemStatus';
import { getActiveOverrides } from '../../domain/overrides';
import { getRecordKey, type Item, type ListRecord } from '../../domain/records';
import { stampUserChange, type ChangeOrigin } from '../../domain/timestamps';
import type { Clock } from './appServices';
import {
  getAllRecords,
  type RecordRepository,
} from './recordRepository.service';

/** Changes to the list. An optional `time` is when the user acted, if that was earlier than now. */
export interface ListService {
  addItems(text: string): AdditionResult;
  checkItem(itemId: string, time?: number): void;
  /** Unchecks a purchased item or restores a deleted one. */
  reopenItem(itemId: string, time?: number): void;
  deleteItems(itemIds: string[]): void;
  undoDeletion(itemIds: string[]): void;
  editItem(itemId: string, edit: ItemEdit): void;
  removeOverrides(normNames: string[]): void;
  /**
   * Deletes expired purchases and erases expired tombstones. If `hasSynced`, a
   * pending tombstone stays, because other devices still need it.
   */
  sweepRecords(hasSynced: boolean): void;
}

interface ListDependencies {
  records: RecordRepository;
  clock: Clock;
  deviceId: string;
  getActiveDictionary(): Dictionary;
}

export const createListService = ({
  records,
  clock,
  deviceId,
  getActiveDictionary,
}: ListDependencies): ListService => {
  const getOrigin = (time = clock.getTime()): ChangeOrigin => ({
    time,
    deviceId,
  });

  const getContext = (): ListContext => {
    const { items, overrides } = records.getState();
    const dictionary = getActiveDictionary();
    return { items, overrides, dictionary, origin: getOrigin() };
  };

  const getAllItems = (): Iterable<Item> => records.getState().items.values();

  const findItems = (itemIds: string[]): Item[] =>
    itemIds.flatMap(itemId => records.getState().items.get(itemId) ?? []);

  const saveChanges = (changedRecords: ListRecord[]): void => {
    if (changedRecords.length > 0) {
      records.getState().saveRecords(changedRecords, { isPending: true });
    }
  };

  return {
    addItems: text => {
      const result = planAddition(text, getContext());
      saveChanges([...result.addedItems, ...result.updatedItems]);
      return result;
    },

    checkItem: (itemId, time) =>
      saveChanges(
        findItems([itemId])
          .filter(item => item.status === 'open')
          .map(item => markPurchased(item, getOrigin(time))),
      ),

    reopenItem: (itemId, time) =>
      saveChanges(
        findItems([itemId])
          .filter(item => item.status !== 'open')
          .flatMap(item => reopenItem(item, getAllItems(), getOrigin(time))),
      ),

    deleteItems: itemIds =>
      saveChanges(
        findItems(itemIds)
          .filter(item => item.status !== 'deleted')
          .map(item => markDeleted(item, getOrigin())),
      ),

    undoDeletion: itemIds =>
      saveChanges(
        findItems(itemIds)
          .filter(item => item.status === 'deleted')
          .flatMap(item => revertDeletion(item, getAllItems(), getOrigin())),
      ),

    editItem: (itemId, edit) =>
      saveChanges(
        findItems([itemId]).flatMap(item =>
          planItemEdit(item, edit, getContext()),
        ),
      ),

    removeOverrides: normNames =>
      saveChanges(
        getActiveOverrides(records.getState().overrides)
          .filter(override => normNames.includes(override.normName))
          .map(override =>
            stampUserChange({ ...override, isDeleted: true }, getOrigin()),
          ),
      ),

    sweepRecords: hasSynced => {
      const origin = getOrigin();
      saveChanges(expireItems(getAllItems(), origin));
      const state = records.getState();
      state.eraseRecords(
        getAllRecords(state).filter(
          record =>
            isTombstoneExpired(record, origin.time) &&
            !(hasSynced && state.pendingRecords.has(getRecordKey(record))),
        ),
      );
    },
  };
};
