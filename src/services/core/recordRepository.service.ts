import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OverrideIndex } from '../../domain/overrides';
import {
  getRecordKey,
  listRecordSchema,
  type Item,
  type ListRecord,
} from '../../domain/records';
import type { Persistence } from './persistence.service';

const STORAGE_PREFIX = 'record:';

const storedRecordSchema = z.object({
  record: listRecordSchema,
  isPending: z.boolean(),
});

type StoredRecord = z.infer<typeof storedRecordSchema>;

export interface RecordCollections {
  /** Items by id, tombstones included. */
  items: ReadonlyMap<string, Item>;
  overrides: OverrideIndex;
  /** Records that the server has not acknowledged, by `getRecordKey`. */
  pendingRecords: ReadonlyMap<string, ListRecord>;
}

export interface RecordState extends RecordCollections {
  /** The number of stored values that failed validation at launch. */
  unreadableCount: number;
  /** Updates the state at once and writes one storage key per record. */
  saveRecords(records: ListRecord[], options: { isPending: boolean }): void;
  /** Removes records from this device without leaving a tombstone. */
  eraseRecords(records: ListRecord[]): void;
}

/** All records on this device, in memory and in storage. */
export type RecordRepository = StoreApi<RecordState>;

type MapChange<T> = [key: string, value: T | undefined];

/** Returns `map` itself if nothing changes, so that its subscribers do not render. */
const updateMap = <T>(
  map: ReadonlyMap<string, T>,
  changes: MapChange<T>[],
): ReadonlyMap<string, T> => {
  if (changes.every(([key, value]) => map.get(key) === value)) {
    return map;
  }
  const updatedMap = new Map(map);
  for (const [key, value] of changes) {
    if (value === undefined) {
      updatedMap.delete(key);
    } else {
      updatedMap.set(key, value);
    }
  }
  return updatedMap;
};

const updateCollections = (
  { items, overrides, pendingRecords }: RecordCollections,
  changes: (StoredRecord & { isErased?: boolean })[],
): RecordCollections => ({
  items: updateMap(
    items,
    changes.flatMap(({ record, isErased }) =>
      record.kind === 'item'
        ? [[record.id, isErased ? undefined : record]]
        : [],
    ),
  ),
  overrides: updateMap(
    overrides,
    changes.flatMap(({ record, isErased }) =>
      record.kind === 'override'
        ? [[record.normName, isErased ? undefined : record]]
        : [],
    ),
  ),
  pendingRecords: updateMap(
    pendingRecords,
    changes.map(({ record, isPending }) => [
      getRecordKey(record),
      isPending ? record : undefined,
    ]),
  ),
});

const getStorageKey = (record: ListRecord): string =>
  STORAGE_PREFIX + getRecordKey(record);

export const getAllRecords = ({
  items,
  overrides,
}: RecordCollections): ListRecord[] => [
  ...items.values(),
  ...overrides.values(),
];

export const loadRecordRepository = async (
  persistence: Persistence,
): Promise<RecordRepository> => {
  const { values, invalidCount } = await persistence.readValues(
    STORAGE_PREFIX,
    storedRecordSchema,
  );
  return createStore<RecordState>(set => ({
    ...updateCollections(
      { items: new Map(), overrides: new Map(), pendingRecords: new Map() },
      values,
    ),
    unreadableCount: invalidCount,

    saveRecords: (records, { isPending }) => {
      if (records.length === 0) {
        return;
      }
      const changes = records.map(record => ({ record, isPending }));
      persistence.writeValues(
        Object.fromEntries(
          changes.map(change => [getStorageKey(change.record), change]),
        ),
      );
      set(state => updateCollections(state, changes));
    },

    eraseRecords: records => {
      persistence.writeValues(
        Object.fromEntries(
          records.map(record => [getStorageKey(record), undefined]),
        ),
      );
      set(state =>
        updateCollections(
          state,
          records.map(record => ({ record, isPending: false, isErased: true })),
        ),
      );
    },
  }));
};
