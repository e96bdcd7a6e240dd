import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '../../hooks/useColors';
import {
  MAX_FONT_SCALES,
  typography,
  type TextVariant,
} from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
}

export const AppText = ({
  variant = 'body',
  color,
  isSecondary = false,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement => {
  const colors = useColors();
  const defaultColor = isSecondary ? colors.textSecondary : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[
        styles.text,
        variantStyles[variant],
        isCentered && styles.centered,
        { color: color ?? defaultColor },
        style,
      ]}
    />
  );
};

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  // Text in a row wraps only if it may shrink.
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
