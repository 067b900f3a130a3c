import Copy from 'lucide-react-native/icons/copy'
import ListPlus from 'lucide-react-native/icons/list-plus'
import Pencil from 'lucide-react-native/icons/pencil'
import Reply from 'lucide-react-native/icons/reply'
import Trash from 'lucide-react-native/icons/trash'
import { useMemo } from 'react'
import { useSession } from '../../hooks/use-session'
import { t } from '../../i18n'
import { fieldConstraints } from '../../lib/api'
import { copyText } from '../../lib/clipboard'
import { playSelectionHaptic } from '../../lib/haptics'
import { useAppNavigation } from '../../lib/navigation'
import { useOutbox } from '../../lib/outbox'
import { closeMenu, requestConfirmation, showErrorToast, showMenu } from '../../stores/overlays'
import { type Project, useProject } from '../projects/queries'
import type { TaskFormParams } from '../tasks/task-form-values'
import type { Channel } from './channel-queries'
import { updateDraft } from './drafts'
import { createQuote, type Message, truncateText } from './message'
import { createMessageWriter, type MessageWriter } from './message-writer'
import { ReactionPicker } from './reaction-picker'
import { stopEditing } from './stop-editing'

type Context = {
  writer: MessageWriter
  userId: string
  canSend: boolean
  project: Project | undefined
  openTaskForm(params: TaskFormParams): void
}

export type MessageActions = ReturnType<typeof createMessageActions>

function getTaskParams({ id, body }: Message, project: Project | undefined): TaskFormParams {
  const [firstLine = ''] = body.trim().split('\n')
  const title = truncateText(firstLine, fieldConstraints.TaskCreate.title.maxLength)
  return {
    project: project?.archived ? undefined : project,
    draft: {
      title,
      description: title === body ? '' : body,
      source: { sourceMessageId: id },
      sharedWithProjectId: project?.id,
    },
  }
}

async function startReplying(message: Message): Promise<void> {
  if (await stopEditing(message.channelId))
    updateDraft(message.channelId, { quote: createQuote(message) })
}

async function startEditing({
  id,
  channelId,
  body,
  mentions,
  attachments,
}: Message): Promise<void> {
  if (!(await stopEditing(channelId))) return
  const hasAttachments = attachments.length > 0
  updateDraft(channelId, {
    edit: { messageId: id, body, mentions, originalBody: body, hasAttachments },
  })
}

function createMessageActions({ writer, userId, canSend, project, openTaskForm }: Context) {
  function toggleReaction(message: Message, emoji: string): void {
    playSelectionHaptic()
    writer.toggleReaction(message, emoji, userId).catch(showErrorToast)
  }

  async function confirmDeletion({ id }: Message) {
    const isConfirmed = await requestConfirmation({
      title: t('chat.message.deleteTitle'),
      message: t('chat.message.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) await writer.deleteMessage(id).catch(showErrorToast)
  }

  async function confirmDiscard({ id }: Message): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('offline.unsent.discardTitle'),
      message: t('offline.unsent.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    })
    if (isConfirmed) await writer.discardFailedWrites(id).catch(showErrorToast)
  }

  function showMessageMenu(message: Message): void {
    const canRespond = canSend && !message.isUnsent
    const canChange = message.authorId === userId && (canSend || message.isUnsent)
    const hasText = message.body !== ''
    if (message.deletedAt || !(canRespond || canChange || hasText)) return
    playSelectionHaptic()
    showMenu({
      header: canRespond && (
        <ReactionPicker
          selectedEmojis={message.reactions
            .filter(({ userIds }) => userIds.includes(userId))
            .map(({ emoji }) => emoji)}
          onSelect={(emoji) => {
            closeMenu()
            toggleReaction(message, emoji)
          }}
        />
      ),
      actions: [
        canRespond && {
          label: t('chat.message.reply'),
          icon: Reply,
          onPress: () => startReplying(message),
        },
        hasText && {
          label: t('chat.message.copy'),
          icon: Copy,
          onPress: () => copyText(message.body),
        },
        hasText &&
          !message.isUnsent && {
            label: t('chat.message.createTask'),
            icon: ListPlus,
            onPress: () => openTaskForm(getTaskParams(message, project)),
          },
        canChange &&
          canSend && {
            label: t('chat.message.edit'),
            icon: Pencil,
            onPress: () => startEditing(message),
          },
        canChange && {
          label: t('chat.message.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmDeletion(message),
        },
      ],
    })
  }

  return { writer, userId, canSend, toggleReaction, confirmDiscard, showMessageMenu }
}

/** Keeps its identity when the channel's read state changes, so that rows stay memoized. */
export function useMessageActions(channel: Channel): MessageActions {
  const { id, workspaceId, displayName, canSend } = channel
  const { userId } = useSession()
  const outbox = useOutbox()
  const navigation = useAppNavigation()
  const project = useProject(channel.projectId).data
  return useMemo(
    () =>
      createMessageActions({
        writer: createMessageWriter(outbox, { id, workspaceId, displayName }),
        openTaskForm: (params) => navigation.navigate('TaskForm', params),
        userId,
        canSend,
        project,
      }),
    [outbox, navigation, id, workspaceId, displayName, userId, canSend, project],
  )
}
