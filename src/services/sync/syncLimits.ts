export const REQUEST_TIMEOUT_MS = 8000;
export const MAX_PUSH_RECORDS = 200;

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

/** Returns the delay before retry number `retryIndex`: 50 to 100% of an exponential step. */
export const getBackoffDelay = (retryIndex: number): number =>
  Math.min(INITIAL_BACKOFF_MS * 2 ** retryIndex, MAX_BACKOFF_MS) *
  (0.5 + Math.random() / 2);
