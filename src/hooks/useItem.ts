import { useStore } from 'zustand';
import type { Item } from '../domain/records';
import { useRuntime } from './useRuntime';

/** Returns the current version of one item. Changes to other items cause no render. */
export const useItem = (itemId: string): Item | undefined =>
  useStore(useRuntime().records, state => state.items.get(itemId));
