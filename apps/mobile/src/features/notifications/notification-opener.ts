import { useEffect } from 'react'
import { create } from 'zustand'
import { useWorkspace } from '../../hooks/use-workspace'
import { useAppNavigation } from '../../lib/navigation'
import type { NotificationLink } from '../../services/notifications'
import { selectWorkspace } from '../../stores/preferences'
import { openChannel } from './channels'
import { markNotificationRead } from './queries'

/** Holds a tap until the navigator of its workspace is ready. */
export const usePendingLinkStore = create<{ link: NotificationLink | null }>(() => ({ link: null }))

/** Opens the item of a notification, in whichever workspace it is. */
export function openNotification(userId: string, link: NotificationLink): void {
  selectWorkspace(userId, link.workspaceId)
  usePendingLinkStore.setState({ link })
  // Offline, the item still opens and the notification stays unread.
  markNotificationRead(link).catch(() => undefined)
}

/** Mount it in a workspace's navigator. */
export function NotificationOpener(): null {
  const navigation = useAppNavigation()
  const workspaceId = useWorkspace().id
  const link = usePendingLinkStore((state) => state.link)

  useEffect(() => {
    if (!link) return
    usePendingLinkStore.setState({ link: null })
    // The user is no longer in the link's workspace, and has chosen another.
    if (link.workspaceId !== workspaceId) return
    const { type, id } = link.target
    if (type === 'task') navigation.navigate('TaskDetail', { taskId: id })
    if (type === 'event') navigation.navigate('EventDetail', { eventId: id })
    if (type === 'channel') openChannel(navigation, id)
  }, [link, workspaceId, navigation])

  return null
}
