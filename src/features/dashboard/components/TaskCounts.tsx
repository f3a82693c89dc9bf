import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import {
  TASK_STATUS_LABELS,
  type TaskStatus,
} from '../../../shared/domain/schedule/taskProgress';
import { Text, type TextColor } from '../../../shared/ui/Text';

const TILES: { status: TaskStatus; color: TextColor }[] = [
  { status: 'not_started', color: 'mutedForeground' },
  { status: 'in_progress', color: 'primaryText' },
  { status: 'blocked', color: 'destructive' },
  { status: 'done', color: 'success' },
];

interface TaskCountsProps {
  counts: Record<TaskStatus, number>;
  onSelect: (status: TaskStatus) => void;
}

export function TaskCounts({
  counts,
  onSelect,
}: TaskCountsProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      {TILES.map(({ status, color }) => (
        <Pressable
          key={status}
          role="button"
          aria-label={`${counts[status]} ${TASK_STATUS_LABELS[status]}`}
          onPress={() => onSelect(status)}
          className="flex-1 items-center rounded-card border border-border bg-card px-1 py-2.5 active:opacity-70"
        >
          <Text
            variant="figure"
            color={counts[status] === 0 ? 'mutedForeground' : color}
            isTabular
          >
            {counts[status]}
          </Text>
          <Text
            variant="caption"
            color="mutedForeground"
            className="text-center"
          >
            {TASK_STATUS_LABELS[status]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
