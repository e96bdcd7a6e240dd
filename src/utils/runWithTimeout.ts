export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation exceeded timeoutMs=${timeoutMs}`);
  }
}

/**
 * Runs `operation` with a signal that aborts after `timeoutMs` or when
 * `parentSignal` aborts. Rejects with `TimeoutError` once `timeoutMs` has passed,
 * even if `operation` ignores the signal.
 */
export const runWithTimeout = async <T>(
  operation: (signal: AbortSignal) => Promise<T>,
  timeoutMs: number,
  parentSignal?: AbortSignal,
): Promise<T> => {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  parentSignal?.addEventListener('abort', abortOperation);

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new TimeoutError(timeoutMs));
      abortOperation();
    }, timeoutMs);
  });
  try {
    return await Promise.race([timeout, operation(controller.signal)]);
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abortOperation);
  }
};
