import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { TapPressable } from './TapPressable';

interface RowPressableProps extends Omit<
  ComponentProps<typeof TapPressable>,
  'style' | 'children'
> {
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
    <TapPressable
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
