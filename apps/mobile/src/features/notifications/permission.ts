import { queryOptions, useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { queryClient } from '../../lib/query'
import { useServices } from '../../services/context'
import type { NotificationService } from '../../services/notifications'
import { showErrorToast } from '../../stores/overlays'

/** It is read again whenever the app returns to the foreground, as it does from Settings. */
export function createPermissionQuery(service: NotificationService) {
  return queryOptions({
    queryKey: ['account', 'notification-permission'],
    queryFn: () => service.getPermission(),
    staleTime: 0,
    networkMode: 'always',
    meta: { isTransient: true },
  })
}

/** Shows the system's prompt, unless the user has already decided. */
export async function requestPermission(service: NotificationService): Promise<void> {
  const query = createPermissionQuery(service)
  if ((await queryClient.ensureQueryData(query)) !== 'undetermined') return
  queryClient.setQueryData(query.queryKey, await service.requestPermission())
}

export function useRequestPermission(): () => void {
  const service = useServices().notifications
  return () => void requestPermission(service).catch(showErrorToast)
}

/** The way to turn notifications on, or null if they are on. */
export function usePermissionAction(): { label: string; onPress(): void } | null {
  const { t } = useTranslation()
  const service = useServices().notifications
  const permission = useQuery(createPermissionQuery(service)).data
  const showPrompt = useRequestPermission()
  if (permission === 'undetermined')
    return { label: t('notifications.turnOn'), onPress: showPrompt }
  if (permission !== 'denied') return null
  return {
    label: t('notifications.openSettings'),
    onPress: () => service.openSettings().catch(showErrorToast),
  }
}
