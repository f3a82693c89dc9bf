import Diamond from 'lucide-react-native/icons/diamond';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { DoneCheckbox } from './DoneCheckbox';
import { TaskAlertBadges } from './TaskAlertBadges';
import {
  formatDate,
  formatShortDateRange,
} from '../../../shared/domain/calendar/formatDate';
import type { ScheduledTask } from '../../../shared/domain/schedule/calculateProjectSchedule';
import {
  describeSlack,
  describeTask,
} from '../../../shared/domain/schedule/describeTask';
import { getCategoryIcon } from '../../../shared/ui/CategoryIcon';
import { Icon } from '../../../shared/ui/Icon';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListCardItem } from '../../../shared/ui/ListCardItem';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import type { RowPosition } from '../../../shared/ui/rowPosition';
import { Text } from '../../../shared/ui/Text';
import type { ToggleDone } from '../hooks/useToggleDone';

interface TaskTitleProps {
  name: string;
  isDone: boolean;
  isMilestone: boolean;
}

function TaskTitle({
  name,
  isDone,
  isMilestone,
}: TaskTitleProps): ReactElement {
  const color = isDone ? 'mutedForeground' : 'foreground';
  const title = (
    <Text weight="semibold" color={color} numberOfLines={2} className="shrink">
      {name}
    </Text>
  );
  return isMilestone ? (
    <View className="flex-row items-center gap-1.5">
      {title}
      <Icon icon={Diamond} color={color} size={13} strokeWidth={2.5} />
    </View>
  ) : (
    title
  );
}

function PercentDone({ percentDone }: { percentDone: number }): ReactElement {
  return (
    <View className="flex-row items-center gap-2 pt-1">
      <ProgressBar
        fraction={percentDone / 100}
        size="thin"
        className="flex-1"
      />
      <Text variant="caption" color="mutedForeground" isTabular>
        {percentDone > 0 ? `${percentDone}%` : 'Started'}
      </Text>
    </View>
  );
}

/** "5–8 Feb · Critical". Slack is omitted where it no longer informs a decision. */
function describeTiming(task: ScheduledTask, today: string): string {
  if (task.isHandover) {
    return formatDate(task.earlyFinish, today);
  }
  const dates = formatShortDateRange(task.earlyStart, task.earlyFinish, today);
  return task.status === 'done' || task.isOverdue
    ? dates
    : `${dates} · ${describeSlack(task)}`;
}

interface TaskRowProps {
  task: ScheduledTask;
  position: RowPosition;
  today: string;
  hasIcon: boolean;
  onPress: (taskId: string) => void;
  onToggleDone: ToggleDone;
}

/** One edit can move every task, so the row has fewer views than a `ListRow` and its parts take primitives. */
export const TaskRow = memo(function TaskRow({
  task,
  position,
  today,
  hasIcon,
  onPress,
  onToggleDone,
}: TaskRowProps): ReactElement {
  const { id, name, status, percentDone, isOverdue } = task;
  const isDone = status === 'done';
  const isBlocked = status === 'blocked';
  const hasProgress = !isDone && (status === 'in_progress' || percentDone > 0);
  const icon = task.isHandover ? Flag : getCategoryIcon(task.categoryId);
  return (
    <ListCardItem position={position}>
      <View className="flex-row">
        <Pressable
          role="button"
          aria-label={describeTask(task, today)}
          onPress={() => onPress(id)}
          className="flex-1 flex-row items-center gap-3 py-3 pl-4 pr-1 active:bg-muted"
        >
          {hasIcon ? (
            <IconTile icon={icon} tone={isDone ? 'neutral' : 'accent'} />
          ) : null}
          <View className="flex-1">
            <TaskTitle
              name={name}
              isDone={isDone}
              isMilestone={task.isMilestone}
            />
            <Text variant="footnote" color="mutedForeground">
              {describeTiming(task, today)}
            </Text>
            {isOverdue || isBlocked ? (
              <View className="flex-row flex-wrap gap-1.5 pt-1">
                <TaskAlertBadges isOverdue={isOverdue} isBlocked={isBlocked} />
              </View>
            ) : null}
            {hasProgress ? <PercentDone percentDone={percentDone} /> : null}
          </View>
        </Pressable>
        <DoneCheckbox
          taskId={id}
          taskName={name}
          status={status}
          percentDone={percentDone}
          onToggle={onToggleDone}
        />
      </View>
    </ListCardItem>
  );
});
