import { QueryClient } from '@tanstack/react-query';
import { SyncHttpError } from './sync.types';
import { getBackoffDelay } from './syncLimits';

const QUERY_KEY = ['sync'];

/** Runs sync attempts one at a time, and retries a failed one with backoff. */
export interface SyncRunner {
  /** Starts an attempt after the current attempt or backoff delay, if any. */
  scheduleAttempt(): void;
  /** Starts an attempt after the current one, skipping any backoff. Resolves when it has ended. */
  runAttempt(): Promise<void>;
  /** Cancels the current attempt or backoff delay, and starts an attempt. */
  restartAttempt(): void;
  cancelAttempt(): void;
}

interface RunnerOptions {
  synchronize(signal: AbortSignal): Promise<void>;
  canRetry(): boolean;
}

export const createSyncRunner = ({
  synchronize,
  canRetry,
}: RunnerOptions): SyncRunner => {
  const queryClient = new QueryClient();
  let phase: 'idle' | 'running' | 'backoff' = 'idle';
  let isAttemptScheduled = false;
  const nextAttemptCallbacks: (() => void)[] = [];
  const currentAttemptCallbacks: (() => void)[] = [];

  const finishAttempt = (hasFailed: boolean): void => {
    phase = hasFailed && canRetry() ? 'backoff' : 'idle';
    currentAttemptCallbacks.splice(0).forEach(callback => callback());
    if (nextAttemptCallbacks.length > 0 || (isAttemptScheduled && !hasFailed)) {
      restartAttempt();
    }
  };

  const executeAttempt = async (signal: AbortSignal): Promise<null> => {
    phase = 'running';
    isAttemptScheduled = false;
    currentAttemptCallbacks.push(...nextAttemptCallbacks.splice(0));
    let hasFailed = true;
    try {
      await synchronize(signal);
      hasFailed = false;
      return null;
    } finally {
      if (!signal.aborted) {
        finishAttempt(hasFailed);
      }
    }
  };

  const cancelQuery = (): void => {
    queryClient.cancelQueries(
      { queryKey: QUERY_KEY },
      { silent: true, revert: false },
    );
  };

  const restartAttempt = (): void => {
    cancelQuery();
    queryClient
      .query({
        queryKey: QUERY_KEY,
        queryFn: ({ signal }) => executeAttempt(signal),
        retry: () => phase === 'backoff',
        retryDelay: (retryIndex, error) =>
          Math.max(
            getBackoffDelay(retryIndex),
            error instanceof SyncHttpError ? error.retryAfterMs : 0,
          ),
        // React Query's online state is global; each runtime has its own network monitor.
        networkMode: 'always',
        gcTime: Infinity,
      })
      // `synchronize` has already reported the failure.
      .catch(() => {});
  };

  return {
    restartAttempt,

    scheduleAttempt: () => {
      isAttemptScheduled = true;
      if (phase === 'idle') {
        restartAttempt();
      }
    },

    runAttempt: () =>
      new Promise(resolve => {
        nextAttemptCallbacks.push(resolve);
        if (phase !== 'running') {
          restartAttempt();
        }
      }),

    cancelAttempt: () => {
      cancelQuery();
      isAttemptScheduled = false;
      currentAttemptCallbacks.push(...nextAttemptCallbacks.splice(0));
      finishAttempt(false);
    },
  };
};
