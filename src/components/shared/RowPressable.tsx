import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import { useColors } from '../../hooks/useColors';

interface RowPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
  children: ReactNode;
}

/** A card row that darkens while pressed. */
export const RowPressable = ({
  label,
  ...pressableProps
}: RowPressableProps): ReactElement => {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.surfacePressed },
      ]}
    />
  );
};

const styles = StyleSheet.create({ row: { cursor: 'pointer' } });
