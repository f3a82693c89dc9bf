import { z } from 'zod';

import { createNameRule, DATE_RULE } from '../../../shared/ui/form/fieldRules';

export const MAX_NO_WORK_PERIOD_COUNT = 50;

export const NO_WORK_PERIOD_SCHEMA = z
  .object({
    name: createNameRule('Say why work stops'),
    startDate: DATE_RULE,
    endDate: DATE_RULE,
  })
  .refine(period => period.endDate >= period.startDate, {
    path: ['endDate'],
    error: "The last day can't be before the first day",
  });
