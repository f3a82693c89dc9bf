/** The record edits that keep a quote's stages equal to its total. None changes a paid amount. */
import type { Expense, Quote } from '../../../shared/api/records';
import type { Clock } from '../../../shared/application/ports/Clock';
import type { RecordEdit } from '../../../shared/application/store/applyEdit';
import { diffFields } from '../../../shared/application/store/diffFields';
import { allocateCents } from '../../../shared/domain/money/allocateCents';
import { toCents, toSgd } from '../../../shared/domain/money/cents';
import {
  getDueDate,
  isPayable,
  type TaskLookup,
} from '../../../shared/domain/payments/stages';
import { calculateQuoteTotal } from '../../../shared/domain/totals/calculateQuoteTotal';
import { sumExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { MAIN_CONTRACT_CATEGORY_ID, type StageDraft } from './proposeStages';

export interface StageContext {
  schedule: TaskLookup;
  today: string;
  clock: Clock;
  createId: () => string;
}

export function getStageCategoryId(quote: Quote): string {
  return quote.isMainContract
    ? MAIN_CONTRACT_CATEGORY_ID
    : (quote.items[0]?.categoryId ?? MAIN_CONTRACT_CATEGORY_ID);
}

function deleteExpense({ id }: Expense): RecordEdit {
  return { action: 'delete', entity: 'expense', id };
}

/** Returns the part of the quote's total that paid stages and refunds leave to pay. */
export function calculateBalanceCents(
  quote: Quote,
  stages: readonly Expense[],
): number {
  return (
    calculateQuoteTotal(quote).totalCents -
    sumExpenseCents(stages.filter(stage => !isPayable(stage)))
  );
}

/** Replaces the unpaid ones among `stages` with `drafts`. */
function planSchedule(
  quote: Quote,
  stages: readonly Expense[],
  drafts: readonly StageDraft[],
  { schedule, today, clock, createId }: StageContext,
): RecordEdit[] {
  const now = clock.getTime();
  const unpaidStages = stages.filter(isPayable);
  const removals = unpaidStages
    .filter(stage => !drafts.some(draft => draft.expenseId === stage.id))
    .map(deleteExpense);
  const writes = drafts.map(
    ({ expenseId, name, cents, taskId }, index): RecordEdit => {
      const stage = unpaidStages.find(({ id }) => id === expenseId);
      const date =
        stage?.taskId === taskId
          ? stage.date
          : getDueDate({ taskId, date: today }, schedule, today);
      const fields = {
        amount: toSgd(cents),
        note: name,
        taskId,
        date,
        vendorId: quote.vendorId,
        categoryId: getStageCategoryId(quote),
      };
      if (stage) {
        return {
          action: 'update',
          entity: 'expense',
          id: stage.id,
          fields: diffFields(stage, { ...stage, ...fields }),
        };
      }
      // Stages are listed by `createdAt`, so each new one is a millisecond after the previous one.
      const createdAt = new Date(now + index).toISOString();
      return {
        action: 'create',
        entity: 'expense',
        id: createId(),
        fields: { ...fields, quoteId: quote.id, createdAt },
      };
    },
  );
  return [...removals, ...writes];
}

export function toStageDraft(stage: Expense): StageDraft {
  return {
    expenseId: stage.id,
    name: stage.note,
    cents: toCents(stage.amount),
    taskId: stage.taskId,
  };
}

/** Spreads the balance of a revised quote over its unpaid stages, in their current proportions. */
function planRevision(
  quote: Quote,
  stages: readonly Expense[],
  context: StageContext,
): RecordEdit[] {
  const unpaidDrafts = stages.filter(isPayable).map(toStageDraft);
  const drafts =
    unpaidDrafts.length > 0
      ? unpaidDrafts
      : [{ expenseId: null, name: 'Balance', cents: 1, taskId: null }];
  const shares = allocateCents(
    calculateBalanceCents(quote, stages),
    drafts.map(draft => draft.cents),
  );
  const revisedDrafts = drafts
    .map((draft, index) => ({ ...draft, cents: shares[index] ?? 0 }))
    .filter(draft => draft.cents > 0);
  return planSchedule(quote, stages, revisedDrafts, context);
}

/** Saves `changes` to a quote. If it has a schedule, its unpaid stages follow the new price and vendor. */
export function planQuoteUpdate(
  quote: Quote,
  changes: Partial<Quote>,
  stages: readonly Expense[],
  context: StageContext,
): RecordEdit[] {
  const hasSchedule = quote.status === 'accepted' && stages.length > 0;
  return [
    { action: 'update', entity: 'quote', id: quote.id, fields: changes },
    ...(hasSchedule
      ? planRevision({ ...quote, ...changes }, stages, context)
      : []),
  ];
}

/** Accepts a quote, if it is not accepted yet, and saves its schedule. */
export function planAcceptance(
  quote: Quote,
  stages: readonly Expense[],
  {
    linkedPayments,
    drafts,
  }: { linkedPayments: readonly Expense[]; drafts: readonly StageDraft[] },
  context: StageContext,
): RecordEdit[] {
  return [
    {
      action: 'update',
      entity: 'quote',
      id: quote.id,
      fields: diffFields<Partial<Quote>>(quote, { status: 'accepted' }),
    },
    ...linkedPayments.map(({ id, vendorId }): RecordEdit => ({
      action: 'update',
      entity: 'expense',
      id,
      fields: {
        quoteId: quote.id,
        ...(vendorId === null && { vendorId: quote.vendorId }),
      },
    })),
    ...planSchedule(quote, stages, drafts, context),
  ];
}

export function planUnpaidStageRemoval(
  stages: readonly Expense[],
): RecordEdit[] {
  return stages.filter(isPayable).map(deleteExpense);
}

/** Pays `cents` of `stage`. A part payment becomes a paid stage of its own, and the rest stays due. */
export function planPayment(
  stage: Expense,
  cents: number,
  date: string,
  createId: () => string,
): RecordEdit[] {
  const remainingCents = toCents(stage.amount) - cents;
  if (remainingCents < 0) {
    throw new RangeError(
      `cents=${cents} exceeds the amount of stage ${stage.id}.`,
    );
  }
  if (remainingCents === 0) {
    return [
      {
        action: 'update',
        entity: 'expense',
        id: stage.id,
        fields: { paid: true, date },
      },
    ];
  }
  const { id, projectId, ...fields } = stage;
  return [
    {
      action: 'update',
      entity: 'expense',
      id,
      fields: { amount: toSgd(remainingCents) },
    },
    {
      action: 'create',
      entity: 'expense',
      id: createId(),
      fields: { ...fields, amount: toSgd(cents), paid: true, date },
    },
  ];
}
