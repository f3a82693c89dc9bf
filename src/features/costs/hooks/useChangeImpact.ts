import type { ChangeOrder } from '../../../shared/api/records';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useProject } from '../../../shared/hooks/useProject';
import { useRecords } from '../../../shared/hooks/useRecords';
import { usePlanInput } from '../../../shared/hooks/useSchedule';
import {
  calculateChangeImpact,
  type ChangeImpact,
} from '../domain/calculateChangeImpact';

/** Returns a function that previews the forecast and the handover date with `order` saved. */
export function useChangeImpact(
  projectId: string,
): (order: ChangeOrder) => ChangeImpact {
  const state = {
    ...usePlanInput(projectId),
    budgetSgd: useProject(projectId).budgetSgd,
    estimate: useEstimate(projectId),
    expenses: useRecords('expense', projectId),
    vendors: useRecords('vendor', projectId),
    changeOrders: useRecords('changeOrder', projectId),
    quotes: useRecords('quote', projectId),
  };
  return order => calculateChangeImpact(state, order);
}
