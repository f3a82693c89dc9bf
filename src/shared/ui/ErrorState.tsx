import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'Something went wrong',
  message = 'Everything you saved is safe. Please try again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration="error"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: RotateCw, onPress: onRetry }}
    />
  );
}
