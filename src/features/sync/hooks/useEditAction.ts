import {
  isDeleted,
  type StoredRecord,
} from '../../../shared/application/store/StoredRecord';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';

/** Returns the function that opens the record's form, or null if it has none. */
export function useEditAction(record: StoredRecord): (() => void) | null {
  const navigation = useRootNavigation();
  const { entity, id, projectId } = record;
  if (isDeleted(record) || entity === 'chatMessage') {
    return null;
  }

  const actions = {
    project: () => navigation.navigate('ProjectSettings', { projectId }),
    estimateLine: () =>
      navigation.navigate('Project', { projectId, screen: 'Estimate' }),
    task: () => navigation.navigate('TaskDetail', { projectId, taskId: id }),
    vendor: () =>
      navigation.navigate('VendorForm', { projectId, vendorId: id }),
    changeOrder: () =>
      navigation.navigate('ChangeOrderForm', { projectId, changeOrderId: id }),
    quote: () => navigation.navigate('QuoteForm', { projectId, quoteId: id }),
    expense: () =>
      navigation.navigate('ExpenseForm', { projectId, expenseId: id }),
    defect: () =>
      navigation.navigate('DefectForm', { projectId, defectId: id }),
    photo: () => navigation.navigate('EditPhoto', { projectId, photoId: id }),
  };
  return actions[entity];
}
