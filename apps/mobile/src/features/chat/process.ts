import { type ServerFrame, subscribeToFrames } from '../../lib/realtime'
import type { Session } from '../../stores/session'
import { cacheReadState } from './channel-queries'
import { getDraft, persistDrafts, updateDraft } from './drafts'
import { cacheMessage, catchUpChannels, resetHistorySyncs } from './message-queries'
import { addTypist, clearTypists, removeTypist } from './typing'

function handleFrame(frame: ServerFrame, userId: string): void {
  switch (frame.type) {
    case 'ready':
      void catchUpChannels()
      break
    case 'message.new':
      removeTypist(frame.data.channelId, frame.data.authorId)
      cacheMessage(frame.data, 'frame')
      break
    case 'message.edit':
      cacheMessage(frame.data, 'frame')
      break
    case 'message.delete': {
      const { channelId, id } = frame.data
      if (getDraft(channelId).quote?.id === id) updateDraft(channelId, { quote: null })
      cacheMessage(frame.data, 'frame')
      break
    }
    case 'read':
      cacheReadState(frame.data)
      break
    case 'typing':
      if (frame.data.person.userId !== userId) addTypist(frame.data.channelId, frame.data.person)
  }
}

/** Keeps messages, read state, typing indicators and drafts current for the signed-in account. */
export function startChat({ session }: { session: Session }): () => void {
  const stopFunctions = [
    subscribeToFrames((frame) => handleFrame(frame, session.userId)),
    persistDrafts(session),
    resetHistorySyncs,
    clearTypists,
  ]
  return () => {
    for (const stop of stopFunctions) stop()
  }
}
