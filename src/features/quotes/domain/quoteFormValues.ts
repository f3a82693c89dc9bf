import { z } from 'zod';

import type { Quote } from '../../../shared/api/records';
import type { Estimate } from '../../../shared/domain/estimate/calculateEstimate';
import { toCents } from '../../../shared/domain/money/cents';
import { formatAmountInput } from '../../../shared/domain/money/formatMoney';
import { DATE_RULE, NOTE_RULE } from '../../../shared/ui/form/fieldRules';

// Amounts stay text here, because only the visible ones are validated.
export const VALUES_SCHEMA = z.object({
  vendorId: z.string().min(1, 'Choose who gave this quote'),
  isMainContract: z.boolean(),
  pricing: z.enum(['itemised', 'lumpSum']),
  rows: z.array(
    z.object({
      categoryId: z.string(),
      isCovered: z.boolean(),
      isIncluded: z.boolean(),
      amount: z.string(),
    }),
  ),
  uncoveredLineIds: z.array(z.string()),
  lumpSum: z.string(),
  discount: z.string(),
  gst: z.enum(['included', 'added', 'none']),
  date: DATE_RULE,
  note: NOTE_RULE,
});

export type QuoteFormValues = z.input<typeof VALUES_SCHEMA>;

export type QuoteFormOutput = Omit<
  Quote,
  'id' | 'projectId' | 'status' | 'createdAt'
>;

/** An itemised quote has a lump sum only for its "Included" categories. */
export function hasLumpSumField({ pricing, rows }: QuoteFormValues): boolean {
  return (
    pricing === 'lumpSum' || rows.some(row => row.isCovered && row.isIncluded)
  );
}

export function listSelectableLines(
  { rows }: Pick<QuoteFormValues, 'rows'>,
  estimate: Estimate,
): Estimate['lines'] {
  return estimate.lines.filter(
    line =>
      !line.record.isExcluded &&
      rows.some(
        row => row.isCovered && row.categoryId === line.record.categoryId,
      ),
  );
}

const formatOptionalAmount = (amount?: number | null): string =>
  amount ? formatAmountInput(toCents(amount)) : '';

export function getQuoteFormValues(
  quote: Quote | undefined,
  estimate: Estimate,
  today: string,
): QuoteFormValues {
  const items = quote?.items ?? [];
  const isLumpSum =
    items.length > 0 && items.every(item => item.amount === null);
  const categoryIds = new Set(
    [...estimate.categories, ...items].map(({ categoryId }) => categoryId),
  );
  const rows = [...categoryIds].map(categoryId => {
    const item = items.find(candidate => candidate.categoryId === categoryId);
    return {
      categoryId,
      isCovered: item !== undefined,
      isIncluded: !isLumpSum && item !== undefined && !item.amount,
      amount: formatOptionalAmount(item?.amount),
    };
  });
  return {
    vendorId: quote?.vendorId ?? '',
    isMainContract: quote?.isMainContract ?? false,
    pricing: isLumpSum ? 'lumpSum' : 'itemised',
    rows,
    uncoveredLineIds: listSelectableLines({ rows }, estimate)
      .map(line => line.id)
      .filter(id => quote?.coveredLineIds?.includes(id) === false),
    lumpSum: formatOptionalAmount(quote?.lumpSum),
    discount: formatOptionalAmount(quote?.discount),
    gst: quote?.gst ?? 'included',
    date: quote?.date ?? today,
    note: quote?.note ?? '',
  };
}
