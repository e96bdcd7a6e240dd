import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStore, useStore, type StoreApi } from 'zustand';
import { spacing } from '../../theme/layout';
import { ToastCard } from './ToastCard';

/** The bottom bar height of each mounted screen. The last entry is the visible screen. */
type AnchorStore = StoreApi<ReadonlyMap<string, number>>;

const AnchorContext = createContext<AnchorStore | null>(null);

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props, hide }) =>
    isVisible && <ToastCard {...props} onHide={hide} />,
};

const SLIDE_ANIMATION = { type: 'timing', duration: 180 } as const;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

/** Keeps toasts `height` above the window's bottom while the calling screen is on top. */
export const useToastAnchor = (height: number, isEnabled: boolean): void => {
  const anchors = use(AnchorContext);
  const anchorId = useId();

  useEffect(() => {
    if (isEnabled) {
      anchors?.setState(state => new Map(state).set(anchorId, height), true);
    }
  }, [anchors, anchorId, height, isEnabled]);

  // Separate from the effect above, so that a new height keeps the entry's order.
  useEffect(
    () => () =>
      anchors?.setState(
        state => new Map([...state].filter(([id]) => id !== anchorId)),
        true,
      ),
    [anchors, anchorId, isEnabled],
  );
};

interface ToastProviderProps {
  /** The width of the List's pane, over which toasts appear. */
  width: number;
  children: ReactNode;
}

export const ToastProvider = ({
  width,
  children,
}: ToastProviderProps): ReactElement => {
  const [anchors] = useState<AnchorStore>(() => createStore(() => new Map()));
  const bottom = useStore(anchors, state => [...state.values()].pop() ?? 0);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <AnchorContext value={anchors}>
      {children}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        pointerEvents="box-none"
        style={[styles.overlay, { width, bottom }]}
      >
        <Toast
          type="message"
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={spacing.m}
          avoidKeyboard={false}
          animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
        />
      </KeyboardStickyView>
    </AnchorContext>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, overflow: 'hidden' },
});
