import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query'
import { api, type Schemas } from '../../lib/api'
import { createPagedQuery, invalidateKey, queryClient } from '../../lib/query'
import type { NotificationLink } from '../../services/notifications'
import { showErrorToast } from '../../stores/overlays'

export type Notification = Schemas['NotificationResponse']
export type NotificationKind = Schemas['NotificationKind']

const ACTIVITY_KEY = ['account', 'activity']

export const activityQuery = createPagedQuery([...ACTIVITY_KEY, 'list'], (cursor, signal) =>
  api.get('/notifications', { query: { cursor }, signal }),
)

export const remindersQuery = queryOptions({
  queryKey: ['account', 'reminders'],
  queryFn: ({ signal }) => api.get('/account/reminders', { signal }),
})

const settingsQuery = queryOptions({
  queryKey: ['account', 'notification-settings'],
  queryFn: ({ signal }) => api.get('/account/notification-settings', { signal }),
})

export function refreshActivity(): void {
  invalidateKey(ACTIVITY_KEY)
}

/** Refetches the cached list even off screen: it can hold the text of a source that is now hidden. */
export function refetchCachedActivity(): void {
  if (!queryClient.getQueryData(activityQuery.queryKey)) return
  void queryClient.prefetchInfiniteQuery({ ...activityQuery, staleTime: 0 })
}

export function refreshReminders(): void {
  invalidateKey(remindersQuery.queryKey)
}

/** Removes the reminder of an event that was declined or deleted, ahead of the refetch. */
export function evictReminder(eventId: string): void {
  queryClient.setQueryData(
    remindersQuery.queryKey,
    (data) => data && { items: data.items.filter((reminder) => reminder.eventId !== eventId) },
  )
}

export function useActivity() {
  return useInfiniteQuery(activityQuery)
}

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: [...ACTIVITY_KEY, 'unread-count'],
    queryFn: ({ signal }) => api.get('/notifications/unread-count', { signal }),
  })
  return data?.unreadCount ?? 0
}

/** The newest page. */
export async function fetchUnreadNotifications(): Promise<Notification[]> {
  return (await api.get('/notifications', { query: { unread: true } })).items
}

export async function markNotificationRead(link: NotificationLink): Promise<void> {
  const id = link.id ?? (await fetchUnreadNotifications()).find(({ key }) => key === link.key)?.id
  if (!id) return
  await api.put('/notifications/{id}/read', { path: { id } })
  refreshActivity()
}

export async function markAllNotificationsRead(): Promise<void> {
  await api.put('/notifications/read', {})
  refreshActivity()
}

export function useNotificationSettings() {
  return useQuery(settingsQuery)
}

export function useNotificationSettingMutation(kind: NotificationKind) {
  return useMutation({
    // Mutations of one scope run in order, so the last response holds every change.
    scope: { id: 'notification-settings' },
    mutationFn: (enabled: boolean) =>
      api.put('/account/notification-settings/{kind}', { path: { kind }, body: { enabled } }),
    onSuccess(settings) {
      queryClient.setQueryData(settingsQuery.queryKey, settings)
      refreshReminders()
    },
    onError: showErrorToast,
  })
}
