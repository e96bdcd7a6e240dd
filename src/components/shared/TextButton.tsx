import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface TextButtonProps {
  text: string;
  /** The accessible name, where `text` is not enough out of context. */
  label?: string;
  color?: string;
  /** False keeps the press even if a parent claims the touch for a drag. */
  isCancelable?: boolean;
  onPress: () => void;
}

export const TextButton = ({
  text,
  label = text,
  color,
  isCancelable,
  onPress,
}: TextButtonProps): ReactElement => {
  const colors = useColors();
  return (
    <SpringPressable
      label={label}
      cancelable={isCancelable}
      onPress={onPress}
      style={styles.button}
    >
      <AppText variant="labelStrong" color={color ?? colors.brand.color}>
        {text}
      </AppText>
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.s, maxWidth: '100%' },
});
