import { useConfirmPayment } from './useConfirmPayment';
import { useStageRebalance } from './useStageRebalance';
import type { Expense } from '../../../shared/api/records';
import { useRecordEditor } from '../../../shared/hooks/useRecordEditor';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { useToday } from '../../../shared/hooks/useToday';
import type { DeleteConfirmation } from '../../../shared/ui/DeleteButton';
import type { CostsRoutes } from '../../../shared/ui/routes/costsRoutes';
import type { ExpenseFormOutput } from '../domain/expenseForm';
import { getPaymentFields } from '../domain/expensePayment';

type Changes = Partial<ExpenseFormOutput>;

interface ExpenseEditor {
  /** As it was when the form opened, or undefined for a new expense. */
  expense: Expense | undefined;
  recordId: string;
  changeOrderId: string | null;
  /** Resolves to false if the user declines a warning about the payment. */
  saveExpense: (
    values: ExpenseFormOutput,
    changes: Changes,
  ) => Promise<unknown>;
  getDeleteConfirmation: () => DeleteConfirmation;
  deleteExpense: () => Promise<void>;
}

/** The writes of the expense form. Each also rebalances the stages of the expense's quote. */
export function useExpenseEditor(
  params: CostsRoutes['ExpenseForm'],
): ExpenseEditor {
  const { projectId, expenseId } = params;
  const today = useToday();
  const writer = useRecordWriter();
  const confirmPayment = useConfirmPayment(projectId);
  const planRebalance = useStageRebalance(projectId);
  const {
    record: expense,
    recordId,
    save,
  } = useRecordEditor('expense', projectId, expenseId);
  const changeOrderId = expense
    ? expense.changeOrderId
    : (params.changeOrderId ?? null);

  function writeExpense(values: ExpenseFormOutput, changes: Changes) {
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

  async function saveExpense(values: ExpenseFormOutput, changes: Changes) {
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

  function getDeleteConfirmation() {
    const stageText =
      planRebalance(recordId, null).length > 0
        ? " The quote's unpaid stages change to make up for it."
        : '';
    return {
      title: 'Delete this expense?',
      message: `It comes off your totals, and its receipt photos go with it.${stageText}`,
    };
  }

  function deleteExpense() {
    const id = expense?.id ?? recordId;
    return writer.write(projectId, [
      { action: 'delete', entity: 'expense', id },
      ...planRebalance(id, null),
    ]);
  }

  return {
    expense,
    recordId,
    changeOrderId,
    saveExpense,
    getDeleteConfirmation,
    deleteExpense,
  };
}
