import { create } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { sendFrame } from '../../lib/realtime'
import type { Person } from '../people/queries'

const SEND_INTERVAL_MS = 3_000
const EXPIRY_MS = 5_000

type Typist = { channelId: string; person: Person; timer: ReturnType<typeof setTimeout> }

const useTypingStore = create<{ typists: Typist[] }>(() => ({ typists: [] }))

let lastSent = { channelId: '', time: 0 }

export function useTypingNames(channelId: string): string[] {
  return useTypingStore(
    useShallow(({ typists }) =>
      typists
        .filter((typist) => typist.channelId === channelId)
        .map(({ person }) => person.displayName)
        .sort(),
    ),
  )
}

function removeTypists(isMatch: (typist: Typist) => boolean): void {
  const { typists } = useTypingStore.getState()
  for (const { timer } of typists.filter(isMatch)) clearTimeout(timer)
  useTypingStore.setState({ typists: typists.filter((typist) => !isMatch(typist)) })
}

export function removeTypist(channelId: string, userId: string): void {
  removeTypists((typist) => typist.channelId === channelId && typist.person.userId === userId)
}

export function clearTypists(): void {
  removeTypists(() => true)
}

export function addTypist(channelId: string, person: Person): void {
  removeTypist(channelId, person.userId)
  const timer = setTimeout(() => removeTypist(channelId, person.userId), EXPIRY_MS)
  useTypingStore.setState(({ typists }) => ({
    typists: [...typists, { channelId, person, timer }],
  }))
}

/** Call it for each keystroke. It sends at most one frame an interval. */
export function announceTyping(channelId: string): void {
  if (lastSent.channelId === channelId && Date.now() - lastSent.time < SEND_INTERVAL_MS) return
  lastSent = { channelId, time: Date.now() }
  sendFrame({ type: 'typing', data: { channelId } })
}
