import { createSharedSelector } from './createSharedSelector';
import { useEstimate } from './useEstimate';
import { useProject } from './useProject';
import { useRecords } from './useRecords';
import type { ChangeOrder, Expense, Quote, Vendor } from '../api/records';
import type { Estimate } from '../domain/estimate/calculateEstimate';
import { calculateTotals, type Totals } from '../domain/totals/calculateTotals';

const selectTotals = createSharedSelector(
  (
    expenses: Expense[],
    vendors: Vendor[],
    changeOrders: ChangeOrder[],
    quotes: Quote[],
    estimate: Estimate,
    budgetSgd: number | null,
  ) =>
    calculateTotals({
      budgetSgd,
      estimate,
      expenses,
      vendors,
      changeOrders,
      quotes,
    }),
);

/** Computed once per change; every screen receives the same object. */
export function useTotals(projectId: string): Totals {
  return selectTotals(
    useRecords('expense', projectId),
    useRecords('vendor', projectId),
    useRecords('changeOrder', projectId),
    useRecords('quote', projectId),
    useEstimate(projectId),
    useProject(projectId).budgetSgd,
  );
}
