import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  type QueryKey,
} from '@tanstack/react-query'
import type { Page } from '../api'
import { queryClient } from './client'

const MAX_PAGE_SIZE = 200
const SEARCH_CACHE_TIME_MS = 60_000

export type Pages<Item> = InfiniteData<Page<Item>>

/** Options for `useInfiniteQuery` over a list route. The query's `data` is the loaded items. */
export function createPagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null, signal: AbortSignal) => Promise<Page<Item>>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  })
}

/** Search results replace each other without a skeleton, and are not kept on the device. */
export function getSearchOptions(search: string) {
  if (!search) return {}
  return {
    placeholderData: keepPreviousData,
    gcTime: SEARCH_CACHE_TIME_MS,
    meta: { isTransient: true },
  }
}

function flattenPages<Item>(data: Pages<Item>): Item[] {
  return data.pages.flatMap((page) => page.items)
}

/** Fetches a whole list. For lists that are short by nature. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor: string | null; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = []
  let cursor: string | null = null
  do {
    const page: Page<Item> = await fetchPage({ cursor, limit: MAX_PAGE_SIZE })
    items.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)
  return items
}

/** Returns the items of every cached list whose key starts with `queryKey`. */
export function listCachedItems<Item>(queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<Pages<Item>>({ queryKey })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
}

/** Rewrites each page of every cached list whose key starts with `queryKey`. */
export function updateCachedItems<Item>(
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
  { exact = false } = {},
): void {
  queryClient.setQueriesData<Pages<Item>>(
    { queryKey, exact },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index),
        })),
      },
  )
}
