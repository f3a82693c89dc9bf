import type { Task } from '../../../api/records';
import {
  calculateProjectSchedule,
  type ProjectSchedule,
  type ProjectScheduleInput,
} from '../calculateProjectSchedule';
import { createTask } from '../taskChanges';

export const PROJECT: ProjectScheduleInput['project'] = {
  startDate: '2027-03-01',
  shouldSkipPublicHolidays: false,
  noWorkPeriods: [],
};

export const DONE = { status: 'done', percentDone: 100 } as const;

export function buildTask(
  id: string,
  durationDays: number,
  fields: Partial<Task> = {},
): Task {
  return createTask({
    id,
    projectId: 'project',
    name: id,
    order: 0,
    durationDays,
    ...fields,
  });
}

export const HANDOVER = buildTask('handover', 1, {
  isHandover: true,
  isMilestone: true,
});

/** The project starts on Monday 2027-03-01, and by default today is before it. */
export function buildSchedule(
  tasks: Task[],
  input: Partial<ProjectScheduleInput> = {},
): ProjectSchedule {
  return calculateProjectSchedule({
    project: PROJECT,
    tasks,
    changeOrders: [],
    publicHolidays: [],
    today: '2027-01-10',
    ...input,
  });
}
