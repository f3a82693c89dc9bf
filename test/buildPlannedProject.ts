import { randomUUID } from 'node:crypto';

import { buildProject, catalogue } from './factories';
import type { Project } from '../src/shared/api/records';
import { calculateEstimate } from '../src/shared/domain/estimate/calculateEstimate';
import { generateTasks } from '../src/shared/domain/schedule/generateTasks';

export function getPresetCategoryIds(
  presetId: string,
  group = 'hdb',
): string[] {
  return catalogue.scopePresets.find(
    preset => preset.id === presetId && preset.group === group,
  )!.categoryIds;
}

/** The records that step 3 saves, keyed by entity. */
export function buildPlannedProject(overrides: Partial<Project> = {}) {
  const project = buildProject(overrides);
  return {
    project: [project] as [Project],
    estimateLine: calculateEstimate({ project, lines: [], catalogue })
      .unsavedLines,
    task: generateTasks({
      projectId: project.id,
      categoryIds: project.categoryIds,
      workCategories: catalogue.workCategories,
      sizeFactor: catalogue.propertyTypes.find(
        ({ id }) => id === project.propertyTypeId,
      )!.sizeFactor,
      createId: randomUUID,
    }),
  };
}
