import { randomUUID } from 'expo-crypto'
import { useState } from 'react'

/**
 * Returns a function that gives each distinct `content` one row id. A retry after a lost response
 * is then stored once, and content that was edited since is not answered with the earlier row.
 */
export function useContentId(): (content: unknown) => string {
  const [idByContent] = useState(() => new Map<string, string>())
  return (content) => {
    const key = JSON.stringify(content)
    const id = idByContent.get(key) ?? randomUUID()
    idByContent.set(key, id)
    return id
  }
}
