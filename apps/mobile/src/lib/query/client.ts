import { QueryCache, QueryClient } from '@tanstack/react-query'
import { hasStatus, isRetryableError } from '../api'

const STALE_TIME_MS = 30_000
const MAX_RETRY_COUNT = 2

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // The row was deleted or is no longer readable, so its cached copy is evicted.
      if (hasStatus(error, 404) || hasStatus(error, 403)) query.setState({ data: undefined })
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // Rows stay available offline however old they are. `persistence` bounds what is stored.
      gcTime: Number.POSITIVE_INFINITY,
      retry: (failureCount, error) => isRetryableError(error) && failureCount < MAX_RETRY_COUNT,
    },
    // Writes that wait for a connection go through the outbox. All others fail at once.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
})
