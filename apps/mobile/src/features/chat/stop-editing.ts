import { t } from '../../i18n'
import { requestConfirmation } from '../../stores/overlays'
import { getDraft, updateDraft } from './drafts'

/** Ends the channel's edit, if any. Resolves to false if the user keeps its changed text. */
export async function stopEditing(channelId: string): Promise<boolean> {
  const { edit } = getDraft(channelId)
  if (!edit) return true
  const isConfirmed =
    edit.body === edit.originalBody ||
    (await requestConfirmation({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.discardChanges.keep'),
      isDestructive: true,
    }))
  if (isConfirmed) updateDraft(channelId, { edit: null })
  return isConfirmed
}
