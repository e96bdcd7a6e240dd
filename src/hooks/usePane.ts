import { createContext, use } from 'react';

/** `full` fills the window. In a wide window, `list` and `detail` sit side by side. */
export type Pane = 'full' | 'list' | 'detail';

export const PaneContext = createContext<Pane>('full');

export const usePane = (): Pane => use(PaneContext);
