import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { fieldConstraints } from '../../lib/api'
import { countCodePoints } from '../../lib/text'
import { useServices } from '../../services/context'
import type { FileSource } from '../../services/files'
import { showErrorToast, showToast } from '../../stores/overlays'
import { pickFiles } from '../files/picking'
import { removeUploads, startUploads, useUploads } from '../files/uploads'
import { useSelf } from '../people/use-self'
import type { Channel } from './channel-queries'
import { EMPTY_DRAFT, getDraft, updateDraft, useDraft } from './drafts'
import { type MessageText, normalizeText } from './message'
import type { MessageWriter } from './message-writer'

const { body: BODY_LIMITS, attachmentIds: ATTACHMENT_LIMITS } = fieldConstraints.MessageCreate

/** The composer's state and commands. The draft is cleared only once the outbox holds its text. */
export function useComposer({ id: channelId, workspaceId }: Channel, writer: MessageWriter) {
  const { t } = useTranslation()
  const { files } = useServices()
  const author = useSelf()
  const draft = useDraft(channelId)
  const uploads = useUploads(channelId)
  const isSubmitting = useRef(false)
  const { edit } = draft
  const { body, mentions } = edit ?? draft
  const excessLength = countCodePoints(body.trim()) - BODY_LIMITS.maxLength
  const hasContent = body.trim() !== '' || (edit ? edit.hasAttachments : uploads.length > 0)
  const isUploaded = edit !== null || uploads.every(({ result }) => result)
  const canSubmit = hasContent && isUploaded && excessLength <= 0 && author !== null

  function changeText(changes: Partial<MessageText>): void {
    updateDraft(channelId, edit ? { edit: { ...edit, ...changes } } : changes)
  }

  async function saveDraft() {
    const text = normalizeText({ body, mentions })
    if (edit) {
      if (text.body !== edit.originalBody) await writer.editMessage(edit.messageId, text)
      updateDraft(channelId, { edit: null })
    } else if (author) {
      const attachments = uploads.flatMap(({ result }) => result ?? [])
      await writer.sendMessage({ ...text, author, attachments, quote: draft.quote })
      removeUploads(attachments.map(({ id }) => id))
      // What was typed while the outbox stored the message begins the next one.
      const currentBody = getDraft(channelId).body
      const remainingBody = currentBody.startsWith(body) ? currentBody.slice(body.length) : ''
      updateDraft(channelId, { ...EMPTY_DRAFT, body: remainingBody })
    }
  }

  async function submitDraft(): Promise<void> {
    if (isSubmitting.current) return
    isSubmitting.current = true
    await saveDraft().catch(showErrorToast)
    isSubmitting.current = false
  }

  async function attachFiles(source: FileSource): Promise<void> {
    const limit = ATTACHMENT_LIMITS.maxItems
    const maxCount = limit - uploads.length
    if (maxCount <= 0) {
      return showToast({ message: t('chat.composer.attachmentLimit', { limit }), tone: 'warning' })
    }
    startUploads(files, { workspaceId, channelId }, await pickFiles(files, source, { maxCount }))
  }

  return {
    draft,
    body,
    mentions,
    uploads,
    excessLength,
    canSubmit,
    changeText,
    submitDraft,
    attachFiles,
  }
}
