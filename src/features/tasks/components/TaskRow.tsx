import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Diamond from 'lucide-react-native/icons/diamond';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import {
  formatDate,
  formatDayCount,
  formatShortDateRange,
} from '../../../shared/domain/calendar/formatDate';
import type { ScheduledTask } from '../../../shared/domain/schedule/calculateProjectSchedule';
import {
  describeSlack,
  describeTask,
} from '../../../shared/domain/schedule/describeTask';
import { Badge } from '../../../shared/ui/Badge';
import { getCategoryIcon } from '../../../shared/ui/CategoryIcon';
import { Icon } from '../../../shared/ui/Icon';
import { IconTile } from '../../../shared/ui/IconTile';
import { joinClasses } from '../../../shared/ui/joinClasses';
import { ListRow } from '../../../shared/ui/ListRow';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';

interface TaskRowProps {
  task: ScheduledTask;
  today: string;
  onPress: (taskId: string) => void;
  onToggleDone: (task: ScheduledTask) => void;
}

function OpenTaskDetails({ task }: { task: ScheduledTask }): ReactElement {
  const hasProgress = task.status === 'in_progress' || task.percentDone > 0;
  return (
    <View className="gap-1.5 pt-1.5">
      <View className="flex-row flex-wrap gap-1.5">
        {task.isOverdue ? (
          <Badge label="Overdue" tone="warning" icon={ClockAlert} />
        ) : null}
        {task.status === 'blocked' ? (
          <Badge label="Blocked" tone="destructive" icon={Ban} />
        ) : null}
        {task.isHandover || task.isOverdue ? null : (
          <Badge
            label={describeSlack(task)}
            tone={task.critical ? 'destructive' : 'neutral'}
          />
        )}
        {task.isMilestone ? <Badge label="Milestone" icon={Diamond} /> : null}
      </View>
      {hasProgress ? (
        <View className="flex-row items-center gap-2">
          <ProgressBar
            fraction={task.percentDone / 100}
            size="thin"
            className="flex-1"
          />
          <Text variant="caption" color="mutedForeground" isTabular>
            {task.percentDone > 0 ? `${task.percentDone}%` : 'Started'}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

export const TaskRow = memo(function TaskRow({
  task,
  today,
  onPress,
  onToggleDone,
}: TaskRowProps): ReactElement {
  const isDone = task.status === 'done';
  return (
    <ListRow
      title={task.name}
      titleColor={isDone ? 'mutedForeground' : 'foreground'}
      subtitle={
        task.isHandover
          ? formatDate(task.earlyFinish, today)
          : `${formatShortDateRange(task.earlyStart, task.earlyFinish, today)} · ${formatDayCount(task.durationDays)}`
      }
      accessibilityLabel={describeTask(task, today)}
      onPress={() => onPress(task.id)}
      leading={
        <IconTile
          icon={task.isHandover ? Flag : getCategoryIcon(task.categoryId)}
          tone={isDone ? 'neutral' : 'accent'}
        />
      }
      accessory={
        <Pressable
          role="checkbox"
          aria-label={`Mark ${task.name} done`}
          aria-checked={isDone}
          onPress={() => onToggleDone(task)}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <View
            className={joinClasses(
              'h-7 w-7 items-center justify-center rounded-full border-2',
              isDone ? 'border-success bg-success' : 'border-control',
            )}
          >
            {isDone ? (
              <Icon icon={Check} color="card" size={16} strokeWidth={3} />
            ) : null}
          </View>
        </Pressable>
      }
    >
      {isDone ? null : <OpenTaskDetails task={task} />}
    </ListRow>
  );
});
