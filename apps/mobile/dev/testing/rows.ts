// Builders of API rows. Each takes the fields that matter to a test and fills in the rest.
import { randomUUID } from 'expo-crypto'
import type { Schemas } from '../../src/lib/api'

export const USER_ID = '00000000-0000-4000-8000-000000000001'
export const WORKSPACE_ID = '00000000-0000-4000-8000-000000000002'
export const PROJECT_ID = '00000000-0000-4000-8000-000000000003'
export const CREATED_AT = '2026-01-05T09:00:00Z'

export function defineBuilder<Row>(getDefaults: () => Row): (fields?: Partial<Row>) => Row {
  return (fields) => ({ ...getDefaults(), ...fields })
}

export const buildAccount = defineBuilder<Schemas['AccountResponse']>(() => ({
  id: USER_ID,
  email: 'mara@acme.example',
  isEmailConfirmed: true,
  displayName: 'Mara Keller',
  avatarUrl: null,
  createdAt: CREATED_AT,
}))

export const buildWorkspace = defineBuilder<Schemas['WorkspaceResponse']>(() => ({
  id: WORKSPACE_ID,
  name: 'Acme Ops',
  ownerId: USER_ID,
  role: 'owner',
  accessRevision: 0,
  createdAt: CREATED_AT,
}))

export const buildMember = defineBuilder<Schemas['MemberResponse']>(() => ({
  userId: randomUUID(),
  displayName: 'Ada Lind',
  avatarUrl: null,
  role: 'member',
  isFormerMember: false,
  email: 'ada@acme.example',
  partnerNames: [],
}))

export const buildPartner = defineBuilder<Schemas['PartnerResponse']>(() => ({
  id: randomUUID(),
  workspaceId: WORKSPACE_ID,
  name: 'Northwind Ltd',
  website: null,
  industry: null,
  tags: [],
  status: 'active',
  notes: '',
  relationshipOwnerId: null,
  contactIntervalDays: null,
  renewalDate: null,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
}))

export const buildProject = defineBuilder<Schemas['ProjectSummary']>(() => ({
  id: PROJECT_ID,
  workspaceId: WORKSPACE_ID,
  channelId: randomUUID(),
  name: 'Spring launch',
  description: '',
  type: 'external',
  keywords: [],
  customGroupId: null,
  partnerIds: [],
  partners: [],
  archived: false,
  createdAt: CREATED_AT,
  isMember: true,
  canEdit: true,
  canManage: true,
  completionPercent: null,
  overdueTaskCount: 0,
  memberCount: 0,
  members: [],
}))

export const buildTask = defineBuilder<Schemas['TaskResponse']>(() => ({
  id: randomUUID(),
  workspaceId: WORKSPACE_ID,
  projectId: PROJECT_ID,
  projectName: 'Spring launch',
  title: 'Send price list',
  description: '',
  assigneeId: null,
  assignee: null,
  creatorId: USER_ID,
  dueDate: null,
  priority: 'normal',
  status: 'todo',
  visibility: 'shared',
  completedAt: null,
  createdAt: CREATED_AT,
  sourceNoteId: null,
  sourceMessageId: null,
  sourceChannelId: null,
  commentCount: 0,
  canEdit: true,
  canChangeStatus: true,
  canDelete: true,
}))

export const buildPersonalDashboard = defineBuilder<Schemas['PersonalDashboard']>(() => ({
  assignedTaskCount: 0,
  openTaskCount: 0,
  overdueTaskCount: 0,
  upcomingEventCount: 0,
  completedByWeek: ['01-05', '01-12', '01-19', '01-26', '02-02', '02-09', '02-16', '02-23'].map(
    (day) => ({ weekStart: `2026-${day}`, taskCount: 0 }),
  ),
}))

export const buildProjectDashboard = defineBuilder<Schemas['ProjectDashboard']>(() => ({
  taskCountByStatus: { todo: 0, in_progress: 0, done: 0 },
  completionPercent: null,
  overdueTaskCount: 0,
  fileCount: 0,
  upcomingEvents: [],
}))
