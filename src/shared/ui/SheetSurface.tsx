import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

const ENTRY_OFFSET = 64;
const SLIDE = { duration: 180 };
const MIN_BACKDROP_HEIGHT = 32;
const DRAG_START_DISTANCE = 10;
const DRAG_CLOSE_DISTANCE = 72;

interface SheetSurfaceProps {
  header: ReactNode;
  /** Called when the user drags the header down far enough to ask for closing. */
  onDragDown: () => void;
  children: ReactNode;
}

/** The panel of a bottom sheet. It slides in, unless the system asks for reduced motion. */
export function SheetSurface({
  header,
  onDragDown,
  children,
}: SheetSurfaceProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => {
    offset.set(withTiming(0, SLIDE));
  }, [offset]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const drag = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: DRAG_START_DISTANCE,
    onUpdate: ({ translationY }) => {
      offset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY }) => {
      // It slides back in every case, because a form with edits may stay open.
      offset.set(withTiming(0, SLIDE));
      if (translationY > DRAG_CLOSE_DISTANCE) {
        scheduleOnRN(onDragDown);
      }
    },
  });

  return (
    <Animated.View
      style={[
        styles.panel,
        { marginTop: insets.top + MIN_BACKDROP_HEIGHT },
        slideStyle,
      ]}
    >
      <View
        className="-mx-px shrink rounded-t-sheet border-x border-t border-border bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View className="mb-0.5 mt-2 h-1 w-9 self-center rounded-full bg-control/50" />
            {header}
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ panel: { flexShrink: 1 } });
