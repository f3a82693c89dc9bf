import type { Catalogue, WorkCategory } from '../../../shared/api/catalogue';
import type { EstimateLine, Project } from '../../../shared/api/records';
import { calculateEstimate } from '../../../shared/domain/estimate/calculateEstimate';

export type ScopeProperty = Pick<
  Project,
  'id' | 'propertyTypeId' | 'ageYears' | 'floorAreaSqm'
>;

export interface ScopeOption {
  category: WorkCategory;
  /** Null when the category has no lines for this property type. */
  subtotalCents: number | null;
}

/** Prices every category that can be in a scope, in catalogue order. */
export function listScopeOptions(
  project: ScopeProperty & Pick<Project, 'tier'>,
  lines: readonly EstimateLine[],
  catalogue: Catalogue,
): ScopeOption[] {
  const categories = catalogue.workCategories
    .filter(category => !category.isExpenseOnly)
    .sort((a, b) => a.order - b.order);
  const estimate = calculateEstimate({
    project: { ...project, categoryIds: categories.map(({ id }) => id) },
    lines,
    catalogue,
  });
  const subtotalById = new Map(
    estimate.categories
      .filter(category => category.lines.length > 0)
      .map(category => [category.categoryId, category.subtotalCents]),
  );
  return categories.map(category => ({
    category,
    subtotalCents: subtotalById.get(category.id) ?? null,
  }));
}
