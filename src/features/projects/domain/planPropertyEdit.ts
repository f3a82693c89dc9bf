import { findNewlyCoveredLineIds } from './findNewlyCoveredLineIds';
import { generateProjectTasks } from './planNewProject';
import type { Property } from './propertySchema';
import type { Catalogue } from '../../../shared/api/catalogue';
import type {
  EstimateLine,
  Project,
  Quote,
  Task,
} from '../../../shared/api/records';
import type { RecordEdit } from '../../../shared/application/store/applyEdit';
import {
  calculateEstimate,
  type Estimate,
} from '../../../shared/domain/estimate/calculateEstimate';
import { hasTaskStarted } from '../../../shared/domain/schedule/taskProgress';
import { toGeneratedLineEdits } from '../../estimate';

export interface PropertyEditContext {
  project: Project;
  lines: readonly EstimateLine[];
  tasks: readonly Task[];
  quotes: readonly Quote[];
  catalogue: Catalogue;
  createId: () => string;
}

export interface PropertyEdit {
  /** The project, its estimate and its tasks as they are after `edits`. */
  project: Project;
  estimate: Estimate;
  tasks: Task[];
  edits: RecordEdit[];
}

/**
 * Plans the effects of `changes`. A new property type brings its own lines; the
 * old type's lines are kept, hidden, so changing back restores their overrides.
 */
export function planPropertyEdit(
  context: PropertyEditContext,
  changes: Partial<Property>,
): PropertyEdit {
  const { lines, catalogue } = context;
  const project = { ...context.project, ...changes };
  const estimate = calculateEstimate({ project, lines, catalogue });
  const isTypeChanged =
    project.propertyTypeId !== context.project.propertyTypeId;
  const durationById = isTypeChanged
    ? rescaleDurations(context, project)
    : new Map<string, number>();
  return {
    project,
    estimate,
    tasks: context.tasks.map(task => ({
      ...task,
      durationDays: durationById.get(task.id) ?? task.durationDays,
    })),
    edits: [
      { action: 'update', entity: 'project', id: project.id, fields: changes },
      ...toGeneratedLineEdits(estimate.unsavedLines),
      ...Array.from(durationById, ([id, durationDays]): RecordEdit => ({
        action: 'update',
        entity: 'task',
        id,
        fields: { durationDays },
      })),
      ...(isTypeChanged ? extendQuoteCoverage(context, estimate) : []),
    ],
  };
}

/** Returns the new type's duration, by task id, for each task that is still as generated and has not started. */
function rescaleDurations(
  context: PropertyEditContext,
  nextProject: Project,
): Map<string, number> {
  const nextTasks = generateProjectTasks(nextProject, context);
  const durationById = new Map<string, number>();
  generateProjectTasks(context.project, context).forEach((generated, index) => {
    const task = context.tasks.find(
      ({ categoryId, order }) =>
        categoryId === generated.categoryId && order === generated.order,
    );
    const durationDays =
      nextTasks[index]?.durationDays ?? generated.durationDays;
    if (
      task?.durationDays === generated.durationDays &&
      !hasTaskStarted(task) &&
      durationDays !== task.durationDays
    ) {
      durationById.set(task.id, durationDays);
    }
  });
  return durationById;
}

function extendQuoteCoverage(
  context: PropertyEditContext,
  nextEstimate: Estimate,
): RecordEdit[] {
  const estimate = calculateEstimate(context);
  return context.quotes.flatMap(({ id, coveredLineIds }): RecordEdit[] => {
    if (coveredLineIds === null) {
      return [];
    }
    const addedIds = findNewlyCoveredLineIds(
      coveredLineIds,
      estimate,
      nextEstimate,
    );
    const fields = { coveredLineIds: [...coveredLineIds, ...addedIds] };
    return addedIds.length > 0
      ? [{ action: 'update', entity: 'quote', id, fields }]
      : [];
  });
}
