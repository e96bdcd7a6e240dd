import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Item } from '../domain/records';
import { useRuntime } from './useRuntime';

const CHECK_HOLD_MS = 400;

type ItemIndex = ReadonlyMap<string, Item>;

const hasNewPurchase = (
  items: ItemIndex,
  previousItems: ItemIndex,
): boolean => {
  for (const item of items.values()) {
    if (
      item.status === 'purchased' &&
      previousItems.get(item.id)?.status === 'open'
    ) {
      return true;
    }
  }
  return false;
};

/**
 * Returns the items from which a list builds its rows. After a check, the value
 * lags by `CHECK_HOLD_MS`, so the row shows its filled ring before it moves.
 */
export const useSettledItems = (): Item[] => {
  const { records } = useRuntime();
  const holdMs = useReducedMotion() ? 0 : CHECK_HOLD_MS;
  const [settledItems, setSettledItems] = useState(records.getState().items);

  useEffect(() => {
    let holdTimer: ReturnType<typeof setTimeout> | undefined;
    const settleItems = (): void => setSettledItems(records.getState().items);
    settleItems();
    const unsubscribe = records.subscribe(({ items }, previousState) => {
      if (items === previousState.items) {
        return;
      }
      clearTimeout(holdTimer);
      if (hasNewPurchase(items, previousState.items)) {
        holdTimer = setTimeout(settleItems, holdMs);
      } else {
        settleItems();
      }
    });
    return () => {
      clearTimeout(holdTimer);
      unsubscribe();
    };
  }, [records, holdMs]);

  return useMemo(() => [...settledItems.values()], [settledItems]);
};
