import type { Task } from '../../../shared/api/records';
import {
  calculatePlan,
  type PlanInput,
  type PlannedTask,
} from '../../../shared/domain/schedule/calculatePlan';
import { wouldCreateCycle } from '../../../shared/domain/schedule/taskGraph';

export type TaskPreview =
  | { hasCycle: true }
  | { hasCycle: false; task: PlannedTask; handoverDate: string };

/** Returns the plan as it would be with `task` saved. */
export function previewTask(input: PlanInput, task: Task): TaskPreview {
  if (wouldCreateCycle(input.tasks, task.id, task.predecessorIds)) {
    return { hasCycle: true };
  }
  const otherTasks = input.tasks.filter(({ id }) => id !== task.id);
  const plan = calculatePlan({ ...input, tasks: [...otherTasks, task] });
  return {
    hasCycle: false,
    task: { ...task, ...plan.schedule.tasks.at(-1)! },
    handoverDate: plan.handoverDate,
  };
}
