/** The record edits that keep a quote's stages equal to its total. None changes a paid amount. */
import type { StageDraft } from './proposeStages';
import type { Expense, Quote } from '../../../shared/api/records';
import type { Clock } from '../../../shared/application/ports/Clock';
import type { RecordEdit } from '../../../shared/application/store/applyEdit';
import { diffFields } from '../../../shared/application/store/diffFields';
import {
  planStageRebalance,
  type RebalanceContext,
} from '../../../shared/application/store/planStageRebalance';
import { toCents, toSgd } from '../../../shared/domain/money/cents';
import {
  getDueDate,
  getStageCategoryId,
  isPayable,
  type TaskLookup,
} from '../../../shared/domain/payments/stages';
import { calculateQuoteTotal } from '../../../shared/domain/totals/calculateQuoteTotal';

export interface StageContext extends RebalanceContext {
  schedule: TaskLookup;
  clock: Clock;
}

function getInheritedFields(
  quote: Quote,
): Pick<Expense, 'vendorId' | 'categoryId'> {
  return { vendorId: quote.vendorId, categoryId: getStageCategoryId(quote) };
}

function toDeleteEdit({ id }: Expense): RecordEdit {
  return { action: 'delete', entity: 'expense', id };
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
    .map(toDeleteEdit);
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
        ...getInheritedFields(quote),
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

/** Saves `changes` to a quote. If it has a schedule, its unpaid stages follow the new price and vendor. */
export function planQuoteUpdate(
  quote: Quote,
  changes: Partial<Quote>,
  stages: readonly Expense[],
  context: StageContext,
): RecordEdit[] {
  const revised = { ...quote, ...changes };
  const inheritedFields = diffFields(
    getInheritedFields(quote),
    getInheritedFields(revised),
  );
  const shouldRebalance =
    quote.status === 'accepted' &&
    stages.length > 0 &&
    calculateQuoteTotal(revised).totalCents !==
      calculateQuoteTotal(quote).totalCents;
  return [
    { action: 'update', entity: 'quote', id: quote.id, fields: changes },
    ...stages.filter(isPayable).map(({ id }): RecordEdit => ({
      action: 'update',
      entity: 'expense',
      id,
      fields: inheritedFields,
    })),
    ...(shouldRebalance ? planStageRebalance(revised, stages, context) : []),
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
  return stages.filter(isPayable).map(toDeleteEdit);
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
        // The amount overrides an earlier revision on a device that has not synced yet.
        fields: { amount: stage.amount, paid: true, date },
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
