import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Languages from 'lucide-react-native/icons/languages';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AiSwitchRow } from '../../components/settings/AiSwitchRow';
import { Footnote } from '../../components/settings/Footnote';
import { OptionChips } from '../../components/settings/OptionChips';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SyncStatusRow } from '../../components/settings/SyncStatusRow';
import { Card } from '../../components/shared/Card';
import { ScrollScreen } from '../../components/shared/ScrollScreen';
import { SectionLabel } from '../../components/shared/SectionLabel';
import { getActiveOverrides } from '../../domain/overrides';
import { useRuntime } from '../../hooks/useRuntime';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import {
  getActiveLanguage,
  RADIUS_OPTIONS_M,
} from '../../store/settings.store';
import type { ScreenProps } from '../../types/navigation';

export const SettingsScreen = ({
  navigation,
}: ScreenProps<'Settings'>): ReactElement => {
  const { records, services, settings, sync } = useRuntime();
  const { t } = useTranslation();
  const { radiusM, updateSettings } = useStore(settings);
  const language = useStore(settings, getActiveLanguage);
  const hasOtherDevices = useStore(sync, state => state.hasOtherDevices);
  const overrideCount = useStore(
    records,
    state => getActiveOverrides(state.overrides).length,
  );

  return (
    <ScrollScreen title={t('settings.title')}>
      <SectionLabel text={t('settings.sync')} />
      <Card>
        <SyncStatusRow />
        <SettingsRow
          icon={QrCode}
          title={t('link.title')}
          detail={hasOtherDevices ? undefined : t('sync.onlyThisDevice')}
          onPress={() => navigation.navigate('LinkDevice')}
        />
      </Card>

      <SectionLabel text={t('settings.radius')} />
      <OptionChips
        label={t('settings.radius')}
        options={RADIUS_OPTIONS_M}
        selectedOption={radiusM}
        formatOption={distance => t('nearby.distance', { distance })}
        onSelect={option => updateSettings({ radiusM: option })}
      />

      <SectionLabel text={t('settings.sorting')} />
      <Card>
        {services.categorizer.isAvailable() && <AiSwitchRow />}
        <SettingsRow
          icon={Pencil}
          title={t('corrections.title')}
          detail={
            overrideCount > 0
              ? t('common.itemCount', { count: overrideCount })
              : t('corrections.none')
          }
          onPress={() => navigation.navigate('Corrections')}
        />
      </Card>

      <SectionLabel text={t('settings.general')} />
      <Card>
        <SettingsRow
          icon={Languages}
          title={t('language.title')}
          detail={LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate('Language')}
        />
        <SettingsRow
          icon={ArchiveRestore}
          title={t('deleted.title')}
          detail={t('settings.deletedDetail')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <SettingsRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          detail={t('settings.privacyDetail')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      <Footnote text={t('settings.credit')} />
    </ScrollScreen>
  );
};
