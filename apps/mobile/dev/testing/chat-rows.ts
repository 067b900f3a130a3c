import { randomUUID } from 'expo-crypto'
import type { Schemas } from '../../src/lib/api'
import { CREATED_AT, defineBuilder, PROJECT_ID, USER_ID, WORKSPACE_ID } from './rows'

export const CHANNEL_ID = '00000000-0000-4000-8000-000000000004'
export const OTHER_USER_ID = '00000000-0000-4000-8000-000000000005'

export const buildPerson = defineBuilder<Schemas['Person']>(() => ({
  userId: OTHER_USER_ID,
  displayName: 'Ada Lind',
  avatarUrl: null,
  role: 'member',
  isFormerMember: false,
}))

export const buildChannel = defineBuilder<Schemas['ChannelDetailResponse']>(() => ({
  id: CHANNEL_ID,
  workspaceId: WORKSPACE_ID,
  projectId: null,
  kind: 'group',
  name: 'Launch crew',
  displayName: 'Launch crew',
  otherPerson: null,
  createdBy: USER_ID,
  createdAt: CREATED_AT,
  lastActivityAt: CREATED_AT,
  lastMessage: null,
  unreadCount: 0,
  lastReadSequence: 0,
  lastReadAt: null,
  isMuted: false,
  isArchived: false,
  canSend: true,
  canEdit: true,
  canLeave: true,
  canDelete: true,
  memberCount: 2,
  guestCount: 0,
  guestPartnerNames: [],
}))

export const buildMessage = defineBuilder<Schemas['MessageResponse']>(() => ({
  id: randomUUID(),
  workspaceId: WORKSPACE_ID,
  channelId: CHANNEL_ID,
  sequence: 1,
  revision: 1,
  authorId: OTHER_USER_ID,
  author: buildPerson(),
  body: 'Hello',
  mentionedUserIds: [],
  mentions: [],
  attachmentIds: [],
  attachments: [],
  quote: null,
  reactions: [],
  createdAt: CREATED_AT,
  editedAt: null,
  deletedAt: null,
}))

export const buildFile = defineBuilder<Schemas['FileResponse']>(() => ({
  id: randomUUID(),
  workspaceId: WORKSPACE_ID,
  projectId: PROJECT_ID,
  channelId: null,
  messageId: null,
  name: 'Price list.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2048,
  width: null,
  height: null,
  hasThumbnail: false,
  status: 'ready',
  visibility: 'shared',
  uploaderId: OTHER_USER_ID,
  uploader: buildPerson(),
  uploadUrl: '/files/id/content',
  createdAt: CREATED_AT,
  canEdit: true,
  canChangeVisibility: true,
  canDelete: true,
}))
