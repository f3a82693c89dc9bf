import {
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { joinClasses } from './joinClasses';
import { ThemeProvider } from './theme/ThemeProvider';

export interface OverlayProps {
  isOpen: boolean;
  /** Called by Android's back button, by VoiceOver's escape gesture and by a tap on the backdrop. */
  onClose: () => void;
  /** Called once the overlay has gone. Until then iOS cannot present another view, such as the camera. */
  onClosed?: () => void;
  /** Read by screen readers. */
  label: string;
  placement: 'bottom' | 'center';
  children: ReactNode;
}

/** The modal layer under `Sheet` and `Dialog`. Its children are mounted only while it is shown. */
export function Overlay({
  isOpen,
  onClose,
  onClosed,
  label,
  placement,
  children,
}: OverlayProps): ReactElement {
  // Modal calls `onDismiss` on iOS only. Elsewhere it has gone once it is rendered closed.
  const isIos = Platform.OS === 'ios';
  const wasOpenRef = useRef(isOpen);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (wasOpenRef.current && !isOpen && !isIos) {
      notifyClosed();
    }
    wasOpenRef.current = isOpen;
  }, [isOpen, isIos]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isIos ? 'fade' : 'none'}
      aria-label={label}
      visible={isOpen}
      onRequestClose={onClose}
      onDismiss={isIos ? onClosed : undefined}
    >
      {/* A modal is a separate view tree, so it needs its own gesture root and colour variables. */}
      <GestureHandlerRootView style={styles.container}>
        <ThemeProvider>
          <KeyboardAvoidingView
            behavior="padding"
            style={styles.container}
            pointerEvents={isOpen ? undefined : 'none'}
          >
            <View
              onAccessibilityEscape={onClose}
              className={joinClasses(
                'flex-1',
                placement === 'bottom' ? 'justify-end' : 'justify-center',
              )}
            >
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={onClose}
                className="absolute -bottom-full left-0 right-0 top-0 bg-overlay/60"
              />
              {children}
            </View>
          </KeyboardAvoidingView>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
