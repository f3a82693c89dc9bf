type QuoteParams = { projectId: string; quoteId: string };

export type QuotesRoutes = {
  QuoteForm: { projectId: string; quoteId?: string };
  QuoteDetail: QuoteParams;
  /** Compares the quote with those that overlap it. */
  CompareQuotes: QuoteParams;
  /** Edits the stages of an accepted quote, or accepts a quote with them. */
  PaymentSchedule: QuoteParams;
};
