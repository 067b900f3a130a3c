import AsyncStorage from '@react-native-async-storage/async-storage'
import { queryClient } from './client'
import { MAX_CACHE_BYTES, persistQueries, restoreQueries } from './persistence'

const ACCOUNT = 'https://liaise.test|mara'
const KEY = ['workspace', 'task', 'list']

let stopPersisting = () => undefined

async function startCache(accountKey = ACCOUNT) {
  stopPersisting()
  queryClient.clear()
  await restoreQueries(accountKey)
  stopPersisting = persistQueries(accountKey)
}

async function storeQuery(queryKey, data) {
  queryClient.setQueryData(queryKey, data)
  await jest.advanceTimersByTimeAsync(1000)
}

async function countStoredBytes() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  return entries.reduce((sum, [key, json]) => sum + Buffer.byteLength(key + json), 0)
}

function buildMessagePages(messageCount) {
  const message = {
    body: 'Shelf plan for the flagship store, ready for sign-off. 東京 😀'.repeat(8),
  }
  const pages = Array.from({ length: messageCount / 50 }, () => ({
    items: Array(50).fill(message),
    nextCursor: 'cursor',
  }))
  return { pages, pageParams: pages.map(() => 'cursor') }
}

beforeEach(async () => {
  jest.useFakeTimers()
  await startCache()
})
afterEach(() => {
  stopPersisting()
  jest.useRealTimers()
})

it('restores a query as stale data after a restart', async () => {
  await storeQuery(KEY, ['Send price list'])
  await startCache()
  expect(queryClient.getQueryState(KEY)).toMatchObject({
    data: ['Send price list'],
    isInvalidated: true,
  })
})

it('deletes the queries of another account instead of restoring them', async () => {
  await storeQuery(KEY, ['Send price list'])
  await startCache('https://liaise.test|ada')
  expect([queryClient.getQueryData(KEY), await countStoredBytes()]).toEqual([undefined, 0])
})

it('deletes a query from the device when it is evicted', async () => {
  await storeQuery(KEY, ['Send price list'])
  queryClient.removeQueries({ queryKey: KEY })
  await jest.advanceTimersByTimeAsync(1000)
  expect(await countStoredBytes()).toBe(0)
})

it('drops a corrupt entry and restores the others', async () => {
  await storeQuery(KEY, ['Corrupt'])
  const [storageKey] = await AsyncStorage.getAllKeys()
  await storeQuery(['workspace', 'project'], ['Intact'])
  await AsyncStorage.setItem(storageKey, '{"queryKey": [')
  await startCache()
  expect(queryClient.getQueriesData({}).map(([, data]) => data)).toEqual([['Intact']])
})

it('goes on storing after a write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'))
  await storeQuery(['workspace', 'project'], ['Lost'])
  await storeQuery(KEY, ['Stored'])
  await startCache()
  expect(queryClient.getQueryData(KEY)).toEqual(['Stored'])
})

it('stays within its bound after 50,000 messages have been browsed', async () => {
  for (let index = 0; index < 100; index += 1) {
    await storeQuery(['workspace', 'message', `channel ${index}`], buildMessagePages(500))
  }
  expect(await countStoredBytes()).toBeLessThanOrEqual(MAX_CACHE_BYTES)
  expect(await countStoredBytes()).toBeGreaterThan(MAX_CACHE_BYTES / 2)
})

it('evicts the workspace list last, since a cold start needs it', async () => {
  await storeQuery(['account', 'workspaces'], ['Acme Ops'])
  for (let index = 0; index < 100; index += 1) {
    await storeQuery(['workspace', 'message', `channel ${index}`], buildMessagePages(100))
  }
  await startCache()
  expect(queryClient.getQueryData(['account', 'workspaces'])).toEqual(['Acme Ops'])
})
