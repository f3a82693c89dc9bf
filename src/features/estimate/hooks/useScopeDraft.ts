import { useMemo } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { EstimateLine } from '../../../shared/api/records';
import type { Tier } from '../../../shared/domain/estimate/tiers';
import { sumCents } from '../../../shared/domain/money/cents';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import {
  listScopeOptions,
  type ScopeOption,
  type ScopeProperty,
} from '../domain/listScopeOptions';
import type { Scope } from '../domain/scopeSchema';

export interface ScopeDraft extends Scope {
  options: ScopeOption[];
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
  const options = useMemo(
    () => listScopeOptions({ ...property, tier }, lines, catalogue),
    [catalogue, lines, property, tier],
  );
  const filterOptions = (ids: string[]) =>
    options.filter(({ category }) => ids.includes(category.id));

  return {
    tier,
    categoryIds,
    options,
    totalCents: sumCents(
      filterOptions(categoryIds).map(option => option.subtotalCents ?? 0),
    ),
    error: fieldState.error?.message,
    setTier: tierField.onChange,
    // Catalogue order makes equal selections equal arrays, so undoing a tick leaves no edit.
    setCategoryIds: ids =>
      categoryField.onChange(
        filterOptions(ids).map(({ category }) => category.id),
      ),
  };
}
