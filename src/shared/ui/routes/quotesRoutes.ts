export type QuotesRoutes = {
  QuoteForm: { projectId: string; quoteId?: string };
};
