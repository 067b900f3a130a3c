import { createContext, useContext } from 'react'
import type { Session } from '../stores/session'

/** Null while signed out. */
export const SessionContext = createContext<Session | null>(null)

export function useSession(): Session {
  const session = useContext(SessionContext)
  if (!session) throw new Error('useSession needs a signed-in account.')
  return session
}
