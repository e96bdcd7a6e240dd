const SLICE_DURATION_MS = 4;

/** A computation that can advance in the background or finish on demand. */
export interface IncrementalBuild<Result> {
  /** Runs the remaining steps synchronously. */
  finish: () => Result;
  /** Runs the remaining steps in short slices, with a timer before each. */
  runInSlices: () => Promise<void>;
}

const yieldToEventLoop = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

export const createIncrementalBuild = <Result>(
  steps: Iterator<void, Result>,
): IncrementalBuild<Result> => {
  let lastStep: IteratorResult<void, Result> = {
    done: false,
    value: undefined,
  };

  const finish = (): Result => {
    while (!lastStep.done) {
      lastStep = steps.next();
    }
    return lastStep.value;
  };

  const runSlice = (): void => {
    const deadline = Date.now() + SLICE_DURATION_MS;
    while (!lastStep.done && Date.now() < deadline) {
      lastStep = steps.next();
    }
  };

  const runInSlices = async (): Promise<void> => {
    while (!lastStep.done) {
      await yieldToEventLoop();
      runSlice();
    }
  };

  return { finish, runInSlices };
};
