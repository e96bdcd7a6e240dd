/** Resolves after `delayMs`. A delay of 0 uses no timer, so it also resolves under fake timers. */
export const waitForDelay = (delayMs: number): Promise<void> =>
  delayMs === 0
    ? Promise.resolve()
    : new Promise(resolve => setTimeout(resolve, delayMs));
