import AsyncStorage from '@react-native-async-storage/async-storage'
import type { OutboxItem, OutboxStorage } from './types'

/** An entry that does not parse is skipped and left in storage, so the others are still sent. */
function parseItem(json: string | null): OutboxItem[] {
  try {
    return [JSON.parse(json ?? '')]
  } catch {
    return []
  }
}

/**
 * Stores each item under its own key, so a write costs the same at any queue length.
 * `freeSpace` is called before a failed write is tried once more.
 */
export function createOutboxStorage(
  accountKey: string,
  freeSpace: () => Promise<void>,
): OutboxStorage {
  const prefix = `outbox|${accountKey}|`

  return {
    async loadItems() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))
      const entries = await AsyncStorage.multiGet(keys)
      return entries
        .flatMap(([, json]): OutboxItem[] => parseItem(json))
        .sort((first, second) => first.sequence - second.sequence)
    },

    async saveItem(item) {
      const writeItem = () => AsyncStorage.setItem(prefix + item.id, JSON.stringify(item))
      await writeItem().catch(async () => {
        await freeSpace()
        await writeItem()
      })
    },

    deleteItems: (items) => AsyncStorage.multiRemove(items.map((item) => prefix + item.id)),
  }
}
