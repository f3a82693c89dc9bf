import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useRecords } from '../../../shared/hooks/useRecords';
import {
  calculateOutOfScopeSpend,
  type OutOfScopeSpend,
} from '../domain/calculateOutOfScopeSpend';

export function useOutOfScopeSpend(projectId: string): OutOfScopeSpend {
  const estimate = useEstimate(projectId);
  const expenses = useRecords('expense', projectId);
  const changeOrders = useRecords('changeOrder', projectId);
  const quotes = useRecords('quote', projectId);
  const { workCategories } = useCatalogue();
  return calculateOutOfScopeSpend(
    { estimate, expenses, changeOrders, quotes },
    workCategories,
  );
}
