import { queryOptions, useQuery } from '@tanstack/react-query'
import { api, type Schemas } from '../../lib/api'
import { useOutbox } from '../../lib/outbox'
import { ACCOUNT_KEY, queryClient } from '../../lib/query'
import { useServices } from '../../services/context'
import { useServerUrl } from '../../stores/session'
import { useCurrentServerLink } from '../invites/pending-link'
import { receivedInvitesQuery } from '../invites/queries'
import { startSession } from './session'
import { confirmSignOut, signOut } from './sign-out'

export const accountQuery = queryOptions({
  queryKey: ACCOUNT_KEY,
  queryFn: ({ signal }) => api.get('/account', { signal }),
})

export function useAccount() {
  return useQuery(accountQuery)
}

export function useServerSettings() {
  const serverUrl = useServerUrl()
  return useQuery({
    queryKey: ['account', 'server', serverUrl],
    queryFn: ({ signal }) => api.get('/server', { signal }),
    enabled: serverUrl !== '',
  })
}

/** True until the server says otherwise. A request that needs mail is then refused with a reason. */
export function useCanSendMail(): boolean {
  return useServerSettings().data?.isMailConfigured !== false
}

export function useNeedsEmailConfirmation(): boolean {
  return useAccount().data?.isEmailConfirmed === false
}

export function useSignIn() {
  const services = useServices()
  return async (fields: Schemas['SignInRequest']) => {
    const body = { ...fields, deviceName: services.deviceName }
    await startSession(services, await api.post('/auth/login', { body }))
  }
}

export function useSignUp() {
  const services = useServices()
  const inviteToken = useCurrentServerLink()?.token
  return async (fields: Schemas['SignUpRequest']) => {
    const body = { ...fields, inviteToken, deviceName: services.deviceName }
    await startSession(services, await api.post('/auth/signup', { body }))
  }
}

export function useSignOut(): () => Promise<void> {
  const services = useServices()
  const outbox = useOutbox()
  return async () => {
    if (await confirmSignOut(outbox)) await signOut(services, outbox)
  }
}

export function requestPasswordReset(body: Schemas['PasswordResetRequest']): Promise<void> {
  return api.post('/auth/password-reset', { body })
}

export function requestConfirmationCode(): Promise<Schemas['MailResponse']> {
  return api.post('/account/email-confirmation', {})
}

export async function confirmEmail(code: string): Promise<void> {
  const account = await api.post('/account/email-confirmation/complete', { body: { code } })
  queryClient.setQueryData(ACCOUNT_KEY, account)
  void queryClient.invalidateQueries(receivedInvitesQuery)
}
