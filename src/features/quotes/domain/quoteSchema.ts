import type { z } from 'zod';

import {
  hasLumpSumField,
  listSelectableLines,
  type QuoteFormOutput,
  type QuoteFormValues,
  VALUES_SCHEMA,
} from './quoteFormValues';
import type { Estimate } from '../../../shared/domain/estimate/calculateEstimate';
import { MAX_AMOUNT_CENTS } from '../../../shared/domain/money/cents';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import {
  calculateQuoteTotal,
  type QuotePrices,
} from '../../../shared/domain/totals/calculateQuoteTotal';
import {
  allowBlank,
  createAmountRule,
} from '../../../shared/ui/form/fieldRules';

const AMOUNT_RULE = createAmountRule();
const OPTIONAL_AMOUNT_RULE = allowBlank(
  createAmountRule({ shouldAllowZero: true }),
);

type ReportIssue = (path: (string | number)[], message: string) => void;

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
