import * as Keychain from 'react-native-keychain';

import { createFakeKeyValueStore } from '../../../../test/fakes/fakeKeyValueStore';
import { createKeychainTokenStore } from '../keychainTokenStore';

jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
    setGenericPassword: jest.fn(async (_username, password, { service }) =>
      passwords.set(service, password),
    ),
    getGenericPassword: async ({ service }: { service: string }) =>
      passwords.has(service) && { password: passwords.get(service) },
    resetGenericPassword: async ({ service }: { service: string }) =>
      passwords.delete(service),
  };
});

test('reads the token that was written', async () => {
  const tokenStore = createKeychainTokenStore(createFakeKeyValueStore());

  await tokenStore.writeToken('token');

  expect(await tokenStore.readToken()).toBe('token');
});

test('reads null after the token is cleared', async () => {
  const tokenStore = createKeychainTokenStore(createFakeKeyValueStore());
  await tokenStore.writeToken('token');

  await tokenStore.clearToken();

  expect(await tokenStore.readToken()).toBeNull();
});

test('discards a token left by an earlier installation', async () => {
  await createKeychainTokenStore(createFakeKeyValueStore()).writeToken('token');

  const reinstalledStore = createKeychainTokenStore(createFakeKeyValueStore());

  expect(await reinstalledStore.readToken()).toBeNull();
});

test('keeps the token out of backups and other devices', async () => {
  await createKeychainTokenStore(createFakeKeyValueStore()).writeToken('token');

  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith(
    'session',
    'token',
    expect.objectContaining({ accessible: 'this-device-only' }),
  );
});
