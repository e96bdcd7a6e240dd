import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../../hooks/useColors';
import { radii, spacing } from '../../theme/layout';
import { typography } from '../../theme/typography';
import { AlertText } from './AlertText';
import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export const TextField = ({
  label,
  error,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText aria-hidden variant="overline" isSecondary>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger.color : idleBorderColor,
          },
          style,
        ]}
      />
      {error && (
        <AlertText text={error} variant="label" color={colors.danger.color} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.s },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: 52,
    paddingHorizontal: spacing.l,
    paddingTop: 15,
    paddingBottom: 15,
    borderWidth: 1,
    borderRadius: radii.field,
  },
});
