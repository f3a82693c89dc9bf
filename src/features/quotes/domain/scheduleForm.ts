import { z } from 'zod';

import type { StageDraft } from './proposeStages';
import type { Expense } from '../../../shared/api/records';
import { sumCents } from '../../../shared/domain/money/cents';
import {
  formatAmountInput,
  formatMoney,
} from '../../../shared/domain/money/formatMoney';
import { parseAmount } from '../../../shared/domain/money/parseAmount';
import { sumExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { createNameRule } from '../../../shared/ui/form/fieldRules';

const NAME_RULE = createNameRule('Name this stage');

// Names and amounts stay plain text here, because hidden stages are not validated.
const VALUES_SCHEMA = z.object({
  isStaged: z.boolean(),
  linkedExpenseIds: z.array(z.string()),
  stages: z.array(
    z.object({
      expenseId: z.string().nullable(),
      name: z.string(),
      amount: z.string(),
      taskId: z.string(),
    }),
  ),
});

export type ScheduleFormValues = z.input<typeof VALUES_SCHEMA>;
export type StageValues = ScheduleFormValues['stages'][number];

export interface ScheduleFormOutput {
  linkedPayments: Expense[];
  drafts: StageDraft[];
}

export interface ScheduleBasis {
  /** The quote's total less its paid stages. */
  balanceCents: number;
  linkablePayments: readonly Expense[];
}

export function toStageValues({
  expenseId,
  name,
  cents,
  taskId,
}: StageDraft): StageValues {
  return {
    expenseId,
    name,
    amount: formatAmountInput(cents),
    taskId: taskId ?? '',
  };
}

/** The last stage is whatever the others leave, so the stages always equal the quote. An invalid amount counts as 0. */
export function resolveSchedule(
  values: ScheduleFormValues,
  { balanceCents, linkablePayments }: ScheduleBasis,
): ScheduleFormOutput {
  const linkedPayments = linkablePayments.filter(({ id }) =>
    values.linkedExpenseIds.includes(id),
  );
  const stages = values.isStaged ? values.stages : [];
  const typedCents = stages.slice(0, -1).map(({ amount }) => {
    const parsed = parseAmount(amount);
    return 'cents' in parsed ? parsed.cents : 0;
  });
  const lastCents =
    balanceCents - sumExpenseCents(linkedPayments) - sumCents(typedCents);
  const drafts = stages.map(({ expenseId, name, taskId }, index) => ({
    expenseId,
    name: name.trim(),
    cents: typedCents[index] ?? lastCents,
    taskId: taskId || null,
  }));
  return { linkedPayments, drafts };
}

export function describeLastStageError(cents: number): string | undefined {
  if (cents > 0) {
    return undefined;
  }
  return cents === 0
    ? 'Nothing is left for this stage. Lower another one, or remove it.'
    : `The other payments exceed the quote by ${formatMoney(-cents)}`;
}

export function createScheduleSchema(
  basis: ScheduleBasis,
): z.ZodType<ScheduleFormOutput, ScheduleFormValues> {
  return VALUES_SCHEMA.transform((values, context) => {
    const schedule = resolveSchedule(values, basis);
    schedule.drafts.forEach((draft, index) => {
      const parsed = parseAmount(values.stages[index]?.amount ?? '');
      const typedError = 'error' in parsed ? parsed.error : undefined;
      const messages = {
        name: NAME_RULE.safeParse(draft.name).error?.issues[0]?.message,
        amount:
          index === schedule.drafts.length - 1
            ? describeLastStageError(draft.cents)
            : typedError,
      };
      for (const [field, message] of Object.entries(messages)) {
        if (message) {
          context.addIssue({
            code: 'custom',
            path: ['stages', index, field],
            message,
          });
        }
      }
    });
    return schedule;
  });
}
