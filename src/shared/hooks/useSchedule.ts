import { createSharedSelector } from './createSharedSelector';
import { useCatalogue } from './useCatalogue';
import { useProject } from './useProject';
import { useRecords } from './useRecords';
import { useToday } from './useToday';
import type { PublicHoliday } from '../api/catalogue';
import type { ChangeOrder, Project, Task } from '../api/records';
import type { PlanInput } from '../domain/schedule/calculatePlan';
import {
  calculateProjectSchedule,
  type ProjectSchedule,
} from '../domain/schedule/calculateProjectSchedule';

const selectPlanInput = createSharedSelector(
  (
    tasks: Task[],
    project: Project,
    changeOrders: ChangeOrder[],
    publicHolidays: PublicHoliday[],
  ): PlanInput => ({ tasks, project, changeOrders, publicHolidays }),
);

const selectSchedule = createSharedSelector((input: PlanInput, today: string) =>
  calculateProjectSchedule({ ...input, today }),
);

/** To preview an edit, pass this to `calculatePlan` with one part replaced. */
export function usePlanInput(projectId: string): PlanInput {
  return selectPlanInput(
    useRecords('task', projectId),
    useProject(projectId),
    useRecords('changeOrder', projectId),
    useCatalogue().publicHolidays,
  );
}

/** Computed once per change; every screen receives the same object. */
export function useSchedule(projectId: string): ProjectSchedule {
  return selectSchedule(usePlanInput(projectId), useToday());
}
