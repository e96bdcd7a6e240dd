import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useColors } from '../../hooks/useColors';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { IconTile } from '../shared/IconTile';
import { RowContent } from '../shared/RowContent';
import { RowPressable } from '../shared/RowPressable';

interface SettingsRowProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  onPress: () => void;
}

/** A row that leads to another screen. */
export const SettingsRow = ({
  icon,
  title,
  detail,
  onPress,
}: SettingsRowProps): ReactElement => {
  const colors = useColors();
  return (
    <RowPressable label={joinLabelParts(title, detail)} onPress={onPress}>
      <RowContent
        leading={<IconTile icon={icon} accent={colors.brand} />}
        title={title}
        detail={detail}
        trailing={<ChevronRight size={20} color={colors.textSecondary} />}
      />
    </RowPressable>
  );
};
