import { type ReactElement, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '../../../shared/ui/Text';
import { formatMonthNumber, getMonthNumber } from '../domain/monthNumber';
import { getDayAt, PLOT_PADDING } from '../domain/viewport';
import { MAX_FONT_SCALE } from '../hooks/useChartSize';
import type { LiveViewport } from '../hooks/useChartViewport';

interface CurrentMonthProps {
  live: LiveViewport;
  originDayNumber: number;
}

/** The month at the plot's left edge, whose own label may have scrolled away. */
export function CurrentMonth({
  live: { dayWidth, offset },
  originDayNumber,
}: CurrentMonthProps): ReactElement {
  const [monthNumber, setMonthNumber] = useState(() =>
    getMonthNumber(originDayNumber),
  );
  useAnimatedReaction(
    () => {
      const viewport = { dayWidth: dayWidth.get(), offset: offset.get() };
      const day = Math.round(getDayAt(PLOT_PADDING, viewport));
      return getMonthNumber(originDayNumber + day);
    },
    (current, previous) => {
      if (previous !== null && current !== previous) {
        scheduleOnRN(setMonthNumber, current);
      }
    },
  );
  return (
    <Text
      variant="caption"
      weight="semibold"
      color="mutedForeground"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {formatMonthNumber(monthNumber)}
    </Text>
  );
}
