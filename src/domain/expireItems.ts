import { addHours } from 'date-fns/addHours';
import { isRecordDeleted, type Item, type ListRecord } from './records';
import { stampAutomaticChange, type ChangeOrigin } from './timestamps';

const PURCHASE_RETENTION_HOURS = 48;
const TOMBSTONE_RETENTION_HOURS = 30 * 24;

export const getExpiryTime = (purchasedAt: string): number =>
  addHours(purchasedAt, PURCHASE_RETENTION_HOURS).getTime();

/** Returns the purchased items whose retention has ended, marked as deleted. */
export const expireItems = (
  items: Iterable<Item>,
  { time, deviceId }: ChangeOrigin,
): Item[] =>
  [...items]
    .filter(
      ({ status, purchasedAt }) =>
        status === 'purchased' &&
        purchasedAt !== null &&
        getExpiryTime(purchasedAt) <= time,
    )
    .map(item =>
      stampAutomaticChange({ ...item, status: 'deleted' }, deviceId),
    );

/** Expiry barely advances `updatedAt`, so a purchase counts as deleted from its expiry time. */
const getDeletionTime = (record: ListRecord): number =>
  Math.max(
    Date.parse(record.updatedAt),
    record.kind === 'item' && record.purchasedAt
      ? getExpiryTime(record.purchasedAt)
      : 0,
  );

export const isTombstoneExpired = (record: ListRecord, time: number): boolean =>
  isRecordDeleted(record) &&
  addHours(getDeletionTime(record), TOMBSTONE_RETENTION_HOURS).getTime() <=
    time;
