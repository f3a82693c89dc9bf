import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import type { Expense } from '../../../shared/api/records';
import { useRecordEditor } from '../../../shared/hooks/useRecordEditor';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { useToday } from '../../../shared/hooks/useToday';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { useScreenForm } from '../../../shared/ui/form/useScreenForm';
import { IconButton } from '../../../shared/ui/IconButton';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { ReceiptPhotos, useHasDraftPhotos } from '../../photos';
import { ExpenseInputs } from '../components/ExpenseInputs';
import { ExpenseOrigin } from '../components/ExpenseOrigin';
import {
  EXPENSE_SCHEMA,
  getExpenseFormValues,
  getNewExpenseFormValues,
  getPaymentFields,
  isScheduledStage,
  type ExpenseFormOutput,
} from '../domain/expenseForm';
import { useConfirmPayment } from '../hooks/useConfirmPayment';
import { useStageRebalance } from '../hooks/useStageRebalance';

export function ExpenseFormScreen({
  route,
}: RootScreenProps<'ExpenseForm'>): ReactElement {
  const { projectId, expenseId, categoryId, vendorId, isRefund } = route.params;
  const today = useToday();
  const writer = useRecordWriter();
  const confirm = useConfirm();
  const confirmPayment = useConfirmPayment(projectId);
  const planRebalance = useStageRebalance(projectId);
  const runWrite = useWriteAction();
  const {
    record: expense,
    recordId,
    save,
  } = useRecordEditor('expense', projectId, expenseId);
  const hasDraftReceipts = useHasDraftPhotos(recordId);
  const changeOrderId = expense
    ? expense.changeOrderId
    : (route.params.changeOrderId ?? null);
  const changeOrder = useRecords('changeOrder', projectId).find(
    ({ id }) => id === changeOrderId,
  );
  const isStage = expense !== undefined && isScheduledStage(expense);

  function writeExpense(
    values: ExpenseFormOutput,
    changes: Partial<ExpenseFormOutput>,
  ) {
    const stageEdits = planRebalance(recordId, changes);
    return stageEdits.length === 0
      ? save({ ...values, changeOrderId }, changes)
      : writer.write(projectId, [
          {
            action: 'update',
            entity: 'expense',
            id: recordId,
            fields: changes,
          },
          ...stageEdits,
        ]);
  }

  async function saveExpense(
    values: ExpenseFormOutput,
    changes: Partial<ExpenseFormOutput>,
  ) {
    if (!expense || !changes.paid) {
      return writeExpense(values, changes);
    }
    const isConfirmed = await confirmPayment({
      ...expense,
      ...values,
      paid: false,
    });
    return (
      isConfirmed &&
      writeExpense(values, { ...getPaymentFields(expense, today), ...changes })
    );
  }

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
    onSave: saveExpense,
    hasUnsavedContent: hasDraftReceipts,
  });

  async function deleteExpense({ id }: Expense) {
    const stageText =
      planRebalance(id, null).length > 0
        ? " The quote's unpaid stages change to make up for it."
        : '';
    const isConfirmed = await confirm({
      title: 'Delete this expense?',
      message: `It comes off your totals, and its receipt photos go with it.${stageText}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await writer.write(projectId, [
        { action: 'delete', entity: 'expense', id },
        ...planRebalance(id, null),
      ]);
      form.leave();
    }
  }

  const existingMode = isStage ? 'scheduledStage' : 'existing';
  return (
    <Screen
      title={expense ? 'Edit expense' : 'New expense'}
      actions={
        expense && !isStage ? (
          <IconButton
            icon={Trash2}
            label="Delete expense"
            onPress={() => runWrite(() => deleteExpense(expense))}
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
