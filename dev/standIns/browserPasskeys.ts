import {
  PasskeyError,
  type PasskeyFailureReason,
  type Passkeys,
} from '../../src/shared/application/ports/Passkeys';

// A browser reports "no passkey" as NotAllowedError too, so that sites cannot probe for one.
const FAILURE_REASONS: Partial<Record<string, PasskeyFailureReason>> = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'alreadyRegistered',
};

async function awaitCredential(request: Promise<Credential | null>) {
  const credential = await request.catch((cause: DOMException) => {
    throw new PasskeyError(FAILURE_REASONS[cause.name] ?? 'failed', { cause });
  });
  return (credential as PublicKeyCredential).toJSON();
}

export const browserPasskeys: Passkeys = {
  // The development server's relying party id is `localhost`.
  isSupported: () => location.hostname === 'localhost',
  getDeviceName: () => 'Browser preview',
  createCredential: options =>
    awaitCredential(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  getAssertion: options =>
    awaitCredential(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};
