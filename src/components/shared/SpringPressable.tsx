import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useServices } from '../../hooks/useRuntime';
import { MIN_TARGET_SIZE } from '../../theme/layout';

const PRESSED_SCALE = 0.96;
const SPRING = { stiffness: 600, damping: 30, mass: 1 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control of at least the minimum target size that shrinks while pressed and plays a haptic. */
export const SpringPressable = ({
  label,
  onPress,
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement => {
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      {...pressableProps}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={() => {
        haptics.play('press');
        onPress();
      }}
      style={[styles.target, style, scaleStyle]}
    />
  );
};

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
