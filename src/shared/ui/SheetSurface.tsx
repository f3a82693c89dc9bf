import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const ENTRY_OFFSET = 64;
const ENTRY_DURATION_MS = 180;
const MIN_BACKDROP_HEIGHT = 32;

/** The panel of a bottom sheet. It slides in, unless the system asks for reduced motion. */
export function SheetSurface({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => {
    offset.set(withTiming(0, { duration: ENTRY_DURATION_MS }));
  }, [offset]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  return (
    <Animated.View
      style={[
        styles.panel,
        { marginTop: insets.top + MIN_BACKDROP_HEIGHT },
        slideStyle,
      ]}
    >
      <View
        className="shrink rounded-t-sheet bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ panel: { flexShrink: 1 } });
