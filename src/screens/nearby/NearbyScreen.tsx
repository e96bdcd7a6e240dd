import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryPicker } from '../../components/nearby/CategoryPicker';
import { DetectionFailureView } from '../../components/nearby/DetectionFailureView';
import { LocatingSkeleton } from '../../components/nearby/LocatingSkeleton';
import { OtherStoresBar } from '../../components/nearby/OtherStoresBar';
import { StoreChecklist } from '../../components/nearby/StoreChecklist';
import {
  isDetectedStore,
  type StoreChoice,
} from '../../components/nearby/storeChoice';
import { IconButton } from '../../components/shared/IconButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScrollScreen } from '../../components/shared/ScrollScreen';
import { TopBar } from '../../components/shared/TopBar';
import { useColors } from '../../hooks/useColors';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useStoreDetection } from '../../hooks/useStoreDetection';
import { getStoreHeaderColor } from '../../theme/colors';
import type { ScreenProps } from '../../types/navigation';

export const NearbyScreen = ({
  route,
}: ScreenProps<'Nearby'>): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const [userChoice, setUserChoice] = useState<StoreChoice | undefined>(
    route.params,
  );
  const { detection, startDetection } = useStoreDetection(!route.params);
  useKeepAwake();

  const stores = detection?.outcome === 'found' ? detection.stores : [];
  // The user's choice comes first, so a late result never replaces it.
  const choice = userChoice ?? stores.at(0);
  const isRough = detection?.isRough ?? false;

  if (!choice) {
    return (
      <ScrollScreen
        title={t('nearby.title')}
        footer={
          <CategoryPicker onSelect={category => setUserChoice({ category })} />
        }
      >
        {detection && detection.outcome !== 'found' ? (
          <DetectionFailureView
            failure={detection.outcome}
            isRough={isRough}
            onRetry={startDetection}
          />
        ) : (
          <LocatingSkeleton />
        )}
      </ScrollScreen>
    );
  }

  return (
    <ScreenLayout
      hasColoredHeader
      header={
        <TopBar
          title={t('nearby.title')}
          headerColor={getStoreHeaderColor(colors, choice.category)}
          action={
            <IconButton
              label={t('nearby.locateAgain')}
              icon={LocateFixed}
              variant="onHeader"
              onPress={() => {
                setUserChoice(undefined);
                startDetection();
              }}
            />
          }
        />
      }
      footer={
        <OtherStoresBar
          stores={stores.filter(store => store !== choice)}
          onSelect={setUserChoice}
        />
      }
    >
      <StoreChecklist
        key={choice.category}
        choice={choice}
        isRough={isRough && isDetectedStore(choice)}
      />
    </ScreenLayout>
  );
};
