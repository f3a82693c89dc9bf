import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStore } from '../application/ports/KeyValueStore';
import type { TokenStore } from '../application/ports/TokenStore';

const service = 'sg.renokira.app.session';

/** iOS keeps keychain items after an uninstall, whereas this key is deleted with the app. */
const INSTALL_MARKER_KEY = 'keychain-install-marker';

export function createKeychainTokenStore(
  keyValueStore: KeyValueStore,
): TokenStore {
  return {
    async readToken() {
      if ((await keyValueStore.getItem(INSTALL_MARKER_KEY)) === null) {
        await resetGenericPassword({ service });
        return null;
      }
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async writeToken(token) {
      await setGenericPassword('session', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await keyValueStore.setMany({ [INSTALL_MARKER_KEY]: 'true' });
    },
    async clearToken() {
      await resetGenericPassword({ service });
    },
  };
}
