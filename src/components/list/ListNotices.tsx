import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useColors } from '../../hooks/useColors';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useRuntime } from '../../hooks/useRuntime';
import { NoticeBanner } from '../shared/NoticeBanner';

export const ListNotices = (): ReactElement => {
  const { records, settings, sync } = useRuntime();
  const colors = useColors();
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const unreadableCount = useStore(records, state => state.unreadableCount);
  const syncProblem = useStore(sync, state => state.problem);
  const {
    dismissedUnreadableCount,
    isLocalOnlyNoticeDismissed,
    updateSettings,
  } = useStore(settings);
  const openLinkDevice = (): void => openScreen('LinkDevice');

  return (
    <>
      {unreadableCount > dismissedUnreadableCount && (
        <NoticeBanner
          icon={TriangleAlert}
          accent={colors.warning}
          title={t('notice.unreadableTitle', { count: unreadableCount })}
          body={t('notice.unreadableBody')}
          onDismiss={() =>
            updateSettings({ dismissedUnreadableCount: unreadableCount })
          }
        />
      )}
      {syncProblem === 'accountChanged' && (
        <NoticeBanner
          icon={CloudAlert}
          accent={colors.warning}
          title={t('notice.accountChangedTitle')}
          body={t('notice.accountChangedBody')}
          action={{ text: t('notice.choose'), onPress: openLinkDevice }}
        />
      )}
      {syncProblem === 'signedOut' && !isLocalOnlyNoticeDismissed && (
        <NoticeBanner
          icon={CloudOff}
          accent={colors.neutral}
          title={t('notice.localOnlyTitle')}
          body={t('notice.localOnlyBody')}
          action={{ text: t('link.title'), onPress: openLinkDevice }}
          onDismiss={() => updateSettings({ isLocalOnlyNoticeDismissed: true })}
        />
      )}
    </>
  );
};
