import type { ChangeOrder } from '../../../shared/api/records';
import {
  calculatePlan,
  type PlanInput,
} from '../../../shared/domain/schedule/calculatePlan';
import {
  calculateTotals,
  type TotalsInput,
} from '../../../shared/domain/totals/calculateTotals';

export interface ProjectForecast {
  forecastCents: number;
  /** The forecast above the budget, or 0. */
  overBudgetCents: number;
  handoverDate: string;
}

export interface ChangeImpact {
  before: ProjectForecast;
  after: ProjectForecast;
}

type ProjectState = TotalsInput & Omit<PlanInput, 'changeOrders'>;

function calculateProjectForecast(state: ProjectState): ProjectForecast {
  const { forecast, budget } = calculateTotals(state);
  return {
    forecastCents: forecast.totalCents,
    overBudgetCents: budget?.forecastOverCents ?? 0,
    handoverDate: calculatePlan(state).handoverDate,
  };
}

/** Compares the project as it is with the project after `order` is saved. */
export function calculateChangeImpact(
  state: ProjectState,
  order: ChangeOrder,
): ChangeImpact {
  const changeOrders = [
    ...state.changeOrders.filter(({ id }) => id !== order.id),
    order,
  ];
  return {
    before: calculateProjectForecast(state),
    after: calculateProjectForecast({ ...state, changeOrders }),
  };
}
