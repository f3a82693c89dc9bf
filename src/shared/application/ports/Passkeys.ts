import type { components } from '../../api/schema.generated';

type Schemas = components['schemas'];

export type PasskeyFailureReason =
  'cancelled' | 'noCredentials' | 'alreadyRegistered' | 'failed';

export class PasskeyError extends Error {
  readonly reason: PasskeyFailureReason;

  constructor(reason: PasskeyFailureReason, options?: ErrorOptions) {
    super(`The passkey prompt ended without a credential: ${reason}`, options);
    this.reason = reason;
  }
}

/** The system's passkey prompts. Both reject with a `PasskeyError`. */
export interface Passkeys {
  isSupported(): boolean;
  /** Names a new passkey in the account's list, such as "iPhone". */
  getDeviceName(): string;
  createCredential(
    options: Schemas['PasskeyCreationOptions'],
  ): Promise<Schemas['PasskeyAttestation']>;
  getAssertion(
    options: Schemas['PasskeyRequestOptions'],
  ): Promise<Schemas['PasskeyAssertion']>;
}
