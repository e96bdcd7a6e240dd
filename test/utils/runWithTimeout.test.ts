import { runWithTimeout, TimeoutError } from '../../src/utils/runWithTimeout';
import { installFakeTimers } from '../support/fakeSyncNetwork';

installFakeTimers();

test('returns the result and leaves no timer', async () => {
  expect(await runWithTimeout(async () => 'result', 1000)).toBe('result');
  expect(jest.getTimerCount()).toBe(0);
});

test('rejects with TimeoutError even if the operation rejects on abort', async () => {
  const result = runWithTimeout(
    signal =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      ),
    1000,
  );

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toBeInstanceOf(TimeoutError);
});

test('passes an abort of the parent signal to the operation', async () => {
  const parent = new AbortController();

  const isAborted = await runWithTimeout(
    async signal => {
      parent.abort();
      return signal.aborted;
    },
    1000,
    parent.signal,
  );

  expect(isAborted).toBe(true);
});
