import { isRecordDeleted, type ListRecord } from './records';

/** The fields that decide a merge. The server sees them and applies the same rule. */
export interface RecordVersion {
  updatedAt: string;
  deviceId: string;
  isDeleted: boolean;
}

export const getRecordVersion = (record: ListRecord): RecordVersion => ({
  updatedAt: record.updatedAt,
  deviceId: record.deviceId,
  isDeleted: isRecordDeleted(record),
});

/**
 * Returns a positive number if `a` wins, a negative number if `b` wins, and 0
 * for the same version. The later `updatedAt` wins, then a live record, then the
 * greater `deviceId`.
 */
export const compareVersions = (a: RecordVersion, b: RecordVersion): number => {
  const timeDifference = Date.parse(a.updatedAt) - Date.parse(b.updatedAt);
  if (timeDifference !== 0) {
    return timeDifference;
  }
  if (a.isDeleted !== b.isDeleted) {
    return a.isDeleted ? -1 : 1;
  }
  if (a.deviceId !== b.deviceId) {
    return a.deviceId > b.deviceId ? 1 : -1;
  }
  return 0;
};

export interface MergeResult {
  /** Remote records that are new to this device or win against its version. */
  newerRemoteRecords: ListRecord[];
  /** Local records that win against the server's version. */
  newerLocalRecords: ListRecord[];
  /** Local records that the server holds in the same version. */
  equalRecords: ListRecord[];
}

export const mergeRecords = (
  remoteRecords: ListRecord[],
  findLocalRecord: (remoteRecord: ListRecord) => ListRecord | undefined,
): MergeResult => {
  const result: MergeResult = {
    newerRemoteRecords: [],
    newerLocalRecords: [],
    equalRecords: [],
  };
  for (const remoteRecord of remoteRecords) {
    const localRecord = findLocalRecord(remoteRecord);
    if (!localRecord) {
      result.newerRemoteRecords.push(remoteRecord);
      continue;
    }
    const order = compareVersions(
      getRecordVersion(remoteRecord),
      getRecordVersion(localRecord),
    );
    if (order > 0) {
      result.newerRemoteRecords.push(remoteRecord);
    } else if (order < 0) {
      result.newerLocalRecords.push(localRecord);
    } else {
      result.equalRecords.push(localRecord);
    }
  }
  return result;
};
