import type { Quote } from '../../api/records';
import { sumCents, toCents } from '../money/cents';

export const GST_PERCENT = 9;

export type QuotePrices = Pick<Quote, 'items' | 'lumpSum' | 'discount' | 'gst'>;

export interface QuoteTotal {
  /** The items' amounts plus the lump sum. */
  subtotalCents: number;
  /** At most `subtotalCents`. */
  discountCents: number;
  /** Non-zero only when `gst` is `added`. */
  addedGstCents: number;
  totalCents: number;
}

export function calculateQuoteTotal(quote: QuotePrices): QuoteTotal {
  const subtotalCents =
    sumCents(quote.items.map(item => toCents(item.amount ?? 0))) +
    toCents(quote.lumpSum ?? 0);
  const discountCents = Math.min(toCents(quote.discount), subtotalCents);
  const discountedCents = subtotalCents - discountCents;
  const addedGstCents =
    quote.gst === 'added'
      ? Math.round((discountedCents * GST_PERCENT) / 100)
      : 0;
  return {
    subtotalCents,
    discountCents,
    addedGstCents,
    totalCents: discountedCents + addedGstCents,
  };
}
