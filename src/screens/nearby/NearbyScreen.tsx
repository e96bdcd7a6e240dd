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
import { ScrollContent } from '../../components/shared/ScrollContent';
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

  const locateAgain = (): void => {
    setUserChoice(undefined);
    startDetection();
  };

  return (
    <ScreenLayout
      hasColoredHeader={choice !== undefined}
      header={
        <TopBar
          title={t('nearby.title')}
          headerColor={choice && getStoreHeaderColor(colors, choice.category)}
          action={
            choice && (
              <IconButton
                label={t('nearby.locateAgain')}
                icon={LocateFixed}
                variant="onHeader"
                onPress={locateAgain}
              />
            )
          }
        />
      }
      footer={
        choice ? (
          <OtherStoresBar
            stores={stores.filter(store => store !== choice)}
            onSelect={setUserChoice}
          />
        ) : (
          <CategoryPicker onSelect={category => setUserChoice({ category })} />
        )
      }
    >
      {choice ? (
        <StoreChecklist
          key={choice.category}
          choice={choice}
          isRough={isRough && isDetectedStore(choice)}
        />
      ) : (
        <ScrollContent>
          {detection && detection.outcome !== 'found' ? (
            <DetectionFailureView
              failure={detection.outcome}
              isRough={isRough}
              onRetry={startDetection}
            />
          ) : (
            <LocatingSkeleton />
          )}
        </ScrollContent>
      )}
    </ScreenLayout>
  );
};
