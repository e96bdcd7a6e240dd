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
  onPress: () => void;
}

export const TextButton = ({
  text,
  label = text,
  color,
  onPress,
}: TextButtonProps): ReactElement => {
  const colors = useColors();
  return (
    <SpringPressable label={label} onPress={onPress} style={styles.button}>
      <AppText variant="labelStrong" color={color ?? colors.brand.color}>
        {text}
      </AppText>
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.s, maxWidth: '100%' },
});
