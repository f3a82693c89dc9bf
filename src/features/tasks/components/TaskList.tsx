import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import { TaskRow } from './TaskRow';
import { TaskSummary } from './TaskSummary';
import {
  TASK_STATUS_LABELS,
  TASK_STATUSES,
  type TaskStatus,
} from '../../../shared/domain/schedule/taskProgress';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { Button } from '../../../shared/ui/Button';
import { ChipGroup } from '../../../shared/ui/ChipGroup';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { getRowPosition } from '../../../shared/ui/rowPosition';
import { ScreenList } from '../../../shared/ui/ScreenList';
import { useHasRoomForRowIcon } from '../../../shared/ui/useHasRoomForRowIcon';
import { useCollapsedTasks } from '../hooks/useCollapsedTasks';
import { useToggleDone } from '../hooks/useToggleDone';

export type TaskFilter = TaskStatus | 'all';

const EMPTY_TITLES: Record<TaskFilter, string> = {
  all: 'No tasks yet',
  not_started: 'Every task has started',
  in_progress: 'Nothing is in progress',
  blocked: 'Nothing is blocked',
  done: 'Nothing is done yet',
};

interface TaskListProps {
  projectId: string;
  filter: TaskFilter;
  onFilterChange: (filter: TaskFilter) => void;
}

export function TaskList({
  projectId,
  filter,
  onFilterChange,
}: TaskListProps): ReactElement {
  const navigation = useRootNavigation();
  const schedule = useSchedule(projectId);
  const today = useToday();
  const toggleDone = useToggleDone(projectId);
  const hasIcon = useHasRoomForRowIcon();
  const openTask = useCallback(
    (taskId?: string) =>
      navigation.navigate('TaskDetail', { projectId, taskId }),
    [navigation, projectId],
  );

  const { collapsedCount, expand } = useCollapsedTasks(schedule.tasks);
  const tasks =
    filter === 'all'
      ? schedule.tasks.slice(collapsedCount)
      : schedule.tasks.filter(task => task.status === filter);
  // On a small screen, the floating button would cover the action of an empty filter.
  const canAddTask = filter === 'all' || tasks.length > 0;
  const filterOptions = [
    {
      value: 'all' as const,
      label: `All ${schedule.tasks.length}`,
    },
    ...TASK_STATUSES.map(status => ({
      value: status,
      label: `${TASK_STATUS_LABELS[status]} ${schedule.taskCountByStatus[status]}`,
    })),
  ];

  return (
    <>
      <ScreenList
        hasFloatingButton={canAddTask}
        isRefreshable
        data={tasks}
        keyExtractor={task => task.id}
        renderItem={({ item, index }) => (
          <TaskRow
            task={item}
            position={getRowPosition(index, tasks.length)}
            today={today}
            hasIcon={hasIcon}
            onPress={openTask}
            onToggleDone={toggleDone}
          />
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <TaskSummary schedule={schedule} today={today} />
            <ChipGroup
              label="Filter by status"
              options={filterOptions}
              value={filter}
              onChange={onFilterChange}
            />
            {filter === 'all' && collapsedCount > 0 ? (
              <Button
                variant="secondary"
                size="small"
                icon={ChevronsUpDown}
                label={`Show ${collapsedCount} finished tasks`}
                onPress={expand}
              />
            ) : null}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            size="compact"
            illustration="tasks"
            title={EMPTY_TITLES[filter]}
            action={
              filter === 'all'
                ? undefined
                : {
                    label: 'Show all tasks',
                    variant: 'secondary',
                    onPress: () => onFilterChange('all'),
                  }
            }
          />
        }
      />
      {canAddTask ? (
        <FloatingButton label="Add task" onPress={() => openTask()} />
      ) : null}
    </>
  );
}
