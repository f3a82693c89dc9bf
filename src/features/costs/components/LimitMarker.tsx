import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export const MARKER_CLASS_NAME = 'w-0.5 rounded-full bg-foreground';

interface LimitMarkerProps {
  /** From 0 to 1, or null for no marker. */
  fraction: number | null;
  /** A `ProgressBar`. */
  children: ReactNode;
}

/** Draws a tick across a bar, at the position of an estimate or a budget. */
export function LimitMarker({
  fraction,
  children,
}: LimitMarkerProps): ReactElement {
  return (
    <View>
      {children}
      {fraction === null ? null : (
        <View
          testID="limit-marker"
          className={`absolute -bottom-[3px] -top-[3px] -ml-px ${MARKER_CLASS_NAME}`}
          style={{ left: `${fraction * 100}%` }}
        />
      )}
    </View>
  );
}
