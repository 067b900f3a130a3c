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

/** Returns the function that shows the system's prompt, unless the user has already decided. */
export function useRequestPermission(): () => void {
  const service = useServices().notifications
  const query = createPermissionQuery(service)
  const permission = useQuery(query).data
  return () => {
    if (permission !== 'undetermined') return
    service
      .requestPermission()
      .then((result) => queryClient.setQueryData(query.queryKey, result), showErrorToast)
  }
}

/** The way to turn notifications on, or null if they are on. */
export function usePermissionAction(): { label: string; onPress(): void } | null {
  const { t } = useTranslation()
  const service = useServices().notifications
  const permission = useQuery(createPermissionQuery(service)).data
  const requestPermission = useRequestPermission()
  if (permission === 'undetermined')
    return { label: t('notifications.turnOn'), onPress: requestPermission }
  if (permission !== 'denied') return null
  return {
    label: t('notifications.openSettings'),
    onPress: () => service.openSettings().catch(showErrorToast),
  }
}
