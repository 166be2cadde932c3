import {
  type QueryKey,
  useSuspenseQuery,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query';

/**
 * Reads a query that start-up has loaded. A failed refetch throws to the recovery screen, because
 * the data from before the last write would be wrong.
 */
export function usePreloadedQuery<Stored, Data, Key extends QueryKey>(
  options: UseSuspenseQueryOptions<Stored, Error, Data, Key>,
): Data {
  const result = useSuspenseQuery(options);
  if (result.error && !result.isFetching) throw result.error;
  return result.data;
}
