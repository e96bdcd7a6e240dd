import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { radii, spacing } from '../../theme/layout';

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface CardSegmentProps extends SegmentPosition {
  children: ReactNode;
}

export const getSegmentPosition = (
  index: number,
  count: number,
): SegmentPosition => ({ isFirst: index === 0, isLast: index === count - 1 });

/** One row of a rounded card. A virtualized list cannot wrap its rows in one view. */
export const CardSegment = ({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactElement => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  segment: {
    marginHorizontal: spacing.l,
    borderWidth: 1,
    borderTopWidth: 0,
    // As tall as the first row: FlashList ignores a 1 pt difference, which would leave a gap.
    paddingTop: 1,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    paddingTop: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
