import type { Expense } from '../../../shared/api/records';
import type { RecordEdit } from '../../../shared/application/store/applyEdit';
import { planStageRebalance } from '../../../shared/application/store/planStageRebalance';
import { calculateUnscheduledCents } from '../../../shared/domain/payments/stages';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useServices } from '../../../shared/hooks/useServices';
import { useToday } from '../../../shared/hooks/useToday';

/**
 * Returns a function that lists the edits that keep an accepted quote's stages
 * equal to its total when one of them takes `changes`, or is deleted (null).
 */
export function useStageRebalance(
  projectId: string,
): (expenseId: string, changes: Partial<Expense> | null) => RecordEdit[] {
  const expenses = useRecords('expense', projectId);
  const quotes = useRecords('quote', projectId);
  const { createId } = useServices();
  const today = useToday();

  return (expenseId, changes) => {
    const stage = expenses.find(({ id }) => id === expenseId);
    const quote = quotes.find(({ id }) => id === stage?.quoteId);
    if (!stage || quote?.status !== 'accepted') {
      return [];
    }
    const stages = expenses.filter(({ quoteId }) => quoteId === quote.id);
    const nextStages = [
      ...stages.filter(other => other !== stage),
      ...(changes ? [{ ...stage, ...changes }] : []),
    ];
    const isBalanceLost =
      calculateUnscheduledCents(quote, stages) === 0 &&
      calculateUnscheduledCents(quote, nextStages) !== 0;
    return isBalanceLost
      ? planStageRebalance(quote, nextStages, { today, createId })
      : [];
  };
}
