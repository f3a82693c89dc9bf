import { z } from 'zod';

import type { EstimateLine } from '../../../shared/api/records';
import type { PricedLine } from '../../../shared/domain/estimate/priceLine';
import { MAX_AMOUNT_CENTS, toCents } from '../../../shared/domain/money/cents';
import {
  formatAmountInput,
  formatMoney,
} from '../../../shared/domain/money/formatMoney';
import {
  allowBlank,
  createAmountRule,
  createNameRule,
  createNumberRule,
} from '../../../shared/ui/form/fieldRules';

export type LineOverrides = Pick<
  EstimateLine,
  'quantityOverride' | 'rateOverride' | 'isExcluded'
>;
export type CustomLine = Pick<
  EstimateLine,
  'item' | 'categoryId' | 'unit' | 'quantityOverride' | 'rateOverride'
>;

interface PriceValues {
  quantityOverride: string;
  rateOverride: string;
}
export type OverrideValues = PriceValues & Pick<EstimateLine, 'isExcluded'>;
export type CustomLineValues = PriceValues &
  Pick<EstimateLine, 'item' | 'categoryId' | 'unit'>;

const QUANTITY_RULE = createNumberRule({
  min: 0.01,
  max: 100_000,
  decimalPlaces: 2,
});

const OVERRIDE_SCHEMA = z.object({
  quantityOverride: allowBlank(QUANTITY_RULE),
  rateOverride: allowBlank(createAmountRule()),
  isExcluded: z.boolean(),
});

const CUSTOM_LINE_RULES = z.object({
  item: createNameRule('Name the item'),
  categoryId: z.string().min(1, 'Choose a category'),
  rateOverride: createAmountRule(),
});

const CUSTOM_LINE_SCHEMA = z.discriminatedUnion('unit', [
  // The form hides a lot's quantity, which is always 1.
  CUSTOM_LINE_RULES.extend({
    unit: z.literal('lot'),
    quantityOverride: z.string().transform(() => null),
  }),
  CUSTOM_LINE_RULES.extend({
    unit: z.enum(['sqm', 'point', 'unit']),
    quantityOverride: QUANTITY_RULE,
  }),
]);

/** Prices the line that a form edits, with the form's `fields` applied. */
export type PriceDraft = (fields: Partial<EstimateLine>) => PricedLine;

function limitAmount<Output extends Partial<EstimateLine>, Values>(
  schema: z.ZodType<Output, Values>,
  priceDraft: PriceDraft,
): z.ZodType<Output, Values> {
  return schema.refine(
    fields => priceDraft(fields).amountCents <= MAX_AMOUNT_CENTS,
    {
      path: ['rateOverride'],
      error: `An item can't come to more than ${formatMoney(MAX_AMOUNT_CENTS)}`,
      when: ({ issues }) => issues.length === 0,
    },
  );
}

export function createOverrideSchema(
  priceDraft: PriceDraft,
): z.ZodType<LineOverrides, OverrideValues> {
  return limitAmount(OVERRIDE_SCHEMA, priceDraft);
}

export function createCustomLineSchema(
  priceDraft: PriceDraft,
): z.ZodType<CustomLine, CustomLineValues> {
  return limitAmount<CustomLine, CustomLineValues>(
    CUSTOM_LINE_SCHEMA,
    priceDraft,
  );
}

export function toPriceValues({
  quantityOverride,
  rateOverride,
}: EstimateLine): PriceValues {
  return {
    quantityOverride: quantityOverride === null ? '' : String(quantityOverride),
    rateOverride:
      rateOverride === null ? '' : formatAmountInput(toCents(rateOverride)),
  };
}
