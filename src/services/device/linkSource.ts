import type { Linking } from 'react-native';
import type { AppLifecycle, SystemFeatures } from '../core/appServices';

export type LinkingModule = Pick<
  typeof Linking,
  'getInitialURL' | 'addEventListener'
>;

type LinkListener = (url: string) => void;

/** Starts listening at once, and holds the last URL until the first listener subscribes. */
export const createLinkSource = (
  linking: LinkingModule,
  lifecycle: AppLifecycle,
): Pick<SystemFeatures, 'subscribeToLinks'> => {
  const listeners = new Set<LinkListener>();
  let pendingUrl: string | undefined;
  // getInitialURL returns the same URL on every call, and a remount must not open it again.
  let hasReportedInitialUrl = false;

  // If the watch launched the app on iOS, a link arrives as an event before any view mounts.
  linking.addEventListener('url', ({ url }) => {
    pendingUrl = listeners.size === 0 ? url : undefined;
    listeners.forEach(listener => listener(url));
  });

  // On Android, JavaScript outlives the activity, and the next one has its own initial URL.
  lifecycle.subscribe(isInForeground => {
    if (!isInForeground) {
      hasReportedInitialUrl = false;
    }
  });

  const reportLaunchUrl = async (listener: LinkListener): Promise<void> => {
    const initialUrl = await linking.getInitialURL();
    const url = pendingUrl ?? (hasReportedInitialUrl ? null : initialUrl);
    if (url && listeners.has(listener)) {
      pendingUrl = undefined;
      hasReportedInitialUrl = true;
      listener(url);
    }
  };

  return {
    subscribeToLinks: listener => {
      listeners.add(listener);
      reportLaunchUrl(listener);
      return () => listeners.delete(listener);
    },
  };
};
