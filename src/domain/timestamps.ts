import type { ListRecord } from './records';

const USER_CHANGE_STEP_MS = 1000;
const AUTOMATIC_CHANGE_STEP_MS = 1;

/** The time and the device of a change. */
export interface ChangeOrigin {
  /** Milliseconds since the Unix epoch. */
  time: number;
  deviceId: string;
}

export const formatTimestamp = (time: number): string =>
  new Date(time).toISOString();

/**
 * Stamps a change by the user. Whatever the device clocks say, it wins against
 * the version that the user saw and against any automatic change to that version.
 */
export const stampUserChange = <T extends ListRecord>(
  record: T,
  { time, deviceId }: ChangeOrigin,
): T => ({
  ...record,
  deviceId,
  updatedAt: formatTimestamp(
    Math.max(time, Date.parse(record.updatedAt) + USER_CHANGE_STEP_MS),
  ),
});

/**
 * Stamps expiry, an AI result or a duplicate merge. It loses against any change
 * by the user that this device has not received yet.
 */
export const stampAutomaticChange = <T extends ListRecord>(
  record: T,
  deviceId: string,
): T => ({
  ...record,
  deviceId,
  updatedAt: formatTimestamp(
    Date.parse(record.updatedAt) + AUTOMATIC_CHANGE_STEP_MS,
  ),
});
