import type { Expense, Quote } from '../../../shared/api/records';
import { allocateCents } from '../../../shared/domain/money/allocateCents';
import { CENTS_PER_DOLLAR } from '../../../shared/domain/money/cents';
import { calculateUnscheduledCents } from '../../../shared/domain/payments/stages';
import type { ScheduledTask } from '../../../shared/domain/schedule/calculateProjectSchedule';

/** An unpaid stage. `expenseId` is null until it is saved. */
export interface StageDraft {
  expenseId: string | null;
  name: string;
  cents: number;
  taskId: string | null;
}

interface StageTemplate {
  name: string;
  percent: number;
  task?: ScheduledTask;
}

/** Returns the quote's tasks by finish date, or all tasks if it has none. Handover is excluded. */
function listWorkTasks(
  quote: Quote,
  tasks: readonly ScheduledTask[],
): ScheduledTask[] {
  const workTasks = tasks
    .filter(task => !task.isHandover)
    .sort((a, b) => a.earlyFinish.localeCompare(b.earlyFinish));
  const quotedTasks = workTasks.filter(task =>
    quote.items.some(item => item.categoryId === task.categoryId),
  );
  return quotedTasks.length > 0 ? quotedTasks : workTasks;
}

/** Ties the middle stages to the plan's milestones, or to its first, middle and last task if it has too few. */
function listMainContractStages(
  workTasks: ScheduledTask[],
  handover?: ScheduledTask,
): StageTemplate[] {
  const milestones = workTasks.filter(task => task.isMilestone);
  const hasEnoughMilestones = milestones.length >= 3;
  const candidates = hasEnoughMilestones ? milestones : workTasks;
  const middleTask = candidates[Math.floor(candidates.length / 2)];
  const lastTask = candidates.at(-1);
  const getName = (task?: ScheduledTask) =>
    hasEnoughMilestones ? task?.milestoneName : null;
  return [
    { name: 'Deposit', percent: 10 },
    { name: 'Start of works', percent: 15, task: candidates[0] },
    { name: getName(middleTask) ?? 'Halfway', percent: 30, task: middleTask },
    {
      name: getName(lastTask) ?? 'Main works done',
      percent: 35,
      task: lastTask,
    },
    { name: 'Handover', percent: 10, task: handover },
  ];
}

/**
 * Proposes the unpaid stages of `quote`. Payments already recorded take the
 * deposit's position, and together with the stages they equal the quote's total.
 */
export function proposeStages(
  quote: Quote,
  tasks: readonly ScheduledTask[],
  recordedPayments: readonly Expense[],
): StageDraft[] {
  const workTasks = listWorkTasks(quote, tasks);
  const allTemplates: StageTemplate[] = quote.isMainContract
    ? listMainContractStages(
        workTasks,
        tasks.find(task => task.isHandover),
      )
    : [
        { name: 'Deposit', percent: 20 },
        { name: 'On completion', percent: 80, task: workTasks.at(-1) },
      ];
  const templates =
    recordedPayments.length > 0 ? allTemplates.slice(1) : allTemplates;
  const balanceCents = calculateUnscheduledCents(quote, recordedPayments);
  // Stages are whole dollars, and the last one takes the odd cents.
  const oddCents = balanceCents % CENTS_PER_DOLLAR;
  const shares = allocateCents(
    (balanceCents - oddCents) / CENTS_PER_DOLLAR,
    templates.map(template => template.percent),
  ).map(
    (dollars, index) =>
      dollars * CENTS_PER_DOLLAR +
      (index === templates.length - 1 ? oddCents : 0),
  );
  return templates
    .map(({ name, task }, index) => ({
      expenseId: null,
      name,
      cents: shares[index] ?? 0,
      taskId: task?.id ?? null,
    }))
    .filter(stage => stage.cents > 0);
}
