import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ConfirmProvider } from './ConfirmProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { NoticeHost } from './notices';
import { ThemeProvider } from './theme/ThemeProvider';
import { useThemeScheme } from './theme/useThemeColors';

function ThemedStatusBar(): ReactElement {
  return (
    <StatusBar
      barStyle={useThemeScheme() === 'dark' ? 'light-content' : 'dark-content'}
    />
  );
}

/** Everything that the design system needs above the navigation container. */
export function UiProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ThemedStatusBar />
          <ErrorBoundary>
            <ConfirmProvider>{children}</ConfirmProvider>
          </ErrorBoundary>
          <NoticeHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
