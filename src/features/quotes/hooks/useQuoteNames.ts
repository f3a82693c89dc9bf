import { getCategoryName as getCatalogueCategoryName } from '../../../shared/domain/estimate/catalogueLookup';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useRecords } from '../../../shared/hooks/useRecords';
import type { QuoteNames } from '../domain/quoteNames';

export function useQuoteNames(projectId: string): QuoteNames {
  const vendors = useRecords('vendor', projectId);
  const catalogue = useCatalogue();
  const getCategoryName = (categoryId: string) =>
    getCatalogueCategoryName(catalogue, categoryId);

  return {
    getVendorName: ({ vendorId }) =>
      vendors.find(({ id }) => id === vendorId)?.name ?? 'No vendor',
    getCategoryName,
    describeCategories(categoryIds) {
      const names = categoryIds.map(getCategoryName);
      return names.length <= 2
        ? names.join(' and ')
        : `${names.slice(0, 2).join(', ')} and ${names.length - 2}\u00a0more`;
    },
  };
}
