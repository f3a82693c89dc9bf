import { getExpenseCents } from './expenseCents';
import type { Expense, Vendor } from '../../api/records';

export interface VendorTotal {
  /** Null stands for expenses with no vendor, or a deleted one. */
  vendorId: string | null;
  committedCents: number;
  paidCents: number;
  owedCents: number;
}

/** Returns every vendor, and the null vendor if it has expenses, highest spend first. */
export function calculateVendorTotals(
  expenses: readonly Expense[],
  vendors: readonly Vendor[],
): VendorTotal[] {
  const totalsById = new Map<string | null, VendorTotal>(
    vendors.map(({ id }) => [id, createEmptyTotal(id)]),
  );
  const noVendorTotal = createEmptyTotal(null);
  for (const expense of expenses) {
    const total = totalsById.get(expense.vendorId) ?? noVendorTotal;
    const cents = getExpenseCents(expense);
    total.committedCents += cents;
    total[expense.paid ? 'paidCents' : 'owedCents'] += cents;
    totalsById.set(total.vendorId, total);
  }
  return [...totalsById.values()].sort(
    (a, b) => b.committedCents - a.committedCents,
  );
}

function createEmptyTotal(vendorId: string | null): VendorTotal {
  return { vendorId, committedCents: 0, paidCents: 0, owedCents: 0 };
}
