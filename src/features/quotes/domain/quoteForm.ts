import { z } from 'zod';

import type { Quote } from '../../../shared/api/records';
import type { Estimate } from '../../../shared/domain/estimate/calculateEstimate';
import { MAX_AMOUNT_CENTS, toCents } from '../../../shared/domain/money/cents';
import {
  formatAmountInput,
  formatMoney,
} from '../../../shared/domain/money/formatMoney';
import {
  calculateQuoteTotal,
  type QuotePrices,
} from '../../../shared/domain/totals/calculateQuoteTotal';
import {
  allowBlank,
  createAmountRule,
  DATE_RULE,
  NOTE_RULE,
} from '../../../shared/ui/form/fieldRules';

export type QuoteFormOutput = Omit<
  Quote,
  'id' | 'projectId' | 'status' | 'createdAt'
>;

const AMOUNT_RULE = createAmountRule();
const OPTIONAL_AMOUNT_RULE = allowBlank(
  createAmountRule({ shouldAllowZero: true }),
);

// Amounts stay text here, because only the visible ones are validated.
const VALUES_SCHEMA = z.object({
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

type ReportIssue = (path: (string | number)[], message: string) => void;

/** An itemised quote has a lump sum only for its "Included" categories. */
export function hasLumpSumField({ pricing, rows }: QuoteFormValues): boolean {
  return (
    pricing === 'lumpSum' || rows.some(row => row.isCovered && row.isIncluded)
  );
}

/** Parses the prices. An invalid amount counts as none, and is passed to `reportIssue`. */
export function parsePrices(
  values: QuoteFormValues,
  reportIssue?: ReportIssue,
): QuotePrices {
  function parseAmountText(
    rule: z.ZodType<number | null, string>,
    text: string,
    path: (string | number)[],
  ) {
    const { data = null, error } = rule.safeParse(text);
    error?.issues.forEach(issue => reportIssue?.(path, issue.message));
    return data;
  }

  const isLumpSum = values.pricing === 'lumpSum';
  const items = values.rows.flatMap(
    ({ categoryId, isCovered, isIncluded, amount }, index) => {
      if (!isCovered) {
        return [];
      }
      return {
        categoryId,
        amount:
          isLumpSum || isIncluded
            ? null
            : parseAmountText(AMOUNT_RULE, amount, ['rows', index, 'amount']),
      };
    },
  );
  return {
    items,
    lumpSum: hasLumpSumField(values)
      ? parseAmountText(
          isLumpSum ? AMOUNT_RULE : OPTIONAL_AMOUNT_RULE,
          values.lumpSum,
          ['lumpSum'],
        )
      : null,
    discount:
      parseAmountText(OPTIONAL_AMOUNT_RULE, values.discount, ['discount']) ?? 0,
    gst: values.gst,
  };
}

function checkTotal(prices: QuotePrices, reportIssue: ReportIssue): void {
  const { subtotalCents, discountCents, totalCents } =
    calculateQuoteTotal(prices);
  if (subtotalCents === 0) {
    reportIssue(['lumpSum'], 'Enter an amount, here or for a category');
  } else if (discountCents === subtotalCents) {
    reportIssue(
      ['discount'],
      `Enter less than the price, ${formatMoney(subtotalCents)}`,
    );
  } else if (totalCents > MAX_AMOUNT_CENTS) {
    reportIssue(
      ['pricing'],
      `A quote can come to ${formatMoney(MAX_AMOUNT_CENTS)} at most`,
    );
  }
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

export function createQuoteSchema(
  estimate: Estimate,
): z.ZodType<QuoteFormOutput, QuoteFormValues> {
  return VALUES_SCHEMA.transform((values, context) => {
    const reportIssue: ReportIssue = (path, message) =>
      context.addIssue({ code: 'custom', path, message });
    const prices = parsePrices(values, reportIssue);
    if (prices.items.length === 0) {
      reportIssue(['pricing'], 'Tick the work that this quote covers');
    } else if (context.issues.length === 0) {
      checkTotal(prices, reportIssue);
    }

    const lineIds = listSelectableLines(values, estimate).map(line => line.id);
    const coveredLineIds = lineIds.filter(
      id => !values.uncoveredLineIds.includes(id),
    );
    const { vendorId, isMainContract, date, note } = values;
    return {
      ...prices,
      coveredLineIds:
        coveredLineIds.length === lineIds.length ? null : coveredLineIds,
      vendorId,
      isMainContract,
      date,
      note,
    };
  });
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
