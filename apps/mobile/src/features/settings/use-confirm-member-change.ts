import { useTranslation } from 'react-i18next'
import { useWorkspace } from '../../hooks/use-workspace'
import { requestConfirmation, showErrorToast, showToast } from '../../stores/overlays'
import type { Member } from '../people/queries'
import { removeMember, transferOwnership, updateMember } from './queries'

const REQUESTS = {
  promote: (workspaceId: string, userId: string) =>
    updateMember(workspaceId, userId, { role: 'member' }),
  transfer: transferOwnership,
  remove: removeMember,
}

/** Returns a function that asks the owner to confirm a change to a member, then applies it. */
export function useConfirmMemberChange() {
  const { t } = useTranslation()
  const workspaceId = useWorkspace().id
  return async (change: keyof typeof REQUESTS, { userId, displayName: name }: Member) => {
    const isConfirmed = await requestConfirmation({
      title: t(`settings.${change}.title`, { name }),
      message: t(`settings.${change}.message`),
      confirmLabel: t(`settings.${change}.action`),
      isDestructive: change !== 'promote',
    })
    if (!isConfirmed) return
    await REQUESTS[change](workspaceId, userId).then(
      () => showToast({ message: t(`settings.${change}.done`, { name }) }),
      showErrorToast,
    )
  }
}
