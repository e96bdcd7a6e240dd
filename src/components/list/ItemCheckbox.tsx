import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ListGroup } from '../../domain/listRows';
import { useColors } from '../../hooks/useColors';
import { CheckRing } from '../shared/CheckRing';
import { TapPressable } from '../shared/TapPressable';

const TARGET_WIDTH = 56;

interface ItemCheckboxProps {
  name: string;
  group: ListGroup;
  isChecked: boolean;
  onToggle: () => void;
}

/** The ring at the end of a list row. Its target spans the row's height. */
export const ItemCheckbox = ({
  name,
  group,
  isChecked,
  onToggle,
}: ItemCheckboxProps): ReactElement => {
  const colors = useColors();
  const isPurchasedGroup = group === 'purchased';
  const accent = isPurchasedGroup ? colors.neutral : colors.categories[group];
  return (
    <TapPressable
      role="checkbox"
      aria-label={name}
      aria-checked={isChecked}
      onPress={onToggle}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <CheckRing
        isChecked={isChecked}
        isAnimated={!isPurchasedGroup}
        color={accent.color}
        size={26}
      />
    </TapPressable>
  );
};

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TARGET_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  pressed: { opacity: 0.5 },
});
