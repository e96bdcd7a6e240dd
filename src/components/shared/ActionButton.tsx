import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Accent } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Makes a secondary button in these colours. Without it, the button is the screen's main action. */
  accent?: Accent;
  style?: StyleProp<ViewStyle>;
}

export const ActionButton = ({
  label,
  onPress,
  icon: Icon,
  accent,
  style,
}: ActionButtonProps): ReactElement => {
  const colors = useColors();
  const color = accent?.color ?? colors.onAccent;
  return (
    <SpringPressable
      label={label}
      onPress={onPress}
      style={[
        styles.button,
        !accent && styles.primary,
        { backgroundColor: accent?.tint ?? colors.primary },
        style,
      ]}
    >
      {Icon && <Icon size={accent ? 20 : 22} color={color} />}
      <AppText variant={accent ? 'action' : 'heading'} color={color} isCentered>
        {label}
      </AppText>
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    borderRadius: radii.card,
  },
  primary: { minHeight: 60, boxShadow: shadows.primary },
});
