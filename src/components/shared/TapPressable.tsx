import { useRef, type ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

const MAX_TAP_TRAVEL = 16;

interface TapPressableProps extends Omit<
  PressableProps,
  'onPressIn' | 'onPress'
> {
  onPress: () => void;
}

/** A `Pressable` that ignores a drag. A row is wide enough for a whole drag to stay inside it. */
export const TapPressable = ({
  onPress,
  ...pressableProps
}: TapPressableProps): ReactElement => {
  const startRef = useRef<{ pageX: number; pageY: number }>(null);
  return (
    <Pressable
      {...pressableProps}
      onPressIn={({ nativeEvent: { pageX, pageY } }) => {
        // A press by keyboard or screen reader has no coordinates and is never a drag.
        startRef.current = pageX === undefined ? null : { pageX, pageY };
      }}
      onPress={event => {
        const start = startRef.current;
        startRef.current = null;
        const isDrag =
          start !== null &&
          Math.hypot(
            event.nativeEvent.pageX - start.pageX,
            event.nativeEvent.pageY - start.pageY,
          ) > MAX_TAP_TRAVEL;
        if (!isDrag) {
          onPress();
        }
      }}
    />
  );
};
