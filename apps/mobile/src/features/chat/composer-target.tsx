import Pencil from 'lucide-react-native/icons/pencil'
import Reply from 'lucide-react-native/icons/reply'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, IconButton, Text } from '../../components'
import { getPersonName } from '../people/person-name'
import { useComposerStyles } from './composer-styles'
import { type Draft, updateDraft } from './drafts'
import { summarizeContent } from './message'
import { stopEditing } from './stop-editing'

/** The message that the composer is editing or replying to. */
export function ComposerTarget({ channelId, draft }: { channelId: string; draft: Draft }) {
  const { t } = useTranslation()
  const styles = useComposerStyles()
  const { edit, quote } = draft
  if (!edit && !quote) return null

  const reply = edit ? null : quote
  return (
    <View style={[styles.panel, styles.target]}>
      <Icon icon={reply ? Reply : Pencil} color="primary" size="sm" />
      <View style={styles.targetText}>
        <Text variant="label" color="primary" numberOfLines={1}>
          {reply
            ? t('chat.composer.replying', { name: getPersonName(reply.author) })
            : t('chat.composer.editing')}
        </Text>
        {reply && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {summarizeContent(reply.body, reply.attachmentCount)}
          </Text>
        )}
      </View>
      <IconButton
        icon={X}
        variant="plain"
        label={t(reply ? 'chat.composer.cancelReply' : 'chat.composer.cancelEdit')}
        onPress={() => (reply ? updateDraft(channelId, { quote: null }) : stopEditing(channelId))}
      />
    </View>
  )
}
