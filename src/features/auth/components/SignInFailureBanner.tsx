import type { ReactElement } from 'react';

import { Banner } from '../../../shared/ui/Banner';
import { getFailureCode } from '../domain/failures';

interface SignInFailureBannerProps {
  error: Error | null;
  onRetry: () => void;
}

const UNAVAILABLE_TITLE = "Can't sign in right now";

/** Renders nothing for a cancelled prompt, or for an error that belongs beside a field. */
export function SignInFailureBanner({
  error,
  onRetry,
}: SignInFailureBannerProps): ReactElement | null {
  if (!error) {
    return null;
  }
  const retryAction = { label: 'Retry', onPress: onRetry };
  switch (getFailureCode(error)) {
    case 'cancelled':
    case 'invalid_code':
    case 'invalid_field':
      return null;
    case 'noCredentials':
      return (
        <Banner
          title="No passkey on this phone"
          message="Sign in with a code, then add one."
        />
      );
    case 'failed':
    case 'invalid_passkey':
      return (
        <Banner
          tone="warning"
          title="That passkey didn't work"
          message="Sign in with a code instead."
        />
      );
    case 'rate_limited':
      return (
        <Banner
          tone="destructive"
          title={UNAVAILABLE_TITLE}
          message="You've asked for too many codes. Use the latest one, or try again later."
          action={retryAction}
        />
      );
    default:
      return (
        <Banner
          tone="destructive"
          title={UNAVAILABLE_TITLE}
          message="Check your connection, or try again in a moment."
          action={retryAction}
        />
      );
  }
}
