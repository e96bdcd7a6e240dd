import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors } from '../../hooks/useColors';
import type { DetectedStore } from '../../services/places/places.types';
import { CATEGORY_ICONS } from '../../theme/categoryIcons';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { AppText } from '../shared/AppText';
import { Chip } from '../shared/Chip';
import { ChipRow } from '../shared/ChipRow';
import { CategoryPicker } from './CategoryPicker';
import { getStoreName, type StoreChoice } from './storeChoice';

interface OtherStoresBarProps {
  stores: DetectedStore[];
  onSelect: (choice: StoreChoice) => void;
}

export const OtherStoresBar = ({
  stores,
  onSelect,
}: OtherStoresBarProps): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (isPickerOpen) {
    return (
      <CategoryPicker
        onCancel={() => setIsPickerOpen(false)}
        onSelect={category => {
          setIsPickerOpen(false);
          onSelect({ category });
        }}
      />
    );
  }
  return (
    <>
      <AppText role="heading" variant="labelStrong" isSecondary>
        {t('nearby.otherStores')}
      </AppText>
      <ChipRow>
        {stores.map(store => {
          const { category, providerPlaceId, distanceM } = store;
          const Icon = CATEGORY_ICONS[category];
          const name = getStoreName(store, t);
          const distance = t('nearby.distance', {
            distance: Math.round(distanceM),
          });
          return (
            <Chip
              key={`${providerPlaceId}:${category}`}
              text={name}
              detail={distance}
              label={joinLabelParts(name, t(`category.${category}`), distance)}
              leading={
                <Icon size={18} color={colors.categories[category].color} />
              }
              onPress={() => onSelect(store)}
            />
          );
        })}
        <Chip
          text={t('nearby.anotherKind')}
          leading={<LayoutGrid size={18} color={colors.textSecondary} />}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
    </>
  );
};
