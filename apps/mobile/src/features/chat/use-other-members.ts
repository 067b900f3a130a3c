import { useSession } from '../../hooks/use-session'
import { useIsStaff } from '../../hooks/use-workspace'
import { type Member, useMembers } from '../people/queries'

/** The people with whom the user may start a channel. A guest cannot with another guest. */
export function useOtherMembers(search: string) {
  const { userId } = useSession()
  const isStaff = useIsStaff()
  const query = useMembers(search)
  const isAllowed = (member: Member) =>
    member.userId !== userId && (isStaff || member.role !== 'guest')
  return { ...query, data: query.data?.filter(isAllowed) }
}
