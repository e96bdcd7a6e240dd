import { createStore, type StoreApi } from 'zustand/vanilla';

/** View state of the List. It outlives the screen, which remounts when the window is resized. */
export interface ListViewState {
  draftText: string;
  /** True while the user types in the quick-add field. Suggestions show meanwhile. */
  isEditing: boolean;
  /** The item that the List scrolls to and highlights. */
  highlightedItemId: string | null;
  /** The item whose details are open, which the List marks when both are visible. */
  selectedItemId: string | null;
  setDraftText(draftText: string): void;
  setEditing(isEditing: boolean): void;
  highlightItem(itemId: string | null): void;
  selectItem(itemId: string | null): void;
}

export type ListViewStore = StoreApi<ListViewState>;

export const createListViewStore = (): ListViewStore =>
  createStore<ListViewState>(set => ({
    draftText: '',
    isEditing: true,
    highlightedItemId: null,
    selectedItemId: null,
    setDraftText: draftText => set({ draftText }),
    setEditing: isEditing => set({ isEditing }),
    highlightItem: highlightedItemId => set({ highlightedItemId }),
    selectItem: selectedItemId => set({ selectedItemId }),
  }));
