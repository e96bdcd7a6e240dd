import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { radii, shadows } from '../../theme/layout';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant: 'raised' | 'onHeader' | 'plain';
}

export const IconButton = ({
  label,
  icon: Icon,
  onPress,
  variant,
}: IconButtonProps): ReactElement => {
  const colors = useColors();
  const { color, backgroundColor } = {
    raised: { color: colors.text, backgroundColor: colors.surface },
    onHeader: { color: colors.onHeader, backgroundColor: colors.headerControl },
    plain: { color: colors.textSecondary, backgroundColor: 'transparent' },
  }[variant];
  return (
    <SpringPressable
      label={label}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'raised' && styles.raised,
        { backgroundColor },
      ]}
    >
      <Icon size={22} color={color} />
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  button: { borderRadius: radii.round },
  raised: { boxShadow: shadows.control },
});
