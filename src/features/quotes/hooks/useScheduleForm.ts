import {
  useFieldArray,
  type UseFieldArrayReturn,
  useWatch,
} from 'react-hook-form';

import { useStageContext, useStages } from './useStages';
import type { Expense, Quote } from '../../../shared/api/records';
import { findExcessiveDepositPercent } from '../../../shared/domain/payments/deposit';
import {
  calculateBalanceCents,
  isPayable,
} from '../../../shared/domain/payments/stages';
import { calculateQuoteTotal } from '../../../shared/domain/totals/calculateQuoteTotal';
import { getExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import {
  type ScreenForm,
  useScreenForm,
} from '../../../shared/ui/form/useScreenForm';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { listLinkablePayments } from '../domain/listLinkablePayments';
import { proposeStages, type StageDraft } from '../domain/proposeStages';
import {
  createScheduleSchema,
  resolveSchedule,
  type ScheduleFormOutput,
  type ScheduleFormValues,
  toStageValues,
} from '../domain/scheduleForm';
import { planAcceptance, toStageDraft } from '../domain/stageEdits';

interface ScheduleForm {
  form: ScreenForm<ScheduleFormValues, ScheduleFormOutput>;
  stageArray: UseFieldArrayReturn<ScheduleFormValues, 'stages'>;
  drafts: StageDraft[];
  paidStages: Expense[];
  linkablePayments: Expense[];
  linkedPayments: Expense[];
  excessiveDepositPercent: number | null;
  setLinked: (expense: Expense, isLinked: boolean) => void;
}

export function useScheduleForm(quote: Quote): ScheduleForm {
  const { projectId } = quote;
  const navigation = useRootNavigation();
  const writer = useRecordWriter();
  const { tasks, startDate } = useSchedule(projectId);
  const context = useStageContext(projectId);
  const stages = useStages(projectId, quote.id);
  const paidStages = stages.filter(stage => !isPayable(stage));
  const savedDrafts = stages.filter(isPayable).map(toStageDraft);
  const linkablePayments = listLinkablePayments(
    quote,
    useRecords('expense', projectId),
    useRecords('quote', projectId),
  );
  const basis = {
    balanceCents: calculateBalanceCents(quote, stages),
    linkablePayments,
  };
  const proposeValues = (payments: Expense[]) =>
    proposeStages(quote, tasks, [...paidStages, ...payments]).map(
      toStageValues,
    );

  // Money already given to this vendor is most likely the deposit of a first schedule.
  const likelyDeposits =
    stages.length === 0
      ? linkablePayments.filter(({ vendorId }) => vendorId !== null)
      : [];
  const form = useScreenForm({
    schema: createScheduleSchema(basis),
    defaultValues: {
      isStaged: true,
      linkedExpenseIds: likelyDeposits.map(({ id }) => id),
      stages:
        savedDrafts.length > 0
          ? savedDrafts.map(toStageValues)
          : proposeValues(likelyDeposits),
    },
    onSave: schedule =>
      writer.write(projectId, planAcceptance(quote, stages, schedule, context)),
    onSaved: () =>
      navigation.popTo('QuoteDetail', { projectId, quoteId: quote.id }),
  });
  const stageArray = useFieldArray({ control: form.control, name: 'stages' });
  const { drafts, linkedPayments } = resolveSchedule(
    useWatch({ control: form.control }) as ScheduleFormValues,
    basis,
  );

  function setLinked(expense: Expense, isLinked: boolean) {
    const payments = isLinked
      ? [...linkedPayments, expense]
      : linkedPayments.filter(({ id }) => id !== expense.id);
    form.setValue(
      'linkedExpenseIds',
      payments.map(({ id }) => id),
      { shouldDirty: true },
    );
    if (savedDrafts.length === 0 || stageArray.fields.length === 0) {
      stageArray.replace(proposeValues(payments));
    }
  }

  const datedStages = [
    ...[...paidStages, ...linkedPayments].map(payment => ({
      ...payment,
      cents: getExpenseCents(payment),
    })),
    ...drafts.map(draft => ({
      ...draft,
      date:
        stages.find(({ id }) => id === draft.expenseId)?.date ?? context.today,
    })),
  ];
  const excessiveDepositPercent = quote.isMainContract
    ? findExcessiveDepositPercent(
        datedStages,
        calculateQuoteTotal(quote).totalCents,
        startDate,
      )
    : null;

  return {
    form,
    stageArray,
    drafts,
    paidStages,
    linkablePayments,
    linkedPayments,
    excessiveDepositPercent,
    setLinked,
  };
}
