import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';

import { version } from '../package.json';
import { browserConnectivity } from './standIns/browserConnectivity';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserFileStore, browserFileTransfer } from './standIns/browserFiles';
import { browserPasskeys } from './standIns/browserPasskeys';
import { downloadShareSheet } from './standIns/downloadShareSheet';
import { fileInputPhotoPicker } from './standIns/fileInputPhotoPicker';
import { localStoragePermissions } from './standIns/localStoragePermissions';
import { localStorageTokenStore } from './standIns/localStorageTokenStore';
import type { Services } from '../src/shared/application/ports/Services';
import { appStateLifecycle } from '../src/shared/infrastructure/appStateLifecycle';
import { xhrEventStream } from '../src/shared/infrastructure/xhrEventStream';

export const browserServices: Services = {
  apiBaseUrl: import.meta.env.VITE_API_BASE_URL ?? 'http://127.0.0.1:8000',
  appVersion: version,
  appLifecycle: appStateLifecycle,
  clock: { getTime: () => Date.now() },
  connectivity: browserConnectivity,
  createId: () => createUuid(),
  DatePicker: BrowserDatePicker,
  eventStream: xhrEventStream,
  fetch: request => fetch(request),
  fileStore: browserFileStore,
  fileTransfer: browserFileTransfer,
  keyValueStore: createAsyncStorage('renokira'),
  passkeys: browserPasskeys,
  permissions: localStoragePermissions,
  photoPicker: fileInputPhotoPicker,
  shareSheet: downloadShareSheet,
  tokenStore: localStorageTokenStore,
};
