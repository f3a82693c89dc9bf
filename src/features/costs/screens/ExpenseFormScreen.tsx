import type { ReactElement } from 'react';

import { useRecords } from '../../../shared/hooks/useRecords';
import { useToday } from '../../../shared/hooks/useToday';
import { DeleteButton } from '../../../shared/ui/DeleteButton';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { useScreenForm } from '../../../shared/ui/form/useScreenForm';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { ReceiptPhotos, useHasDraftPhotos } from '../../photos';
import { ExpenseInputs } from '../components/ExpenseInputs';
import { ExpenseOrigin } from '../components/ExpenseOrigin';
import {
  EXPENSE_SCHEMA,
  getExpenseFormValues,
  getNewExpenseFormValues,
} from '../domain/expenseForm';
import { isScheduledStage } from '../domain/expensePayment';
import { useExpenseEditor } from '../hooks/useExpenseEditor';

export function ExpenseFormScreen({
  route,
}: RootScreenProps<'ExpenseForm'>): ReactElement {
  const { projectId, categoryId, vendorId, isRefund } = route.params;
  const today = useToday();
  const editor = useExpenseEditor(route.params);
  const { expense, recordId, changeOrderId } = editor;
  const hasDraftReceipts = useHasDraftPhotos(recordId);
  const changeOrder = useRecords('changeOrder', projectId).find(
    ({ id }) => id === changeOrderId,
  );
  const isStage = expense !== undefined && isScheduledStage(expense);

  const form = useScreenForm({
    schema: EXPENSE_SCHEMA,
    defaultValues: expense
      ? getExpenseFormValues(expense)
      : getNewExpenseFormValues({
          today,
          categoryId,
          vendorId,
          isRefund,
          changeOrder,
        }),
    onSave: editor.saveExpense,
    hasUnsavedContent: hasDraftReceipts,
  });

  const existingMode = isStage ? 'scheduledStage' : 'existing';
  return (
    <Screen
      title={expense ? 'Edit expense' : 'New expense'}
      actions={
        expense && !isStage ? (
          <DeleteButton
            label="Delete expense"
            getConfirmation={editor.getDeleteConfirmation}
            onDelete={editor.deleteExpense}
            onDeleted={form.leave}
          />
        ) : null
      }
      footer={<SaveButton form={form} />}
    >
      <ScreenScroll spacing="form">
        <ExpenseOrigin expense={expense} changeOrder={changeOrder} />
        <ExpenseInputs
          projectId={projectId}
          control={form.control}
          mode={expense ? existingMode : 'new'}
        />
        <ReceiptPhotos projectId={projectId} expenseId={recordId} />
      </ScreenScroll>
    </Screen>
  );
}
