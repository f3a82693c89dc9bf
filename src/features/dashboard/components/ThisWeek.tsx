import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { formatDateRange } from '../../../shared/domain/calendar/formatDate';
import type {
  ProjectSchedule,
  ScheduledTask,
} from '../../../shared/domain/schedule/calculateProjectSchedule';
import { Badge } from '../../../shared/ui/Badge';
import { getCategoryIcon } from '../../../shared/ui/CategoryIcon';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { TaskAlertBadges } from '../../tasks';

const MAX_ROW_COUNT = 3;

interface ThisWeekProps {
  schedule: ProjectSchedule;
  today: string;
  onOpenTask: (taskId: string) => void;
  onOpenAll: () => void;
}

function TaskBadge({ task }: { task: ScheduledTask }): ReactElement | null {
  const isBlocked = task.status === 'blocked';
  if (task.isOverdue || isBlocked) {
    return <TaskAlertBadges isOverdue={task.isOverdue} isBlocked={isBlocked} />;
  }
  return task.status === 'in_progress' ? (
    <Badge tone="accent" label={`${task.percentDone}%`} />
  ) : null;
}

/** Lists this week's tasks, or the next ones in a week without work. */
export function ThisWeek({
  schedule,
  today,
  onOpenTask,
  onOpenAll,
}: ThisWeekProps): ReactElement | null {
  const hasWorkThisWeek = schedule.thisWeekTasks.length > 0;
  const tasks = hasWorkThisWeek
    ? schedule.thisWeekTasks
    : schedule.tasks.filter(task => task.status !== 'done');
  if (tasks.length === 0) {
    return null;
  }
  const hasMoreThisWeek = schedule.thisWeekTasks.length > MAX_ROW_COUNT;
  return (
    <>
      <SectionHeader
        title={hasWorkThisWeek ? 'This week' : 'Coming up'}
        action={{
          label: hasMoreThisWeek
            ? `See ${tasks.length - MAX_ROW_COUNT} more`
            : 'All tasks',
          onPress: onOpenAll,
        }}
      />
      <ListCard>
        {tasks.slice(0, MAX_ROW_COUNT).map(task => (
          <ListRow
            key={task.id}
            title={task.name}
            subtitle={formatDateRange(task.earlyStart, task.earlyFinish, today)}
            leading={
              <IconTile
                icon={task.isHandover ? Flag : getCategoryIcon(task.categoryId)}
              />
            }
            trailing={<TaskBadge task={task} />}
            onPress={() => onOpenTask(task.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
