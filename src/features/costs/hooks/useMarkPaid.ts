import { useConfirmPayment } from './useConfirmPayment';
import type { Expense } from '../../../shared/api/records';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { useToday } from '../../../shared/hooks/useToday';
import { showNotice } from '../../../shared/ui/notices';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { getPaymentFields } from '../domain/expensePayment';

export function useMarkPaid(projectId: string): (expense: Expense) => void {
  const writer = useRecordWriter();
  const today = useToday();
  const confirmPayment = useConfirmPayment(projectId);
  const runWrite = useWriteAction();
  return expense =>
    runWrite(async () => {
      if (await confirmPayment(expense)) {
        await writer.update(
          'expense',
          projectId,
          expense.id,
          getPaymentFields(expense, today),
        );
        showNotice(expense.isRefund ? 'Marked as received' : 'Marked as paid');
      }
    });
}
