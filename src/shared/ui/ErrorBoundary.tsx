import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from './ErrorState';

/** Shows an error state with Retry when a descendant throws during render. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View className="flex-1 bg-background p-4">
        <ErrorState onRetry={() => this.setState({ hasError: false })} />
      </View>
    );
  }
}
