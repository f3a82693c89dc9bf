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
