import { useCallback, useEffect, useRef, useState } from 'react';
import {
  detectNearbyStores,
  type Detection,
} from '../services/places/detection.service';
import { useRuntime } from './useRuntime';

interface StoreDetection {
  /** Null until a detection has finished. */
  detection: Detection | null;
  startDetection(): void;
}

/** Detects nearby stores. The result lives only in the calling component, and unmounting cancels. */
export const useStoreDetection = (startsOnMount: boolean): StoreDetection => {
  const { services, settings } = useRuntime();
  const [detection, setDetection] = useState<Detection | null>(null);
  const controllerRef = useRef<AbortController>(null);

  const startDetection = useCallback(async (): Promise<void> => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setDetection(null);
    const { radiusM } = settings.getState();
    const result = await detectNearbyStores(services, radiusM, signal);
    if (!signal.aborted) {
      setDetection(result);
    }
  }, [services, settings]);

  useEffect(() => {
    if (startsOnMount) {
      startDetection();
    }
    return () => controllerRef.current?.abort();
  }, [startsOnMount, startDetection]);

  // The user may return from the system settings with location enabled.
  const isBlocked =
    detection?.outcome === 'denied' || detection?.outcome === 'servicesOff';
  useEffect(() => {
    if (isBlocked) {
      return services.lifecycle.subscribe(async isInForeground => {
        if (isInForeground && (await services.locationProvider.hasAccess())) {
          startDetection();
        }
      });
    }
  }, [isBlocked, services, startDetection]);

  return { detection, startDetection };
};
