import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBoundary } from './ErrorBoundary';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { HasFooterContext, useBottomInset } from './useBottomInset';

interface ScreenProps extends Omit<ScreenHeaderProps, 'title'> {
  /** Without a title the screen has no header. */
  title?: string;
  /** Stays under the header, such as a `SegmentedControl`. */
  toolbar?: ReactNode;
  /** Stays at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** A `ScreenScroll`, a `ScreenList` or a view that fills the space; then any `FloatingButton` and sheets. */
  children: ReactNode;
}

export function Screen({
  title,
  toolbar,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingLeft: left, paddingRight: right }}
    >
      {/* Edge-to-edge Android does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so it may cover the footer's inset too.
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={[styles.fill, { paddingTop: top }]}
      >
        {title === undefined ? null : (
          <ScreenHeader title={title} {...headerProps} />
        )}
        {toolbar ? <View className="gap-3 px-4 pb-3">{toolbar}</View> : null}
        <View className="flex-1">
          <HasFooterContext value={Boolean(footer)}>
            <ErrorBoundary>{children}</ErrorBoundary>
          </HasFooterContext>
        </View>
        {footer ? (
          <View
            className="border-t border-border bg-card"
            style={{ paddingBottom: bottomInset }}
          >
            <View className="gap-2.5 px-4 py-3">{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
