import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useReducer } from 'react';
import { useServices } from './useRuntime';

/** Returns the clock's time, and renders again every minute and on foreground. */
export const useCurrentTime = (): number => {
  const { clock, lifecycle } = useServices();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(requestRender, millisecondsInMinute);
    const unsubscribe = lifecycle.subscribe(() => requestRender());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [lifecycle]);

  return clock.getTime();
};
