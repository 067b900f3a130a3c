import { randomUUID } from 'expo-crypto'
import type { Schemas } from '../../src/lib/api'
import { CREATED_AT, defineBuilder, WORKSPACE_ID } from './rows'

export const buildInvite = defineBuilder<Schemas['IssuedInviteResponse']>(() => ({
  id: randomUUID(),
  workspaceId: WORKSPACE_ID,
  email: 'noor@acme.example',
  role: 'member',
  partnerId: null,
  partnerName: null,
  projectIds: [],
  projects: [],
  inviterName: 'Mara Keller',
  createdAt: CREATED_AT,
  expiresAt: CREATED_AT,
  isExpired: false,
  link: 'https://liaise.test/invite?token=secret',
}))

export const buildReceivedInvite = defineBuilder<Schemas['ReceivedInviteResponse']>(() => ({
  id: randomUUID(),
  workspaceId: randomUUID(),
  workspaceName: 'Contoso',
  inviterName: 'Olivia Owner',
  email: 'mara@acme.example',
  role: 'guest',
  expiresAt: CREATED_AT,
}))
