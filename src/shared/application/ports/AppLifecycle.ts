export interface AppLifecycle {
  /** True while the app is in the foreground. */
  isActive(): boolean;
  /** Calls `listener` when `isActive` changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
