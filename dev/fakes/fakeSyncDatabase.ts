import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';
import { compareVersions } from '../../src/domain/mergeRecords';
import {
  SyncHttpError,
  type EncryptedRecord,
  type PullPage,
} from '../../src/services/sync/sync.types';
import { MAX_PUSH_RECORDS } from '../../src/services/sync/syncLimits';

const PAGE_SIZE = 500;

const batchSchema = z
  .array(
    z.object({
      id: z.string().uuid(),
      updatedAt: z.string().datetime({ precision: 3, offset: true }),
      deviceId: z.string().regex(/^[ -~]{1,64}$/),
      isDeleted: z.boolean(),
      payload: z.string().base64().max(4096),
    }),
  )
  .max(MAX_PUSH_RECORDS);

interface ListPosition {
  generation: string;
  sequence: number;
  purgeWatermark: number;
}

interface StoredList {
  head: ListPosition;
  /** In order of `sequence`. */
  rows: Map<string, { record: EncryptedRecord; sequence: number }>;
}

/** The lists of the fake sync server, by auth token. */
export interface FakeSyncDatabase {
  maxListRecords: number;
  /** Returns whether any record won the merge. */
  mergeBatch(authToken: string, batch: EncryptedRecord[]): boolean;
  readPage(authToken: string, cursor: string | null): PullPage;
  /** Purges every tombstone, as the real server does after 30 days. */
  purgeTombstones(): void;
  resetGenerations(): void;
  eraseLists(): void;
}

const formatCursor = (position: ListPosition): string =>
  [position.generation, position.sequence, position.purgeWatermark].join('.');

const parseCursor = (cursor: string): ListPosition => {
  const [generation, sequence, purgeWatermark] = cursor.split('.');
  return {
    generation,
    sequence: Number(sequence),
    purgeWatermark: Number(purgeWatermark),
  };
};

const chooseResyncMode = (
  position: ListPosition,
  head: ListPosition,
): PullPage['resyncMode'] => {
  if (
    position.generation !== head.generation ||
    position.sequence > head.sequence
  ) {
    return 'upload';
  }
  const hasMissedPurge =
    head.purgeWatermark > Math.max(position.sequence, position.purgeWatermark);
  return hasMissedPurge ? 'replace' : 'none';
};

const createList = (): StoredList => ({
  head: { generation: createUuid(), sequence: 0, purgeWatermark: 0 },
  rows: new Map(),
});

export const createFakeSyncDatabase = (): FakeSyncDatabase => {
  const lists = new Map<string, StoredList>();

  const database: FakeSyncDatabase = {
    maxListRecords: 10_000,

    mergeBatch: (authToken, batch) => {
      const { data: records } = batchSchema.safeParse(batch);
      if (!records) {
        throw new SyncHttpError(422);
      }
      const list = lists.get(authToken) ?? createList();
      const newIds = new Set(
        records.map(({ id }) => id).filter(id => !list.rows.has(id)),
      );
      if (list.rows.size + newIds.size > database.maxListRecords) {
        throw new SyncHttpError(409);
      }
      const previousSequence = list.head.sequence;
      for (const record of records) {
        const existing = list.rows.get(record.id)?.record;
        if (!existing || compareVersions(record, existing) > 0) {
          list.head.sequence += 1;
          list.rows.delete(record.id);
          list.rows.set(record.id, { record, sequence: list.head.sequence });
          lists.set(authToken, list);
        }
      }
      return list.head.sequence > previousSequence;
    },

    readPage: (authToken, cursor) => {
      const list = lists.get(authToken);
      if (!list) {
        return {
          records: [],
          cursor: null,
          hasMore: false,
          resyncMode: 'upload',
        };
      }
      const { head } = list;
      const position = cursor ? parseCursor(cursor) : { ...head, sequence: 0 };
      const resyncMode = chooseResyncMode(position, head);
      const afterSequence = resyncMode === 'none' ? position.sequence : 0;
      const rows = [...list.rows.values()].filter(
        row => row.sequence > afterSequence,
      );
      const hasMore = rows.length > PAGE_SIZE;
      const { sequence } = hasMore ? rows[PAGE_SIZE - 1] : head;
      return {
        records: rows.slice(0, PAGE_SIZE).map(({ record }) => ({ ...record })),
        cursor: formatCursor({ ...head, sequence }),
        hasMore,
        resyncMode,
      };
    },

    purgeTombstones: () => {
      for (const { head, rows } of lists.values()) {
        for (const { record, sequence } of rows.values()) {
          if (record.isDeleted) {
            rows.delete(record.id);
            head.purgeWatermark = Math.max(head.purgeWatermark, sequence);
          }
        }
      }
    },

    resetGenerations: () =>
      lists.forEach(({ head }) => {
        head.generation = createUuid();
      }),

    eraseLists: () => lists.clear(),
  };
  return database;
};
