import { mergeDuplicateItems } from '../../domain/mergeDuplicates';
import { mergeRecords } from '../../domain/mergeRecords';
import { getRecordKey, type ListRecord } from '../../domain/records';
import type { Persistence } from '../core/persistence.service';
import {
  getAllRecords,
  type RecordRepository,
} from '../core/recordRepository.service';
import { decryptRecord, getRecordId } from './recordEncryption';
import type { PullPage } from './sync.types';
import type { SyncMetadataStore } from './syncMetadata.service';
import type { SyncSession } from './syncSession';

export interface PullDependencies {
  records: RecordRepository;
  metadata: SyncMetadataStore;
  persistence: Persistence;
  deviceId: string;
}

interface RemoteChanges extends Pick<PullPage, 'cursor' | 'resyncMode'> {
  /** The latest version of each record received. An undecryptable one is null. */
  recordsById: Map<string, ListRecord | null>;
}

const readAllPages = async (
  session: SyncSession,
  cursor: string | null,
): Promise<RemoteChanges> => {
  const changes: RemoteChanges = {
    recordsById: new Map(),
    cursor,
    // Without a cursor, nothing proves that the server still has this device's records.
    resyncMode: cursor === null ? 'upload' : 'none',
  };
  let page: PullPage;
  do {
    page = await session.pullPage(changes.cursor);
    changes.cursor = page.cursor;
    if (page.resyncMode !== 'none') {
      changes.recordsById.clear();
      // `replace` must not override `upload`: it would erase records that the server never had.
      if (changes.resyncMode !== 'upload') {
        changes.resyncMode = page.resyncMode;
      }
    }
    await session.mapInChunks(page.records, record =>
      changes.recordsById.set(record.id, decryptRecord(record, session.keys)),
    );
  } while (page.hasMore);
  return changes;
};

const applyRemoteRecords = (
  remoteRecords: ListRecord[],
  { records, metadata, deviceId }: PullDependencies,
): void => {
  const { items, overrides, pendingRecords, saveRecords } = records.getState();
  const isPending = (record: ListRecord): boolean =>
    pendingRecords.has(getRecordKey(record));
  const { newerRemoteRecords, newerLocalRecords, equalRecords } = mergeRecords(
    remoteRecords,
    record =>
      record.kind === 'item'
        ? items.get(record.id)
        : overrides.get(record.normName),
  );
  saveRecords(
    newerLocalRecords.filter(record => !isPending(record)),
    { isPending: true },
  );
  saveRecords([...newerRemoteRecords, ...equalRecords.filter(isPending)], {
    isPending: false,
  });
  // Only a version that is new to this device counts: its own uploads carry other deviceIds too.
  if (newerRemoteRecords.some(record => record.deviceId !== deviceId)) {
    metadata.setState({ hasOtherDevices: true });
  }
};

/** Uploads or erases the acknowledged records that the server's full list lacks. */
const reconcileAbsentRecords = (
  { recordsById, resyncMode }: RemoteChanges,
  { keys }: SyncSession,
  records: RecordRepository,
): void => {
  const state = records.getState();
  const absentRecords = getAllRecords(state).filter(
    record =>
      !state.pendingRecords.has(getRecordKey(record)) &&
      !recordsById.has(getRecordId(record, keys)),
  );
  if (resyncMode === 'replace') {
    state.eraseRecords(absentRecords);
  } else {
    state.saveRecords(absentRecords, { isPending: true });
  }
};

/**
 * Reads every page, merges the records in one step, and then saves the cursor.
 * An interrupted pull therefore changes nothing.
 */
export const pullChanges = async (
  session: SyncSession,
  dependencies: PullDependencies,
): Promise<void> => {
  const { records, metadata, persistence, deviceId } = dependencies;
  const changes = await readAllPages(session, metadata.getState().cursor);
  session.assertActive();

  if (changes.resyncMode !== 'none') {
    reconcileAbsentRecords(changes, session, records);
  }
  if (changes.recordsById.size > 0) {
    applyRemoteRecords(
      [...changes.recordsById.values()].filter(record => record !== null),
      dependencies,
    );
    const { items, saveRecords } = records.getState();
    saveRecords(mergeDuplicateItems(items.values(), deviceId), {
      isPending: true,
    });
  }

  try {
    await persistence.flushWrites();
  } catch {
    // `writeStatus` reports the failure. With the old cursor, the next pull repeats these records.
    return;
  }
  session.assertActive();
  metadata.setState({ cursor: changes.cursor });
};
