import type * as KeepAwake from '@sayem314/react-native-keep-awake';
import type { Share } from 'react-native';
import type * as Localize from 'react-native-localize';
import { LANGUAGES } from '../../domain/language';
import type { AppLifecycle, SystemFeatures } from '../core/appServices';
import { createLinkSource, type LinkingModule } from './linkSource';

interface SystemModules {
  localize: Pick<typeof Localize, 'findBestLanguageTag'>;
  share: Pick<typeof Share, 'share'>;
  linking: LinkingModule;
  keepAwake: Pick<
    typeof KeepAwake,
    'activateKeepAwake' | 'deactivateKeepAwake'
  >;
}

export const createSystemFeatures = (
  { localize, share, linking, keepAwake }: SystemModules,
  lifecycle: AppLifecycle,
): SystemFeatures => ({
  ...createLinkSource(linking, lifecycle),
  getDeviceLanguage: () =>
    localize.findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  shareText: async text => {
    await share.share({ message: text });
  },
  setKeepAwake: isEnabled =>
    isEnabled ? keepAwake.activateKeepAwake() : keepAwake.deactivateKeepAwake(),
});
