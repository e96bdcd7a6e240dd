import { getRecordKey, type ListRecord } from '../../domain/records';
import type { RecordRepository } from '../core/recordRepository.service';
import { encryptRecord } from './recordEncryption';
import { SyncHttpError } from './sync.types';
import { MAX_PUSH_RECORDS } from './syncLimits';
import type { SyncSession } from './syncSession';

export type RefusalReason = 'listFull' | 'recordRefused';

/** Pending records that the server refused. An edit creates a new object, which is sent again. */
export type Refusals = Map<ListRecord, RefusalReason>;

const REFUSAL_BY_STATUS: Partial<Record<number, RefusalReason>> = {
  409: 'listFull',
  413: 'recordRefused',
  422: 'recordRefused',
};

/** Returns whether `record` is pending and has not been edited since it was read. */
export const isStillPending = (
  record: ListRecord,
  records: RecordRepository,
): boolean =>
  records.getState().pendingRecords.get(getRecordKey(record)) === record;

const isOpenItem = (record: ListRecord): boolean =>
  record.kind === 'item' && record.status === 'open';

const pushBatch = async (
  batch: ListRecord[],
  session: SyncSession,
  records: RecordRepository,
  refusals: Refusals,
): Promise<void> => {
  try {
    await session.pushBatch(
      await session.mapInChunks(batch, record =>
        encryptRecord(record, session.keys),
      ),
    );
    session.assertActive();
    records.getState().saveRecords(
      batch.filter(record => isStillPending(record, records)),
      { isPending: false },
    );
  } catch (error) {
    const reason =
      error instanceof SyncHttpError && REFUSAL_BY_STATUS[error.status];
    if (!reason) {
      throw error;
    }
    if (batch.length === 1) {
      refusals.set(batch[0], reason);
      return;
    }
    for (const record of batch) {
      await pushBatch([record], session, records, refusals);
    }
  }
};

/** Returns the pending records that the server has not refused. */
export const getUnsentRecords = (
  records: RecordRepository,
  refusals: Refusals,
): ListRecord[] =>
  [...records.getState().pendingRecords.values()].filter(
    record => !refusals.has(record),
  );

/** Pushes the unsent records, and adds those that the server refuses to `refusals`. */
export const pushChanges = async (
  session: SyncSession,
  records: RecordRepository,
  refusals: Refusals,
): Promise<void> => {
  // Open items go last. Otherwise a device that pulls between two batches could
  // merge a re-added item into its predecessor, whose deletion is still to come.
  const unsentRecords = getUnsentRecords(records, refusals).sort(
    (a, b) => Number(isOpenItem(a)) - Number(isOpenItem(b)),
  );
  for (let start = 0; start < unsentRecords.length; start += MAX_PUSH_RECORDS) {
    const batch = unsentRecords.slice(start, start + MAX_PUSH_RECORDS);
    await pushBatch(batch, session, records, refusals);
  }
};
