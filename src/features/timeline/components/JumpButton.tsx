import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { Icon } from '../../../shared/ui/Icon';
import type { ChartRow } from '../domain/chartModel';

interface JumpButtonProps {
  row: ChartRow;
  side: 'left' | 'right';
  top: number;
  height: number;
  plotLeft: number;
  onPress: (day: number) => void;
}

/** Points to a bar that is outside the plot, and scrolls to it. */
export const JumpButton = memo(function JumpButton({
  row,
  side,
  top,
  height,
  plotLeft,
  onPress,
}: JumpButtonProps): ReactElement {
  const edge: ViewStyle =
    side === 'left'
      ? { left: plotLeft, alignItems: 'flex-start' }
      : { right: 0, alignItems: 'flex-end' };
  return (
    <Pressable
      role="button"
      aria-label={`Scroll to ${row.task.name}`}
      onPress={() => onPress(row.startDay)}
      className="absolute w-11 justify-center px-1.5 active:opacity-60"
      style={{ top, height, ...edge }}
    >
      <View className="h-6 w-6 items-center justify-center rounded-full border border-border bg-card">
        <Icon
          icon={side === 'left' ? ChevronLeft : ChevronRight}
          color="mutedForeground"
          size={14}
        />
      </View>
    </Pressable>
  );
});
