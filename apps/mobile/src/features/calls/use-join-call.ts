import { useTranslation } from 'react-i18next'
import { useServices } from '../../services/context'
import { requestConfirmation } from '../../stores/overlays'
import { type CallRequest, joinCall, requestCallScreen, useCallStore } from './call-store'
import { type CallListItem, getCallParent, loadCall } from './queries'

export function buildJoinRequest(call: CallListItem): CallRequest {
  return {
    parent: getCallParent(call),
    mode: call.mode,
    fetchCall: () => loadCall(call),
  }
}

export function useIsInCall(parentId: string): boolean {
  return useCallStore(({ active }) => active?.request.parent.id === parentId)
}

/** Returns to the call if the user is in it already, and asks before leaving another one. */
export function useJoinCall(): (request: CallRequest) => Promise<void> {
  const { t } = useTranslation()
  const { calls } = useServices()
  return async (request) => {
    const { active } = useCallStore.getState()
    if (active?.request.parent.id === request.parent.id) return requestCallScreen()
    const isConfirmed =
      !active ||
      (await requestConfirmation({
        title: t('calls.change.title'),
        message: t('calls.change.message'),
        confirmLabel: t('calls.change.confirm'),
      }))
    if (isConfirmed) joinCall(calls, request)
  }
}
