/** `requestable`: not granted, and the system may show its prompt. `blocked`: it will not. */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

/** The gallery uses the system picker, which needs no permission. */
export interface Permissions {
  /** Android reports a blocked permission as `requestable` here. */
  checkCamera(): Promise<PermissionStatus>;
  requestCamera(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
