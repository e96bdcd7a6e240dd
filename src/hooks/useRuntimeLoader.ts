import type { i18n as I18n } from 'i18next';
import { useEffect, useState } from 'react';
import { preloadDictionary } from '../dictionary';
import type { AppRuntime, RuntimeLoader } from '../store/appRuntime';
import { getActiveLanguage } from '../store/settings.store';

interface RuntimeLoadState {
  /** Null while storage is loading, and after a failure. */
  runtime: AppRuntime | null;
  hasFailed: boolean;
  retryLoad(): void;
}

/** Loads the runtime, then keeps `i18n` and the dictionary in its active language. */
export const useRuntimeLoader = (
  loadRuntime: RuntimeLoader,
  i18n: I18n,
): RuntimeLoadState => {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      loadRuntime().then(
        loadedRuntime => {
          i18n.changeLanguage(
            getActiveLanguage(loadedRuntime.settings.getState()),
          );
          setRuntime(loadedRuntime);
        },
        () => setHasFailed(true),
      );
    }
  }, [loadRuntime, i18n, hasFailed]);

  useEffect(() => {
    if (!runtime) {
      return;
    }
    preloadDictionary(getActiveLanguage(runtime.settings.getState()));
    return runtime.settings.subscribe(state => {
      const language = getActiveLanguage(state);
      if (language !== i18n.language) {
        i18n.changeLanguage(language);
        preloadDictionary(language);
      }
    });
  }, [runtime, i18n]);

  return { runtime, hasFailed, retryLoad: () => setHasFailed(false) };
};
