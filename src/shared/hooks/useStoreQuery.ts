import { useQuery } from '@tanstack/react-query';

/** Reads a value that is already in memory. `connectQueryClient` replaces it when it changes. */
export function useStoreQuery<Data extends object>(
  queryKey: readonly string[],
  readData: () => Data,
): Data {
  return useQuery<Data>({
    queryKey,
    queryFn: readData,
    initialData: readData,
    // The store already keeps the identity of unchanged values.
    structuralSharing: false,
  }).data;
}
