import { useMemo } from 'react';

import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useRecords } from '../../../shared/hooks/useRecords';
import type { NameLookup } from '../domain/filterExpenses';

const RETIRED_CATEGORY_NAME = 'Other work';

export function useNameLookup(projectId: string): NameLookup {
  const { workCategories } = useCatalogue();
  const vendors = useRecords('vendor', projectId);
  return useMemo(() => {
    const categoryNames = new Map(
      workCategories.map(({ id, name }) => [id, name]),
    );
    const vendorNames = new Map<string | null, string>(
      vendors.map(({ id, name }) => [id, name]),
    );
    return {
      getCategoryName: categoryId =>
        categoryNames.get(categoryId) ?? RETIRED_CATEGORY_NAME,
      findVendorName: vendorId => vendorNames.get(vendorId),
    };
  }, [workCategories, vendors]);
}
