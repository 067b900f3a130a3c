import { type UseQueryOptions, useQuery } from '@tanstack/react-query'
import { queryClient } from '../lib/query'

/** A query of one row. Its copy in a cached list shows until the first request answers. */
export function useRowQuery<Row, Key extends readonly unknown[]>(
  options: UseQueryOptions<Row, Error, Row, Key>,
  findListedRow: () => NoInfer<Row> | undefined,
) {
  return useQuery({
    ...options,
    // TanStack Query applies initialData whenever a query has no data, so it would restore a row
    // that a 404 has evicted.
    initialData: () =>
      queryClient.getQueryState(options.queryKey)?.errorUpdateCount ? undefined : findListedRow(),
    initialDataUpdatedAt: 0,
  })
}
