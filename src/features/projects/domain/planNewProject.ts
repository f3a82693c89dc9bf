import type { Property } from './propertySchema';
import type { Catalogue } from '../../../shared/api/catalogue';
import type { Task } from '../../../shared/api/records';
import type { RecordEdit } from '../../../shared/application/store/applyEdit';
import { toTaskEdits } from '../../../shared/application/store/toTaskEdits';
import {
  calculateEstimate,
  type Estimate,
} from '../../../shared/domain/estimate/calculateEstimate';
import { getSizeFactor } from '../../../shared/domain/estimate/catalogueLookup';
import {
  calculateProjectSchedule,
  type ProjectSchedule,
} from '../../../shared/domain/schedule/calculateProjectSchedule';
import { generateTasks } from '../../../shared/domain/schedule/generateTasks';
import { toGeneratedLineEdits, type Scope } from '../../estimate';

export type ProjectDraft = Property & Scope & { id: string };

export interface PlanningContext {
  catalogue: Catalogue;
  createId: () => string;
  today: string;
}

export interface NewProjectPlan {
  estimate: Estimate;
  schedule: ProjectSchedule;
  /** Creates the project, its estimate lines and its tasks. */
  edits: RecordEdit[];
}

export function generateProjectTasks(
  draft: ProjectDraft,
  { catalogue, createId }: Omit<PlanningContext, 'today'>,
): Task[] {
  return generateTasks({
    projectId: draft.id,
    categoryIds: draft.categoryIds,
    workCategories: catalogue.workCategories,
    sizeFactor: getSizeFactor(catalogue, draft.propertyTypeId),
    createId,
  });
}

export function scheduleDraft(
  draft: ProjectDraft,
  context: PlanningContext,
): { tasks: Task[]; schedule: ProjectSchedule } {
  const tasks = generateProjectTasks(draft, context);
  const schedule = calculateProjectSchedule({
    project: draft,
    tasks,
    changeOrders: [],
    publicHolidays: context.catalogue.publicHolidays,
    today: context.today,
  });
  return { tasks, schedule };
}

/** Runs the estimator and the timeline generator on the cached catalogue. */
export function planNewProject(
  draft: ProjectDraft,
  context: PlanningContext,
): NewProjectPlan {
  const { id, ...fields } = draft;
  const estimate = calculateEstimate({
    project: draft,
    lines: [],
    catalogue: context.catalogue,
  });
  const { tasks, schedule } = scheduleDraft(draft, context);
  return {
    estimate,
    schedule,
    edits: [
      { action: 'create', entity: 'project', id, fields },
      ...toGeneratedLineEdits(estimate.unsavedLines),
      ...toTaskEdits({ created: tasks }),
    ],
  };
}
