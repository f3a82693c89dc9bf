import { Passkey } from 'react-native-passkey';

import { nativePasskeys } from '../nativePasskeys';

jest.mock('react-native-passkey', () => ({ Passkey: { get: jest.fn() } }));

const OPTIONS = {
  challenge: 'Y2hhbGxlbmdl',
  rpId: 'example.com',
  timeout: 300_000,
  userVerification: 'required',
} as const;

test('passes the options to the library as an object, not as JSON text', async () => {
  jest.mocked(Passkey.get).mockResolvedValue({
    id: 'AQ',
    response: {
      authenticatorData: 'Ag',
      clientDataJSON: 'Aw',
      signature: 'BA',
    },
  });

  await nativePasskeys.getAssertion(OPTIONS);

  expect(Passkey.get).toHaveBeenLastCalledWith(OPTIONS);
});

test.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'noCredentials'],
  ['CredentialAlreadyExists', 'alreadyRegistered'],
  ['BadConfiguration', 'failed'],
])('reports the native error %s as %s', async (error, reason) => {
  jest.mocked(Passkey.get).mockRejectedValue({ error, message: error });

  await expect(nativePasskeys.getAssertion(OPTIONS)).rejects.toMatchObject({
    reason,
  });
});
