import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import {
  formatDayCount,
  formatShortDate,
} from '../../../shared/domain/calendar/formatDate';
import { describeTask } from '../../../shared/domain/schedule/describeTask';
import { Icon } from '../../../shared/ui/Icon';
import { Text, type TextColor } from '../../../shared/ui/Text';
import type { ChartRow } from '../domain/chartModel';
import { MAX_FONT_SCALE } from '../hooks/useChartSize';

interface Caption {
  text: string;
  color: TextColor;
  icon?: LucideIcon;
}

function getCaption({ task, lag }: ChartRow, today: string): Caption {
  if (task.status === 'done') {
    return { text: 'Done', color: 'success', icon: Check };
  }
  if (task.isOverdue) {
    return { text: 'Overdue', color: 'warning', icon: ClockAlert };
  }
  if (task.status === 'blocked') {
    return { text: 'Blocked', color: 'destructive', icon: Ban };
  }
  const parts = task.isHandover
    ? [
        formatShortDate(task.earlyFinish, today),
        lag && `+${formatDayCount(lag.dayCount)}`,
      ]
    : [
        formatDayCount(task.durationDays),
        task.percentDone > 0 && `${task.percentDone}%`,
      ];
  return { text: parts.filter(Boolean).join(' · '), color: 'mutedForeground' };
}

interface TaskLaneProps {
  row: ChartRow;
  top: number;
  height: number;
  nameWidth: number;
  today: string;
  onPress: (taskId: string) => void;
}

/** A task's name, and the touch target that spans both the name and the bar. */
export const TaskLane = memo(function TaskLane({
  row,
  top,
  height,
  nameWidth,
  today,
  onPress,
}: TaskLaneProps): ReactElement {
  const caption = getCaption(row, today);
  return (
    <Pressable
      role="button"
      aria-label={describeTask(row.task, today)}
      onPress={() => onPress(row.task.id)}
      className="absolute left-0 right-0 justify-center overflow-hidden border-b border-border/60 active:bg-control/15"
      style={{ top, height }}
    >
      <View className="pl-4 pr-1" style={{ width: nameWidth }}>
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {row.task.name}
        </Text>
        <View className="flex-row items-center gap-1">
          {caption.icon ? (
            <Icon icon={caption.icon} color={caption.color} size={12} />
          ) : null}
          <Text
            variant="caption"
            color={caption.color}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="shrink"
          >
            {caption.text}
          </Text>
        </View>
      </View>
    </Pressable>
  );
});
