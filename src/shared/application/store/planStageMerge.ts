import type { RecordEdit } from './applyEdit';
import type { Expense } from '../../api/records';
import { toCents, toSgd } from '../../domain/money/cents';
import { isPayable } from '../../domain/payments/stages';
import { sumExpenseCents } from '../../domain/totals/expenseCents';

/** Deducts from `stage` the `payments` that have its name. */
function planDeduction(stage: Expense, payments: Expense[]): RecordEdit[] {
  const { id, note, amount } = stage;
  const paidCents = sumExpenseCents(
    payments.filter(payment => payment.note === note),
  );
  if (paidCents <= 0) {
    return [];
  }
  const dueCents = toCents(amount) - paidCents;
  const fields = { amount: toSgd(dueCents) };
  return dueCents > 0
    ? [{ action: 'update', entity: 'expense', id, fields }]
    : [{ action: 'delete', entity: 'expense', id }];
}

/**
 * Reduces two schedules of one quote to one, and changes no paid stage. The remote schedule is
 * kept, since another device may be paying its stages, unless it has nothing left to pay.
 */
export function planStageMerge(
  localStages: readonly Expense[],
  remoteStages: readonly Expense[],
): RecordEdit[] {
  const [keptStages, replacedStages] = remoteStages.some(isPayable)
    ? [remoteStages, localStages]
    : [localStages, remoteStages];
  const payments = replacedStages.filter(stage => stage.paid);
  return [
    ...replacedStages.filter(isPayable).map(({ id }): RecordEdit => ({
      action: 'delete',
      entity: 'expense',
      id,
    })),
    ...keptStages
      .filter(isPayable)
      .flatMap(stage => planDeduction(stage, payments)),
  ];
}
