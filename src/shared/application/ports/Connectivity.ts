export interface Connectivity {
  /** False only when the device is known to have no connection. */
  isOnline(): boolean;
  /** Calls `listener` when `isOnline` changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
