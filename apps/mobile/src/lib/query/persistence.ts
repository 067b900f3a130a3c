// Keeps the query cache on the device, one key a query, within a fixed size.
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query'
import { queryClient } from './client'

// Raise the number when a cached response changes shape. Entries of other versions are deleted.
const CACHE_VERSION = 1
const KEY_PREFIX = 'query|'
const WRITE_DELAY_MS = 300
const MAX_PERSISTED_PAGE_COUNT = 2

// In UTF-8 bytes. Android's store holds 6 MB and reads at most 2 MB at once; the rest is the outbox's.
export const MAX_CACHE_BYTES = 3_000_000
const MAX_ENTRY_BYTES = 500_000

type Entry = { queryKey: QueryKey; data: unknown; updatedAt: number }

/** The size of each stored key, least recently written first. */
const sizeByKey = new Map<string, number>()
let lastWrite: Promise<unknown> = Promise.resolve()

/** Runs storage work in order. A failure costs a refetch, so it is ignored. */
function enqueueWrite(write: () => Promise<unknown>): Promise<void> {
  const result = lastWrite.then(write).then(
    () => undefined,
    () => undefined,
  )
  lastWrite = result
  return result
}

const getAccountPrefix = (accountKey: string) => `${KEY_PREFIX}${CACHE_VERSION}|${accountKey}|`

const countBytes = (text: string) => new TextEncoder().encode(text).length

async function listStoredKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX))
}

async function deleteKeys(keys: string[]): Promise<void> {
  for (const key of keys) sizeByKey.delete(key)
  if (keys.length > 0) await AsyncStorage.multiRemove(keys)
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data
}

function serializeQuery({ queryKey, state }: Query): string {
  const data = isInfiniteData(state.data)
    ? {
        pages: state.data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: state.data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : state.data
  return JSON.stringify({ queryKey, data, updatedAt: state.dataUpdatedAt } satisfies Entry)
}

/** Evicts the oldest entries until `size` more bytes fit. The account's own entries go last. */
async function evictEntries(size: number): Promise<void> {
  let excess = [...sizeByKey.values()].reduce((sum, bytes) => sum + bytes, size) - MAX_CACHE_BYTES
  const isAccountKey = (key: string) => Number(key.includes('|["account"'))
  const candidates = [...sizeByKey].sort(
    ([first], [second]) => isAccountKey(first) - isAccountKey(second),
  )
  const evictedKeys: string[] = []
  for (const [key, bytes] of candidates) {
    if (excess <= 0) break
    evictedKeys.push(key)
    excess -= bytes
  }
  await deleteKeys(evictedKeys)
}

async function writeQuery(key: string, query: Query | undefined): Promise<void> {
  const json = query?.state.data === undefined ? undefined : serializeQuery(query)
  const size = json === undefined ? 0 : countBytes(key + json)
  if (json === undefined || size > MAX_ENTRY_BYTES) return deleteKeys([key])
  sizeByKey.delete(key)
  await evictEntries(size)
  sizeByKey.set(key, size)
  await AsyncStorage.setItem(key, json)
}

function parseEntry(json: string | null): Entry | undefined {
  try {
    const entry = JSON.parse(json ?? '')
    return Array.isArray(entry.queryKey) && typeof entry.updatedAt === 'number' ? entry : undefined
  } catch {
    return undefined
  }
}

/** Loads the account's stored queries as stale data, and deletes all others. */
export function restoreQueries(accountKey: string): Promise<void> {
  return enqueueWrite(async () => {
    sizeByKey.clear()
    const keys = await listStoredKeys()
    const ownKeys = keys.filter((key) => key.startsWith(getAccountPrefix(accountKey)))
    const stored = (await AsyncStorage.multiGet(ownKeys)).flatMap(([key, json]) => {
      const entry = parseEntry(json)
      return entry ? [{ key, entry, size: countBytes(key + json) }] : []
    })
    stored.sort((first, second) => first.entry.updatedAt - second.entry.updatedAt)
    for (const { key, entry, size } of stored) {
      sizeByKey.set(key, size)
      queryClient
        .getQueryCache()
        .build(queryClient, queryClient.defaultQueryOptions({ queryKey: entry.queryKey }))
        .setState({
          data: entry.data,
          dataUpdatedAt: entry.updatedAt,
          status: 'success',
          isInvalidated: true,
        })
    }
    await deleteKeys(keys.filter((key) => !sizeByKey.has(key)))
  })
}

/** Stores each query shortly after it changes. Queries with `meta.isTransient` are not stored. */
export function persistQueries(accountKey: string): () => void {
  const cache = queryClient.getQueryCache()
  const changedHashes = new Set<string>()
  let timer: ReturnType<typeof setTimeout> | undefined

  function writeChangedQueries() {
    timer = undefined
    for (const hash of changedHashes) {
      void enqueueWrite(() => writeQuery(getAccountPrefix(accountKey) + hash, cache.get(hash)))
    }
    changedHashes.clear()
  }

  const unsubscribe = cache.subscribe((event) => {
    const { queryHash, meta, state } = event.query
    const hasNewData = event.type === 'updated' && event.action.type === 'success'
    const hasLostData =
      (event.type === 'removed' || state.data === undefined) &&
      sizeByKey.has(getAccountPrefix(accountKey) + queryHash)
    if (meta?.isTransient || !(hasNewData || hasLostData)) return
    changedHashes.add(queryHash)
    timer ??= setTimeout(writeChangedQueries, WRITE_DELAY_MS)
  })

  return () => {
    unsubscribe()
    clearTimeout(timer)
  }
}

export function erasePersistedQueries(): Promise<void> {
  return enqueueWrite(async () => deleteKeys(await listStoredKeys()))
}
