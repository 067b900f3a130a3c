import { queryOptions, useQuery } from '@tanstack/react-query'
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

export function useNotificationPermission() {
  const service = useServices().notifications
  const query = createPermissionQuery(service)
  const permission = useQuery(query).data

  /** Shows the system's prompt, unless the user has already decided. */
  function requestPermission(): void {
    if (permission !== 'undetermined') return
    service
      .requestPermission()
      .then((result) => queryClient.setQueryData(query.queryKey, result), showErrorToast)
  }

  return {
    permission,
    isOff: permission === 'denied' || permission === 'undetermined',
    requestPermission,
    openSettings: () => service.openSettings().catch(showErrorToast),
  }
}
