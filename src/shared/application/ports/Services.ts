import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { DatePicker } from './DatePicker';
import type { EventStream } from './EventStream';
import type { FileStore } from './FileStore';
import type { FileTransfer } from './FileTransfer';
import type { KeyValueStore } from './KeyValueStore';
import type { Passkeys } from './Passkeys';
import type { Permissions } from './Permissions';
import type { PhotoPicker } from './PhotoPicker';
import type { ShareSheet } from './ShareSheet';
import type { TokenStore } from './TokenStore';

/** The adapters and settings that an entry point passes to `App`. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiBaseUrl: string;
  appVersion: string;
  appLifecycle: AppLifecycle;
  clock: Clock;
  connectivity: Connectivity;
  /** Returns a random UUID. */
  createId: () => string;
  DatePicker: DatePicker;
  eventStream: EventStream;
  fetch: (request: Request) => Promise<Response>;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  keyValueStore: KeyValueStore;
  passkeys: Passkeys;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  tokenStore: TokenStore;
}
