import { getCategoryName } from '../../../shared/domain/estimate/catalogueLookup';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useRecords } from '../../../shared/hooks/useRecords';
import type { NameLookup } from '../domain/filterExpenses';

export function useNameLookup(projectId: string): NameLookup {
  const catalogue = useCatalogue();
  const vendors = useRecords('vendor', projectId);
  const vendorNames = new Map<string | null, string>(
    vendors.map(({ id, name }) => [id, name]),
  );
  // A search looks up the category of every expense on each keystroke.
  const categoryNames = new Map(
    catalogue.workCategories.map(({ id, name }) => [id, name]),
  );
  return {
    getCategoryName: categoryId =>
      categoryNames.get(categoryId) ?? getCategoryName(catalogue, categoryId),
    findVendorName: vendorId => vendorNames.get(vendorId),
  };
}
