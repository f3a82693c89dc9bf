import type { Passkeys } from '../../src/shared/application/ports/Passkeys';

const CREDENTIAL_ID = 'Y3JlZGVudGlhbA';

/** Unsupported until a test mocks `isSupported`, so that other tests see no passkey requests. */
export function createFakePasskeys(): jest.Mocked<Passkeys> {
  return {
    isSupported: jest.fn(() => false),
    getDeviceName: jest.fn(() => 'iPhone'),
    createCredential: jest.fn(async _options => ({
      id: CREDENTIAL_ID,
      response: { clientDataJSON: 'e30', attestationObject: 'oA' },
    })),
    getAssertion: jest.fn(async _options => ({
      id: CREDENTIAL_ID,
      response: {
        clientDataJSON: 'e30',
        authenticatorData: 'AA',
        signature: 'AA',
      },
    })),
  };
}
