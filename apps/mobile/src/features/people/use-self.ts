import { useWorkspace } from '../../hooks/use-workspace'
import { useAccount } from '../auth/queries'
import type { Person } from './queries'

/** The signed-in user as they appear in rows. Null until their account has loaded. */
export function useSelf(): Person | null {
  const { role } = useWorkspace()
  const account = useAccount().data
  if (!account) return null
  return {
    userId: account.id,
    displayName: account.displayName,
    avatarUrl: account.avatarUrl,
    role,
    isFormerMember: false,
  }
}
