import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Accent } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface ChipProps {
  text: string;
  /** The accessible name, where `text` is not enough out of context. */
  label?: string;
  detail?: string;
  leading?: ReactNode;
  onPress: () => void;
  /** Makes the chip a checkbox or a radio button, drawn in `accent` while checked. */
  selection?: {
    role: 'checkbox' | 'radio';
    isChecked: boolean;
    accent: Accent;
  };
  style?: StyleProp<ViewStyle>;
}

export const Chip = ({
  text,
  label = text,
  detail,
  leading,
  onPress,
  selection,
  style,
}: ChipProps): ReactElement => {
  const colors = useColors();
  const accent = selection?.isChecked ? selection.accent : undefined;
  return (
    <SpringPressable
      label={label}
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isChecked}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: accent?.tint ?? colors.surface,
          borderColor: accent?.color ?? colors.border,
        },
        style,
      ]}
    >
      {leading}
      <AppText variant={accent ? 'labelStrong' : 'label'} color={accent?.color}>
        {text}
      </AppText>
      {detail && (
        <AppText variant="note" isSecondary>
          {detail}
        </AppText>
      )}
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  chip: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
