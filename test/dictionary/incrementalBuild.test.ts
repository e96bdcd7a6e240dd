import { createIncrementalBuild } from '../../src/dictionary/incrementalBuild';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Creates a build of `stepCount` steps that take 1 ms each. */
const createBuild = (stepCount: number) => {
  const completedSteps: number[] = [];
  function* runSteps() {
    while (completedSteps.length < stepCount) {
      jest.setSystemTime(Date.now() + 1);
      completedSteps.push(completedSteps.length);
      yield;
    }
    return 'result';
  }
  return { build: createIncrementalBuild(runSteps()), completedSteps };
};

const runNextSlice = async () => {
  jest.runOnlyPendingTimers();
  await Promise.resolve();
};

test('runs no step before the event loop has had a turn', () => {
  const { build, completedSteps } = createBuild(100);

  build.runInSlices();

  expect(completedSteps).toHaveLength(0);
});

test('yields to the event loop after 4 ms', async () => {
  const { build, completedSteps } = createBuild(100);

  build.runInSlices();
  await runNextSlice();

  expect(completedSteps).toHaveLength(4);
});

test('completes in the background', async () => {
  const { build, completedSteps } = createBuild(100);

  await Promise.all([build.runInSlices(), jest.runAllTimersAsync()]);

  expect(completedSteps).toHaveLength(100);
});

test('finishes a partial build on demand without repeating a step', async () => {
  const { build, completedSteps } = createBuild(100);
  build.runInSlices();
  await runNextSlice();

  expect(build.finish()).toBe('result');
  expect(completedSteps).toHaveLength(100);
});

test('keeps the result when a pending slice runs after finish', async () => {
  const { build } = createBuild(100);
  const backgroundRun = build.runInSlices();
  build.finish();

  await Promise.all([backgroundRun, jest.runAllTimersAsync()]);

  expect(build.finish()).toBe('result');
});
