import { Platform, type ScrollViewProps } from 'react-native';

import { SyncRefreshControl } from './SyncRefreshControl';
import { useBottomInset } from './useBottomInset';

const GUTTER = 16;
const FLOATING_BUTTON_CLEARANCE = 72;

export interface BodyOptions {
  /** Ends the content with room for a `FloatingButton`. */
  hasFloatingButton?: boolean;
  /** Pulling down syncs the records. */
  isRefreshable?: boolean;
}

type BodyProps = Pick<
  ScrollViewProps,
  | 'contentContainerStyle'
  | 'keyboardDismissMode'
  | 'keyboardShouldPersistTaps'
  | 'refreshControl'
  | 'tabIndex'
>;

/** The scroll view props that `ScreenScroll` and `ScreenList` share. */
export function useBodyProps({
  hasFloatingButton = false,
  isRefreshable = false,
}: BodyOptions): BodyProps {
  const bottomInset = useBottomInset();
  return {
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: GUTTER,
      paddingBottom:
        GUTTER +
        bottomInset +
        (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
    },
    keyboardDismissMode: Platform.select({ ios: 'interactive' }),
    keyboardShouldPersistTaps: 'handled',
    refreshControl: isRefreshable ? <SyncRefreshControl /> : undefined,
    tabIndex: 0,
  };
}
