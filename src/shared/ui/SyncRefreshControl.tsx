import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useThemeColors } from './theme/useThemeColors';
import { usePullToRefresh } from '../hooks/usePullToRefresh';

/** On Android, the scroll view passes itself and its layout style through `props`. */
export function SyncRefreshControl(
  props: Pick<ViewProps, 'children' | 'style'>,
): ReactElement {
  const colors = useThemeColors();
  return (
    <RefreshControl
      tintColor={colors.mutedForeground}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.card}
      {...usePullToRefresh()}
      {...props}
    />
  );
}
