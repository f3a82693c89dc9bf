import { type ReactElement, useState } from 'react';

import {
  createTask,
  getNewTaskStartDate,
} from '../../../shared/domain/schedule/taskChanges';
import { usePlanInput } from '../../../shared/hooks/useSchedule';
import { useServices } from '../../../shared/hooks/useServices';
import { useToday } from '../../../shared/hooks/useToday';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { DeletedTask } from '../components/DeletedTask';
import { TaskEditor } from '../components/TaskEditor';

export function TaskDetailScreen({
  route,
}: RootScreenProps<'TaskDetail'>): ReactElement {
  const { projectId, taskId } = route.params;
  const navigation = useRootNavigation();
  const { createId } = useServices();
  const { project, tasks } = usePlanInput(projectId);
  const today = useToday();

  const [initialTask] = useState(() =>
    taskId
      ? tasks.find(task => task.id === taskId)
      : createTask({
          id: createId(),
          projectId,
          name: '',
          order: Math.max(0, ...tasks.map(task => task.order)) + 1,
          earliestStartDate: getNewTaskStartDate(project.startDate, today),
        }),
  );

  return initialTask ? (
    <TaskEditor initialTask={initialTask} isNew={!taskId} today={today} />
  ) : (
    <DeletedTask onClose={() => navigation.goBack()} />
  );
}
