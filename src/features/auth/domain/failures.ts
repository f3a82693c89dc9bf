import { ApiError } from '../../../shared/application/api/ApiError';
import { PasskeyError } from '../../../shared/application/ports/Passkeys';

/** Returns the API's error code or the passkey prompt's reason. Null is any other failure. */
export function getFailureCode(error: unknown): string | null {
  if (error instanceof PasskeyError) {
    return error.reason;
  }
  return error instanceof ApiError ? (error.body?.code ?? null) : null;
}
