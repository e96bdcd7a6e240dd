import type * as KeepAwake from '@sayem314/react-native-keep-awake';
import type { Linking, Share } from 'react-native';
import type * as Localize from 'react-native-localize';
import { LANGUAGES } from '../../domain/language';
import type { SystemFeatures } from '../core/appServices';

interface SystemModules {
  localize: Pick<typeof Localize, 'findBestLanguageTag'>;
  share: Pick<typeof Share, 'share'>;
  linking: Pick<typeof Linking, 'getInitialURL' | 'addEventListener'>;
  keepAwake: Pick<
    typeof KeepAwake,
    'activateKeepAwake' | 'deactivateKeepAwake'
  >;
}

export const createSystemFeatures = ({
  localize,
  share,
  linking,
  keepAwake,
}: SystemModules): SystemFeatures => {
  let reportedInitialUrl: string | undefined;

  return {
    getDeviceLanguage: () =>
      localize.findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',

    shareText: async text => {
      await share.share({ message: text });
    },

    setKeepAwake: isEnabled =>
      isEnabled
        ? keepAwake.activateKeepAwake()
        : keepAwake.deactivateKeepAwake(),

    subscribeToLinks: listener => {
      let isSubscribed = true;
      // getInitialURL returns the same URL on every call, and a remount must not open it again.
      linking.getInitialURL().then(url => {
        if (isSubscribed && url && url !== reportedInitialUrl) {
          reportedInitialUrl = url;
          listener(url);
        }
      });
      const subscription = linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
};
