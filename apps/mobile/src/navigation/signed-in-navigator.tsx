import { useEffect, useState } from 'react'
import { NotificationOpener } from '../features/notifications/notification-opener'
import { WorkspacePrefetcher } from '../features/offline/workspace-prefetcher'
import { useSelectedWorkspace } from '../features/workspaces/queries'
import { SessionContext } from '../hooks/use-session'
import { WorkspaceContext } from '../hooks/use-workspace'
import { type Outbox, OutboxContext } from '../lib/outbox'
import { useServices } from '../services/context'
import type { Session } from '../stores/session'
import { startAccountRuntime } from './account-runtime'
import { ACCOUNT_SCREENS, WORKSPACE_SCREENS } from './registry'
import { StackNavigator } from './stack-navigator'

function WorkspaceNavigator() {
  const workspace = useSelectedWorkspace()
  if (!workspace) return <StackNavigator screens={ACCOUNT_SCREENS} />
  // A guest has fewer screens than staff, so becoming one starts a new history.
  const key = `${workspace.id}/${workspace.role === 'guest'}`
  return (
    <WorkspaceContext value={workspace}>
      <StackNavigator key={key} screens={WORKSPACE_SCREENS}>
        <NotificationOpener />
        <WorkspacePrefetcher />
      </StackNavigator>
    </WorkspaceContext>
  )
}

export function SignedInNavigator({ session }: { session: Session }) {
  const services = useServices()
  const [outbox, setOutbox] = useState<Outbox | null>(null)
  useEffect(() => startAccountRuntime(session, services, setOutbox), [session, services])
  if (!outbox) return null
  return (
    <SessionContext value={session}>
      <OutboxContext value={outbox}>
        <WorkspaceNavigator />
      </OutboxContext>
    </SessionContext>
  )
}
