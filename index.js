// @ts-check
// uuid needs this polyfill before it loads.
import 'react-native-get-random-values';
import './global.css';

import { API_BASE_URL } from '@env';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { name as appName } from './app.json';
import { version } from './package.json';
import { App } from './src/app/App';
import { appStateLifecycle } from './src/shared/infrastructure/appStateLifecycle';
import { documentFileStore } from './src/shared/infrastructure/documentFileStore';
import { createKeychainTokenStore } from './src/shared/infrastructure/keychainTokenStore';
import { nativeFileTransfer } from './src/shared/infrastructure/nativeFileTransfer';
import { nativePasskeys } from './src/shared/infrastructure/nativePasskeys';
import { createNetInfoConnectivity } from './src/shared/infrastructure/netInfoConnectivity';
import { SystemDatePicker } from './src/shared/infrastructure/SystemDatePicker';
import { systemPermissions } from './src/shared/infrastructure/systemPermissions';
import { systemPhotoPicker } from './src/shared/infrastructure/systemPhotoPicker';
import { systemShareSheet } from './src/shared/infrastructure/systemShareSheet';
import { xhrEventStream } from './src/shared/infrastructure/xhrEventStream';

const apiBaseUrl = API_BASE_URL.replace(/\/$/, '');

// Only a named store has an atomic `setMany` on iOS.
const keyValueStore = createAsyncStorage('renokira');

/** @type {import('./src/shared/application/ports/Services').Services} */
const services = {
  apiBaseUrl,
  appVersion: version,
  appLifecycle: appStateLifecycle,
  clock: { getTime: Date.now },
  connectivity: createNetInfoConnectivity(apiBaseUrl, appStateLifecycle),
  createId: () => createUuid(),
  DatePicker: SystemDatePicker,
  eventStream: xhrEventStream,
  fetch: request => fetch(request),
  fileStore: documentFileStore,
  fileTransfer: nativeFileTransfer,
  keyValueStore,
  passkeys: nativePasskeys,
  permissions: systemPermissions,
  photoPicker: systemPhotoPicker,
  shareSheet: systemShareSheet,
  tokenStore: createKeychainTokenStore(keyValueStore),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
