import { useMemo } from 'react';

import type { Expense } from '../../../shared/api/records';
import { getDueDate, listStages } from '../../../shared/domain/payments/stages';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useServices } from '../../../shared/hooks/useServices';
import { useToday } from '../../../shared/hooks/useToday';
import type { StageContext } from '../domain/stageEdits';

/** The stages of a quote: the paid ones first, then the rest by due date. */
export function useStages(
  projectId: string,
  quoteId: string | undefined,
): Expense[] {
  const expenses = useRecords('expense', projectId);
  const schedule = useSchedule(projectId);
  const today = useToday();

  return useMemo(() => {
    const getDate = (stage: Expense) =>
      stage.paid ? stage.date : getDueDate(stage, schedule, today);
    const stages = quoteId ? listStages(quoteId, expenses) : [];
    return stages.sort(
      (a, b) =>
        Number(b.paid) - Number(a.paid) || getDate(a).localeCompare(getDate(b)),
    );
  }, [quoteId, expenses, schedule, today]);
}

export function useStageContext(projectId: string): StageContext {
  const { clock, createId } = useServices();
  return {
    schedule: useSchedule(projectId),
    today: useToday(),
    clock,
    createId,
  };
}
