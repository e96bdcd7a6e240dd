import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors } from '../../hooks/useColors';
import { AppText } from '../shared/AppText';
import { Chip } from '../shared/Chip';

interface SuggestionChipProps {
  name: string;
  emoji?: string;
  onPress: () => void;
}

export const SuggestionChip = ({
  name,
  emoji,
  onPress,
}: SuggestionChipProps): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <Chip
      text={name}
      label={t('list.addName', { name })}
      leading={
        emoji ? (
          <AppText variant="label">{emoji}</AppText>
        ) : (
          <Plus size={16} color={colors.brand.color} />
        )
      }
      onPress={onPress}
    />
  );
};
