import { createStore, type StoreApi } from 'zustand/vanilla';

/** The quick-add field's text. It outlives the field, which remounts when the layout changes. */
export interface DraftState {
  text: string;
  setText(text: string): void;
}

export type DraftStore = StoreApi<DraftState>;

export const createDraftStore = (): DraftStore =>
  createStore<DraftState>(set => ({
    text: '',
    setText: text => set({ text }),
  }));
