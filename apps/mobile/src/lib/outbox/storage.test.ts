import AsyncStorage from '@react-native-async-storage/async-storage'
import { createOutboxStorage } from './storage'

const item = { version: 1, id: 'item', sequence: 1, payload: 'Hello' }

it('frees the cache and writes again when the store is full', async () => {
  const freeSpace = jest.fn(async () => undefined)
  const storage = createOutboxStorage('account', freeSpace)
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'))
  await storage.saveItem(item)
  expect(freeSpace).toHaveBeenCalledTimes(1)
  expect(await storage.loadItems()).toEqual([item])
})

it('loads items in the order of their sequence', async () => {
  const storage = createOutboxStorage('account', jest.fn())
  for (const sequence of [10, 2])
    await storage.saveItem({ ...item, id: `item ${sequence}`, sequence })
  expect((await storage.loadItems()).map(({ sequence }) => sequence)).toEqual([2, 10])
})

it('loads the other items when one entry is corrupt', async () => {
  const storage = createOutboxStorage('account', jest.fn())
  await storage.saveItem(item)
  await AsyncStorage.setItem('outbox|account|corrupt', '{"version":')
  expect(await storage.loadItems()).toEqual([item])
})
