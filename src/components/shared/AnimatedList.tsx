import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LinearTransition,
  useReducedMotion,
} from 'react-native-reanimated';

const TRANSITION_MS = 220;
const SETTLE_MS = TRANSITION_MS + 80;
const CELL_ANIMATIONS = {
  entering: FadeIn.duration(TRANSITION_MS),
  exiting: FadeOut.duration(TRANSITION_MS / 2),
  layout: LinearTransition.duration(TRANSITION_MS),
};
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 8 };

const IsAnimatingContext = createContext(false);

/** The fades own a cell's opacity. FlashList needs it only for sticky headers. */
const omitOpacity = (style: ViewProps['style']): ViewProps['style'] => {
  const layoutStyle = { ...StyleSheet.flatten(style) };
  delete layoutStyle.opacity;
  return layoutStyle;
};

const AnimatedCell = ({ style, ...viewProps }: ViewProps): ReactElement => (
  <Animated.View
    {...viewProps}
    {...(use(IsAnimatingContext) && CELL_ANIMATIONS)}
    style={omitOpacity(style)}
  />
);

const getRowKey = (row: { key: string }): string => row.key;

interface AnimatedListProps<Row> extends Omit<
  FlashListProps<Row>,
  'data' | 'keyExtractor'
> {
  rows: Row[];
  /** The list scrolls to this row once, if it is out of view. */
  revealedRowKey?: string;
}

/**
 * A virtualized list whose rows fade and slide when `rows` changes. Cells animate
 * only during that change: a cell that is recycled while scrolling must not move visibly.
 */
export const AnimatedList = <Row extends { key: string }>({
  rows,
  revealedRowKey,
  ...listProps
}: AnimatedListProps<Row>): ReactElement => {
  const listRef = useRef<FlashListRef<Row>>(null);
  const handledKeyRef = useRef<string>(undefined);
  const [shownRows, setShownRows] = useState(rows);
  const [isAnimating, setIsAnimating] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (rows === shownRows) {
      const timer = setTimeout(() => setIsAnimating(false), SETTLE_MS);
      return () => clearTimeout(timer);
    }
    // Cells must have their animations one render before the rows change.
    if (isAnimating) {
      listRef.current?.prepareForLayoutAnimationRender();
      setShownRows(rows);
    }
    setIsAnimating(true);
  }, [rows, shownRows, isAnimating]);

  useEffect(() => {
    const list = listRef.current;
    const isSettled = rows === shownRows && !isAnimating;
    if (!list || !isSettled || revealedRowKey === handledKeyRef.current) {
      return;
    }
    handledKeyRef.current = revealedRowKey;
    const index = rows.findIndex(row => row.key === revealedRowKey);
    const { startIndex, endIndex } = list.computeVisibleIndices();
    // The last two visible rows can be behind a toast.
    if (index >= 0 && (index <= startIndex || index >= endIndex - 1)) {
      list.scrollToIndex({
        index,
        viewPosition: 0.3,
        animated: !isMotionReduced,
      });
    }
  }, [rows, shownRows, isAnimating, revealedRowKey, isMotionReduced]);

  return (
    <IsAnimatingContext value={isAnimating}>
      <FlashList
        ref={listRef}
        data={shownRows}
        keyExtractor={getRowKey}
        CellRendererComponent={AnimatedCell}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={() => setIsAnimating(false)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </IsAnimatingContext>
  );
};

const styles = StyleSheet.create({
  // The last row can scroll clear of a toast and the home indicator.
  content: { paddingBottom: 96 },
});
