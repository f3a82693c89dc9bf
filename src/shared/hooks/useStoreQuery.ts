import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useReducer } from 'react';

import { VisibilityContext } from './visibility';

/**
 * Reads a value that is already in memory. `connectQueryClient` replaces it when it changes.
 * A hidden tab does not render for a change until it is shown, so an edit renders one tab, not seven.
 */
export function useStoreQuery<Data extends object>(
  queryKey: readonly string[],
  readData: () => Data,
): Data {
  const queryClient = useQueryClient();
  const visibility = useContext(VisibilityContext);
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const { data } = useQuery<Data>({
    queryKey,
    queryFn: readData,
    initialData: readData,
    // The store already keeps the identity of unchanged values.
    structuralSharing: false,
    notifyOnChangeProps: () => (visibility.isVisible() ? ['data'] : []),
  });

  useEffect(
    () =>
      visibility.subscribe(() => {
        if (queryClient.getQueryData(queryKey) !== data) {
          renderAgain();
        }
      }),
    [visibility, queryClient, queryKey, data],
  );

  return data;
}
