import Check from 'lucide-react-native/icons/check';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useColors } from '../../hooks/useColors';
import { radii } from '../../theme/layout';

const MARK_ANIMATION = ZoomIn.duration(160);

interface CheckRingProps {
  isChecked: boolean;
  /** Whether the mark zooms in. A row that scrolls into view already checked passes false. */
  isAnimated: boolean;
  color: string;
  size: number;
}

export const CheckRing = ({
  isChecked,
  isAnimated,
  color,
  size,
}: CheckRingProps): ReactElement => {
  const colors = useColors();
  // The ring fills in the frame of the tap; the costlier mark follows.
  const hasMark = useDeferredValue(isChecked) && isChecked;
  return (
    <View
      style={[
        styles.ring,
        { width: size, height: size, borderColor: colors.ring },
        isChecked && { backgroundColor: color, borderColor: color },
      ]}
    >
      {hasMark && (
        <Animated.View entering={isAnimated ? MARK_ANIMATION : undefined}>
          <Check size={size * 0.62} strokeWidth={3} color={colors.onAccent} />
        </Animated.View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
  },
});
