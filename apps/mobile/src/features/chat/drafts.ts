// What the user has typed in each channel's composer, stored on the device under their account.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { getAccountKey, type Session } from '../../stores/session'
import type { MessageText, Quote } from './message'

export type Draft = MessageText & {
  quote: Quote | null
  /** The message being edited. The new message's text waits meanwhile. */
  edit: (MessageText & { messageId: string; originalBody: string; hasAttachments: boolean }) | null
}

export const EMPTY_DRAFT: Draft = { body: '', mentions: [], quote: null, edit: null }

/** Drafts by channel id. */
const useDraftStore = create<Record<string, Draft>>(() => ({}))

const getKeyPrefix = (session: Session) => `draft|1|${getAccountKey(session)}|`

async function listStoredKeys(session: Session): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(session)))
}

export function getDraft(channelId: string): Draft {
  return useDraftStore.getState()[channelId] ?? EMPTY_DRAFT
}

export function useDraft(channelId: string): Draft {
  return useDraftStore((drafts) => drafts[channelId] ?? EMPTY_DRAFT)
}

/** The number of channels whose composer holds text that has not been sent. */
export function countUnsentDrafts(): number {
  return Object.values(useDraftStore.getState()).filter(
    ({ body, edit }) => body.trim() !== '' || edit?.body !== edit?.originalBody,
  ).length
}

export function updateDraft(channelId: string, changes: Partial<Draft>): void {
  useDraftStore.setState({ [channelId]: { ...getDraft(channelId), ...changes } })
}

/** Calls `listener` when the user starts to reply to or edit a message of the channel. */
export function subscribeToDraftTarget(channelId: string, listener: () => void): () => void {
  const getTargetId = (draft?: Draft) => draft?.edit?.messageId ?? draft?.quote?.id
  return useDraftStore.subscribe((drafts, previousDrafts) => {
    const targetId = getTargetId(drafts[channelId])
    if (targetId && targetId !== getTargetId(previousDrafts[channelId])) listener()
  })
}

/** Restores the account's drafts, and stores each change until the returned function is called. */
export function persistDrafts(session: Session): () => void {
  const prefix = getKeyPrefix(session)
  let isStopped = false

  async function restoreDrafts() {
    const entries = await AsyncStorage.multiGet(await listStoredKeys(session))
    if (isStopped) return
    const stored = entries.map(([key, json]) => [key.slice(prefix.length), JSON.parse(json ?? '')])
    useDraftStore.setState((drafts) => ({ ...Object.fromEntries(stored), ...drafts }))
  }

  function storeDraft(channelId: string, draft: Draft): Promise<void> {
    return draft.body || draft.quote || draft.edit
      ? AsyncStorage.setItem(prefix + channelId, JSON.stringify(draft))
      : AsyncStorage.removeItem(prefix + channelId)
  }

  // If storage fails, drafts still last as long as the process.
  restoreDrafts().catch(() => undefined)
  const unsubscribe = useDraftStore.subscribe((drafts, previousDrafts) => {
    for (const [channelId, draft] of Object.entries(drafts)) {
      if (draft !== previousDrafts[channelId]) storeDraft(channelId, draft).catch(() => undefined)
    }
  })

  return () => {
    isStopped = true
    unsubscribe()
    useDraftStore.setState({}, true)
  }
}

/** For a confirmed sign-out or an account's deletion. A revoked session keeps its drafts. */
export async function eraseDrafts(session: Session): Promise<void> {
  const keys = await listStoredKeys(session)
  if (keys.length > 0) await AsyncStorage.multiRemove(keys)
}
