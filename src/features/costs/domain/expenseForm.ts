import { z } from 'zod';

import type { ChangeOrder, Expense } from '../../../shared/api/records';
import { toCents } from '../../../shared/domain/money/cents';
import { formatAmountInput } from '../../../shared/domain/money/formatMoney';
import {
  createAmountRule,
  DATE_RULE,
  NOTE_RULE,
  OPTIONAL_ID_RULE,
} from '../../../shared/ui/form/fieldRules';

export const EXPENSE_SCHEMA = z.object({
  amount: createAmountRule(),
  date: DATE_RULE,
  categoryId: z.string().min(1, 'Choose a category'),
  vendorId: OPTIONAL_ID_RULE,
  note: NOTE_RULE,
  paid: z.boolean(),
  isRefund: z.boolean(),
});

export type ExpenseFormValues = z.input<typeof EXPENSE_SCHEMA>;
export type ExpenseFormOutput = z.output<typeof EXPENSE_SCHEMA>;

/** A `scheduledStage` takes its amount, category, vendor and date from its quote. */
export type ExpenseFormMode = 'new' | 'existing' | 'scheduledStage';

export function getExpenseFormValues(expense: Expense): ExpenseFormValues {
  return {
    amount: formatAmountInput(toCents(expense.amount)),
    date: expense.date,
    categoryId: expense.categoryId,
    vendorId: expense.vendorId ?? '',
    note: expense.note,
    paid: expense.paid,
    isRefund: expense.isRefund,
  };
}

interface NewExpenseContext {
  today: string;
  categoryId?: string;
  vendorId?: string;
  isRefund?: boolean;
  changeOrder?: ChangeOrder;
}

/** A new expense is a payment just made, unless it records a change order, which is billed later. */
export function getNewExpenseFormValues({
  today,
  categoryId = '',
  vendorId = '',
  isRefund = false,
  changeOrder,
}: NewExpenseContext): ExpenseFormValues {
  const values = {
    amount: '',
    date: today,
    categoryId,
    vendorId,
    note: '',
    paid: true,
    isRefund,
  };
  if (!changeOrder) {
    return values;
  }
  return {
    ...values,
    amount: formatAmountInput(Math.abs(toCents(changeOrder.costDelta))),
    note: changeOrder.title,
    paid: false,
    isRefund: changeOrder.costDelta < 0,
  };
}
