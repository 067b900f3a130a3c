import { queryOptions, useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { api, type Schemas } from '../../lib/api'
import { useOutbox } from '../../lib/outbox'
import { ACCOUNT_KEY } from '../../lib/query'
import { useServices } from '../../services/context'
import { requestConfirmation } from '../../stores/overlays'
import { endSession, startSession } from './session'

export const accountQuery = queryOptions({
  queryKey: ACCOUNT_KEY,
  queryFn: ({ signal }) => api.get('/account', { signal }),
})

export function useAccount() {
  return useQuery(accountQuery)
}

export function useSignIn() {
  const services = useServices()
  return async (body: Schemas['SignInRequest']) =>
    startSession(services, await api.post('/auth/login', { body }))
}

export function useSignUp() {
  const services = useServices()
  return async (body: Schemas['SignUpRequest']) =>
    startSession(services, await api.post('/auth/signup', { body }))
}

/** Warns if there is unsent work. Resolves to false if the user then stays signed in. */
export function useSignOut(): () => Promise<boolean> {
  const { t } = useTranslation()
  const services = useServices()
  const outbox = useOutbox()

  return async () => {
    const count = outbox.items.length
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        title: t('profile.unsentWarning.title', { count }),
        message: t('profile.unsentWarning.message'),
        confirmLabel: t('profile.unsentWarning.confirm'),
        isDestructive: true,
      }))
    if (!isConfirmed) return false
    await outbox.erase()
    // Signing out works offline too. The auth session then expires on the server by itself.
    api.post('/auth/logout', {}).catch(() => undefined)
    await endSession(services)
    return true
  }
}
