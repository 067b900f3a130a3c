import type { Screens } from '../../lib/navigation'
import { InviteFormScreen } from './invite-form-screen'
import { PasteInviteScreen } from './paste-invite-screen'
import { PendingInvitesScreen } from './pending-invites-screen'

declare module '../../lib/navigation' {
  interface RouteParams {
    InviteForm: { partner?: { id: string; name: string }; email?: string }
    PendingInvites: undefined
    PasteInvite: undefined
  }
}

/** Reachable with or without an account. */
export const inviteLinkScreens: Screens = { PasteInvite: PasteInviteScreen }

export const inviteScreens: Screens = {
  InviteForm: InviteFormScreen,
  PendingInvites: PendingInvitesScreen,
}
