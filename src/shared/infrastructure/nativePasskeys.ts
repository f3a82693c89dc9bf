import { Platform } from 'react-native';
import {
  Passkey,
  type PasskeyError as NativePasskeyError,
} from 'react-native-passkey';

import {
  PasskeyError,
  type PasskeyFailureReason,
  type Passkeys,
} from '../application/ports/Passkeys';

const FAILURE_REASONS: Partial<Record<string, PasskeyFailureReason>> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'noCredentials',
  CredentialAlreadyExists: 'alreadyRegistered',
};

/** The library rejects with a plain object, not an `Error`. */
function throwPasskeyError(cause: NativePasskeyError): never {
  throw new PasskeyError(FAILURE_REASONS[cause.error] ?? 'failed', { cause });
}

export const nativePasskeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  getDeviceName: () =>
    Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
  createCredential: options => Passkey.create(options).catch(throwPasskeyError),
  getAssertion: options => Passkey.get(options).catch(throwPasskeyError),
};
