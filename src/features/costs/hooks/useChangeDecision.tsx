import { useChangeImpact } from './useChangeImpact';
import type { ChangeOrder } from '../../../shared/api/records';
import type { RecordEdit } from '../../../shared/application/store/applyEdit';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { sumExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { useConfirm, type ConfirmOptions } from '../../../shared/ui/useConfirm';
import { ChangeImpactTable } from '../components/ChangeImpactTable';

/** The order's next status, or its deletion. */
export type Decision = ChangeOrder['status'] | 'deleted';

const VERBS: Record<Decision, string> = {
  approved: 'Approve',
  rejected: 'Reject',
  proposed: 'Reopen',
  deleted: 'Delete',
};

interface ChangeDecision {
  /** Shows the decision's effect on the forecast and on Handover. */
  getConfirmation: (order: ChangeOrder, decision: Decision) => ConfirmOptions;
  /** Reversing an approval also offers to delete the order's unpaid expense. */
  applyDecision: (order: ChangeOrder, decision: Decision) => Promise<void>;
}

export function useChangeDecision(projectId: string): ChangeDecision {
  const writer = useRecordWriter();
  const confirm = useConfirm();
  const expenses = useRecords('expense', projectId);
  const getImpact = useChangeImpact(projectId);

  async function askToDeleteExpenses(
    order: ChangeOrder,
  ): Promise<RecordEdit[]> {
    const unpaidExpenses = expenses.filter(
      expense => expense.changeOrderId === order.id && !expense.paid,
    );
    const shouldDelete =
      unpaidExpenses.length > 0 &&
      (await confirm({
        title: 'Delete its unpaid expense too?',
        message: `You recorded ${formatMoney(sumExpenseCents(unpaidExpenses))} for this change, and it is still unpaid.`,
        confirmLabel: 'Delete expense',
        cancelLabel: 'Keep expense',
        isDestructive: true,
      }));
    return shouldDelete
      ? unpaidExpenses.map(({ id }) => ({
          action: 'delete',
          entity: 'expense',
          id,
        }))
      : [];
  }

  function getConfirmation(order: ChangeOrder, decision: Decision) {
    const status = decision === 'deleted' ? 'rejected' : decision;
    return {
      title: `${VERBS[decision]} this change?`,
      message: order.title,
      details: <ChangeImpactTable impact={getImpact({ ...order, status })} />,
      confirmLabel: `${VERBS[decision]} change`,
      isDestructive: status === 'rejected',
    };
  }

  async function applyDecision(order: ChangeOrder, decision: Decision) {
    const target = { entity: 'changeOrder', id: order.id } as const;
    await writer.write(projectId, [
      decision === 'deleted'
        ? { ...target, action: 'delete' }
        : { ...target, action: 'update', fields: { status: decision } },
      ...(order.status === 'approved' ? await askToDeleteExpenses(order) : []),
    ]);
  }

  return { getConfirmation, applyDecision };
}
