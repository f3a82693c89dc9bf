import { createContext } from 'react';

/** Whether a mounted part of the app, such as a tab, can be seen. */
export interface Visibility {
  isVisible(): boolean;
  /** Calls `listener` when the part becomes visible. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export const VisibilityContext = createContext<Visibility>({
  isVisible: () => true,
  subscribe: () => () => undefined,
});
