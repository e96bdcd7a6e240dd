import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { spacing } from '../../theme/layout';
import { Chip } from '../shared/Chip';

interface OptionChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  selectedOption: Value;
  formatOption: (option: Value) => string;
  onSelect: (option: Value) => void;
}

/** A row of chips of which exactly one is selected. */
export const OptionChips = <Value extends string | number>({
  label,
  options,
  selectedOption,
  formatOption,
  onSelect,
}: OptionChipsProps<Value>): ReactElement => {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {options.map(option => (
        <Chip
          key={option}
          text={formatOption(option)}
          selection={{
            role: 'radio',
            isChecked: option === selectedOption,
            accent: colors.brand,
          }}
          onPress={() => onSelect(option)}
          style={styles.option}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.s,
    paddingHorizontal: spacing.l,
  },
  option: { flexGrow: 1 },
});
