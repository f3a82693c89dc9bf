import { toGeneratedLineEdits } from './lineEdits';
import type { Scope } from './scopeSchema';
import type { Catalogue } from '../../../shared/api/catalogue';
import type { EstimateLine, Project, Task } from '../../../shared/api/records';
import type { RecordEdit } from '../../../shared/application/store/applyEdit';
import {
  planStageDates,
  type StageDateContext,
} from '../../../shared/application/store/planStageDates';
import { toTaskEdits } from '../../../shared/application/store/toTaskEdits';
import { getSizeFactor } from '../../../shared/domain/estimate/catalogueLookup';
import { selectLines } from '../../../shared/domain/estimate/selectLines';
import {
  planScopeChange,
  type ScopeChanges,
} from '../../../shared/domain/schedule/generateTasks';
import { getNewTaskStartDate } from '../../../shared/domain/schedule/taskChanges';

export interface ScopeEditContext extends StageDateContext {
  project: Project;
  lines: readonly EstimateLine[];
  tasks: readonly Task[];
  catalogue: Catalogue;
  createId: () => string;
}

/** Returns the task changes of a project whose scope becomes `categoryIds`. */
export function planScopeTasks(
  { project, tasks, catalogue, createId, today }: ScopeEditContext,
  categoryIds: readonly string[],
  shouldDeleteStartedTasks = false,
): ScopeChanges {
  return planScopeChange({
    projectId: project.id,
    categoryIds,
    previousCategoryIds: project.categoryIds,
    tasks,
    workCategories: catalogue.workCategories,
    sizeFactor: getSizeFactor(catalogue, project.propertyTypeId),
    createId,
    earliestStartDate: getNewTaskStartDate(project.startDate, today),
    shouldDeleteStartedTasks,
  });
}

/** Returns the edits that apply `changes`. The lines of a removed category are kept, hidden. */
export function planScopeEdit(
  context: ScopeEditContext,
  changes: Partial<Scope>,
  shouldDeleteStartedTasks: boolean,
): RecordEdit[] {
  const { project, lines, catalogue } = context;
  const nextProject = { ...project, ...changes };
  const taskChanges = planScopeTasks(
    context,
    nextProject.categoryIds,
    shouldDeleteStartedTasks,
  );
  return [
    { action: 'update', entity: 'project', id: project.id, fields: changes },
    ...toGeneratedLineEdits(
      selectLines(nextProject, lines, catalogue.benchmarks).unsavedLines,
    ),
    ...planStageDates(taskChanges.deletedIds, context),
    ...toTaskEdits(taskChanges),
  ];
}
