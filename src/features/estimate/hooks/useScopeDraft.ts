import { useMemo } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { EstimateLine, Project } from '../../../shared/api/records';
import {
  calculateEstimate,
  type EstimateCategory,
} from '../../../shared/domain/estimate/calculateEstimate';
import type { Tier } from '../../../shared/domain/estimate/tiers';
import { sumCents } from '../../../shared/domain/money/cents';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import type { Scope } from '../domain/scopeSchema';

export type ScopeProperty = Pick<
  Project,
  'id' | 'propertyTypeId' | 'ageYears' | 'floorAreaSqm'
>;

export interface ScopeDraft extends Scope {
  /** Every category that can be chosen, priced at `tier`. */
  categories: EstimateCategory[];
  /** The estimate total of `categoryIds`. */
  totalCents: number;
  error: string | undefined;
  setTier: (tier: Tier) => void;
  setCategoryIds: (categoryIds: string[]) => void;
}

/** Binds a scope form and prices it. `property` and `lines` must keep their identity across renders. */
export function useScopeDraft(
  control: Control<Scope, unknown, Scope>,
  property: ScopeProperty,
  lines: readonly EstimateLine[],
): ScopeDraft {
  const catalogue = useCatalogue();
  const { field: tierField } = useController({ control, name: 'tier' });
  const { field: categoryField, fieldState } = useController({
    control,
    name: 'categoryIds',
  });
  const tier = tierField.value;
  const categoryIds = categoryField.value;

  const { categories } = useMemo(() => {
    const allIds = catalogue.workCategories
      .filter(category => !category.isExpenseOnly)
      .map(({ id }) => id);
    return calculateEstimate({
      project: { ...property, tier, categoryIds: allIds },
      lines,
      catalogue,
    });
  }, [catalogue, lines, property, tier]);

  return {
    tier,
    categoryIds,
    categories,
    totalCents: sumCents(
      categories
        .filter(({ categoryId }) => categoryIds.includes(categoryId))
        .map(category => category.subtotalCents),
    ),
    error: fieldState.error?.message,
    setTier: tierField.onChange,
    // Catalogue order makes equal selections equal arrays, so undoing a tick leaves no edit.
    setCategoryIds: nextIds =>
      categoryField.onChange(
        categories
          .map(({ categoryId }) => categoryId)
          .filter(id => nextIds.includes(id)),
      ),
  };
}
