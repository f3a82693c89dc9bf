import { createSharedSelector } from './createSharedSelector';
import { useCatalogue } from './useCatalogue';
import { useProject } from './useProject';
import { useRecords } from './useRecords';
import type { Catalogue } from '../api/catalogue';
import type { EstimateLine, Project } from '../api/records';
import {
  calculateEstimate,
  type Estimate,
} from '../domain/estimate/calculateEstimate';

const selectEstimate = createSharedSelector(
  (lines: EstimateLine[], project: Project, catalogue: Catalogue) =>
    calculateEstimate({ project, lines, catalogue }),
);

/** Computed once per change; every screen receives the same object. */
export function useEstimate(projectId: string): Estimate {
  return selectEstimate(
    useRecords('estimateLine', projectId),
    useProject(projectId),
    useCatalogue(),
  );
}
