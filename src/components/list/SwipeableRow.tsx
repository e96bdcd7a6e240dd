import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useColors } from '../../hooks/useColors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from '../shared/AppText';

const TRIGGER_DISTANCE = 88;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_PROJECTION_S = 0.04;
const RETURN_ANIMATION = { duration: 160 };
// A drag that leaves the vertical range first is a scroll and never becomes a swipe.
const ACTIVE_OFFSET_X: [number, number] = [-16, 16];
const FAIL_OFFSET_Y: [number, number] = [-12, 12];

type Direction = 'left' | 'right';

interface SwipeAction {
  text: string;
  icon: LucideIcon;
  color: string;
  onTrigger: () => void;
}

export type SwipeActions = Record<Direction, SwipeAction>;

interface SwipeableRowProps {
  actions: SwipeActions;
  children: ReactNode;
}

/** A row that triggers an action on release and always returns, so a recycled cell is never open. */
export const SwipeableRow = ({
  actions,
  children,
}: SwipeableRowProps): ReactElement => {
  const colors = useColors();
  const offset = useSharedValue(0);
  const [direction, setDirection] = useState<Direction | null>(null);
  const triggerLeft = actions.left.onTrigger;
  const triggerRight = actions.right.onTrigger;

  const pan = usePanGesture({
    activeOffsetX: ACTIVE_OFFSET_X,
    failOffsetY: FAIL_OFFSET_Y,
    enableTrackpadTwoFingerGesture: true,
    onUpdate: ({ translationX }) => {
      'worklet';
      if (Math.sign(translationX) !== Math.sign(offset.get())) {
        scheduleOnRN(setDirection, translationX > 0 ? 'right' : 'left');
      }
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance =
        Math.abs(translationX) +
        Math.sign(translationX) * velocityX * FLICK_PROJECTION_S;
      if (!canceled && distance >= TRIGGER_DISTANCE) {
        scheduleOnRN(translationX > 0 ? triggerRight : triggerLeft);
      }
      offset.set(
        withTiming(0, RETURN_ANIMATION, isFinished => {
          if (isFinished) {
            scheduleOnRN(setDirection, null);
          }
        }),
      );
    },
  });

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const action = direction && actions[direction];
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {action && (
          <View
            aria-hidden
            style={[
              StyleSheet.absoluteFill,
              styles.action,
              direction === 'left' && styles.trailingAction,
              { backgroundColor: action.color },
            ]}
          >
            <action.icon size={20} strokeWidth={2.5} color={colors.onAccent} />
            <AppText variant="labelStrong" color={colors.onAccent}>
              {action.text}
            </AppText>
          </View>
        )}
        <Animated.View
          style={[
            { backgroundColor: colors.surface },
            action && styles.draggedRow,
            offsetStyle,
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.l,
  },
  trailingAction: { flexDirection: 'row-reverse' },
  draggedRow: {
    borderRadius: radii.tile,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
