import type { Clock } from '../../src/services/core/appServices';

export interface FakeClock extends Clock {
  /** The difference to the system clock. */
  offsetMs: number;
}

export const createFakeClock = (): FakeClock => {
  const clock: FakeClock = {
    offsetMs: 0,
    getTime: () => Date.now() + clock.offsetMs,
  };
  return clock;
};
