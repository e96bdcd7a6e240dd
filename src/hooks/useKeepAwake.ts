import { useEffect } from 'react';
import { useServices } from './useRuntime';

/** Keeps the display on while the calling component is mounted. */
export const useKeepAwake = (): void => {
  const { system } = useServices();
  useEffect(() => {
    system.setKeepAwake(true);
    return () => system.setKeepAwake(false);
  }, [system]);
};
