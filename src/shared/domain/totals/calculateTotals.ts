import {
  calculateCategoryTotals,
  type CategoryTotal,
} from './calculateCategoryTotals';
import {
  calculateForecast,
  type Forecast,
  type ForecastInput,
} from './calculateForecast';
import {
  calculateVendorTotals,
  type VendorTotal,
} from './calculateVendorTotals';
import type { Vendor } from '../../api/records';
import { sumCents, toCents } from '../money/cents';

export interface TotalsInput extends ForecastInput {
  budgetSgd: number | null;
  vendors: readonly Vendor[];
}

export interface BudgetState {
  budgetCents: number;
  /** True only when committed spend is strictly above the budget. */
  isOver: boolean;
  /** Committed spend above the budget, or 0. */
  overCents: number;
  /** Budget above committed spend, or 0. */
  remainingCents: number;
  /** Forecast above the budget, or 0. */
  forecastOverCents: number;
}

/** Every amount is in cents and net of refunds. */
export interface Totals {
  committedCents: number;
  paidCents: number;
  owedCents: number;
  byCategory: CategoryTotal[];
  byVendor: VendorTotal[];
  /** Null until the user sets a budget. */
  budget: BudgetState | null;
  forecast: Forecast;
  /** Committed spend above the forecast, or 0. */
  committedOverForecastCents: number;
}

/** The source of every spend, budget and forecast figure in the app. */
export function calculateTotals(input: TotalsInput): Totals {
  const { budgetSgd, estimate, expenses, quotes, vendors } = input;
  const byVendor = calculateVendorTotals(expenses, vendors);
  const committedCents = sumCents(byVendor.map(total => total.committedCents));
  const paidCents = sumCents(byVendor.map(total => total.paidCents));
  const forecast = calculateForecast(input);
  return {
    committedCents,
    paidCents,
    owedCents: committedCents - paidCents,
    byCategory: calculateCategoryTotals(expenses, quotes, estimate),
    byVendor,
    budget:
      budgetSgd === null
        ? null
        : calculateBudgetState(toCents(budgetSgd), committedCents, forecast),
    forecast,
    committedOverForecastCents: Math.max(
      0,
      committedCents - forecast.totalCents,
    ),
  };
}

function calculateBudgetState(
  budgetCents: number,
  committedCents: number,
  forecast: Forecast,
): BudgetState {
  return {
    budgetCents,
    isOver: committedCents > budgetCents,
    overCents: Math.max(0, committedCents - budgetCents),
    remainingCents: Math.max(0, budgetCents - committedCents),
    forecastOverCents: Math.max(0, forecast.totalCents - budgetCents),
  };
}
