import type { RecordEdit } from './applyEdit';
import type { Expense, Quote } from '../../api/records';
import { allocateCents } from '../../domain/money/allocateCents';
import { toCents, toSgd } from '../../domain/money/cents';
import {
  calculateBalanceCents,
  getStageCategoryId,
  isPayable,
} from '../../domain/payments/stages';

export interface RebalanceContext {
  today: string;
  createId: () => string;
}

/**
 * Spreads the balance of `quote` over its unpaid stages, in their current
 * proportions. If every stage is paid, a balance becomes a new stage.
 */
export function planStageRebalance(
  quote: Quote,
  stages: readonly Expense[],
  { today, createId }: RebalanceContext,
): RecordEdit[] {
  const balanceCents = calculateBalanceCents(quote, stages);
  const unpaidStages = stages.filter(isPayable);
  if (unpaidStages.length === 0) {
    const fields = {
      amount: toSgd(balanceCents),
      note: 'Balance',
      date: today,
      quoteId: quote.id,
      vendorId: quote.vendorId,
      categoryId: getStageCategoryId(quote),
    };
    return balanceCents > 0
      ? [{ action: 'create', entity: 'expense', id: createId(), fields }]
      : [];
  }

  const shares = allocateCents(
    balanceCents,
    unpaidStages.map(stage => toCents(stage.amount)),
  );
  return unpaidStages.map(({ id }, index): RecordEdit => {
    const amount = toSgd(shares[index]!);
    return amount > 0
      ? { action: 'update', entity: 'expense', id, fields: { amount } }
      : { action: 'delete', entity: 'expense', id };
  });
}
