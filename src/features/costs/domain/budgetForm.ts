import { z } from 'zod';

import {
  CENTS_PER_DOLLAR,
  MAX_AMOUNT_CENTS,
} from '../../../shared/domain/money/cents';
import { createAmountRule } from '../../../shared/ui/form/fieldRules';

const BUFFER_PERCENT = 10;
const ROUNDING_CENTS = 100 * CENTS_PER_DOLLAR;

export const BUDGET_SCHEMA = z.object({ budgetSgd: createAmountRule() });

export interface BudgetSuggestion {
  label: string;
  cents: number;
}

/** Suggests the forecast, and the forecast with a buffer rounded up to $100, where each is a valid budget. */
export function suggestBudgets(forecastCents: number): BudgetSuggestion[] {
  const bufferedCents = (forecastCents * (100 + BUFFER_PERCENT)) / 100;
  return [
    { label: 'Forecast', cents: forecastCents },
    {
      label: `With ${BUFFER_PERCENT}% spare`,
      cents: Math.ceil(bufferedCents / ROUNDING_CENTS) * ROUNDING_CENTS,
    },
  ].filter(({ cents }) => cents > 0 && cents <= MAX_AMOUNT_CENTS);
}
