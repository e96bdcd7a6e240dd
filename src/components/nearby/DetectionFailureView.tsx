import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useRuntime } from '../../hooks/useRuntime';
import type { DetectionFailure } from '../../services/places/detection.service';
import { showToast } from '../../utils/showToast';
import { ActionButton } from '../shared/ActionButton';
import { MessageView } from '../shared/MessageView';

const FAILURE_ICONS: Record<DetectionFailure, LucideIcon> = {
  noStore: SearchX,
  denied: MapPinOff,
  servicesOff: MapPinOff,
  offline: WifiOff,
  lookupFailed: CloudAlert,
  timeout: Hourglass,
};

interface DetectionFailureViewProps {
  failure: DetectionFailure;
  isRough: boolean;
  onRetry: () => void;
}

export const DetectionFailureView = ({
  failure,
  isRough,
  onRetry,
}: DetectionFailureViewProps): ReactElement => {
  const { services, settings } = useRuntime();
  const colors = useColors();
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const radiusM = useStore(settings, state => state.radiusM);
  const title = t(`nearby.failure.${failure}.title`);
  useAnnouncement(title);

  return (
    <MessageView
      // Above the picker, a short window has room only for the text and its action.
      icon={isShortWindow ? undefined : FAILURE_ICONS[failure]}
      title={title}
      body={
        isRough
          ? t('nearby.roughNoStoreBody')
          : t(`nearby.failure.${failure}.body`, { radiusM })
      }
    >
      {failure === 'denied' || failure === 'servicesOff' ? (
        <ActionButton
          label={t('nearby.openSettings')}
          icon={Settings}
          accent={colors.brand}
          onPress={() =>
            services.locationProvider
              .openSettings(failure)
              .catch(() => showToast({ message: t('toast.settingsFailed') }))
          }
        />
      ) : (
        <ActionButton
          label={t('common.tryAgain')}
          icon={RotateCw}
          accent={colors.brand}
          onPress={onRetry}
        />
      )}
    </MessageView>
  );
};
