import { useMemo } from 'react';

import type { Quote } from '../../../shared/api/records';
import { useRecords } from '../../../shared/hooks/useRecords';

/** The project's quotes, oldest first. */
export function useQuotes(projectId: string): Quote[] {
  const quotes = useRecords('quote', projectId);
  return useMemo(
    () =>
      [...quotes].sort(
        (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
      ),
    [quotes],
  );
}

/** Undefined once the quote is deleted. */
export function useQuote(
  projectId: string,
  quoteId: string | undefined,
): Quote | undefined {
  return useRecords('quote', projectId).find(({ id }) => id === quoteId);
}
