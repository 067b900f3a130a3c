import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, TextInput, View } from 'react-native'
import { IconButton, Text, useFieldStyles } from '../../components'
import { useTheme } from '../../theme'
import { SourcePanel } from '../files/source-panel'
import { UploadRow } from '../files/upload-row'
import type { Person } from '../people/queries'
import type { Channel } from './channel-queries'
import { useComposerStyles } from './composer-styles'
import { ComposerTarget } from './composer-target'
import { subscribeToDraftTarget } from './drafts'
import { MentionSuggestions } from './mention-suggestions'
import { completeMention, findMentionQuery } from './message-text'
import type { MessageWriter } from './message-writer'
import { announceTyping } from './typing'
import { useComposer } from './use-composer'

/** It alone subscribes to the draft, so typing renders nothing outside it. */
export function Composer({ channel, writer }: { channel: Channel; writer: MessageWriter }) {
  const { t } = useTranslation()
  const styles = useComposerStyles()
  const fieldStyles = useFieldStyles()
  const { colors, isDark } = useTheme()
  const composer = useComposer(channel, writer)
  const { body, mentions, uploads, excessLength } = composer
  const isEditing = composer.draft.edit !== null
  const inputRef = useRef<TextInput>(null)
  const [isPanelOpen, setIsPanelOpen] = useState(false)
  // The cursor is kept as its distance from the end, which completing a mention does not change.
  const [suffixLength, setSuffixLength] = useState(0)
  const latestBody = useRef(body)
  latestBody.current = body
  const cursorIndex = Math.max(body.length - suffixLength, 0)
  const mentionQuery = findMentionQuery(body, cursorIndex)

  useEffect(() => subscribeToDraftTarget(channel.id, () => inputRef.current?.focus()), [channel.id])

  function changeBody(text: string) {
    latestBody.current = text
    composer.changeText({ body: text })
    if (text && !isEditing) announceTyping(channel.id)
  }

  function addMention(person: Person) {
    composer.changeText({
      body: completeMention(body, cursorIndex, person.displayName),
      mentions: [...mentions.filter(({ userId }) => userId !== person.userId), person],
    })
    inputRef.current?.focus()
  }

  function togglePanel() {
    Keyboard.dismiss()
    setIsPanelOpen(!isPanelOpen)
  }

  return (
    <View style={styles.composer}>
      {mentionQuery !== undefined && (
        <MentionSuggestions channelId={channel.id} search={mentionQuery} onSelect={addMention} />
      )}
      <ComposerTarget channelId={channel.id} draft={composer.draft} />
      {uploads.length > 0 && !isEditing && (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.panel}>
          {uploads.map((upload) => (
            <UploadRow key={upload.id} upload={upload} />
          ))}
        </ScrollView>
      )}
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="danger" style={styles.note}>
          {t('chat.composer.tooLong', { count: excessLength })}
        </Text>
      )}
      <View style={styles.capsule}>
        {!isEditing && (
          <IconButton
            icon={isPanelOpen ? X : Plus}
            label={t('chat.composer.attach')}
            aria-expanded={isPanelOpen}
            onPress={togglePanel}
            requiresConnection={!isPanelOpen}
          />
        )}
        <TextInput
          ref={inputRef}
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          value={body}
          onChangeText={changeBody}
          onSelectionChange={({ nativeEvent }) =>
            setSuffixLength(Math.max(latestBody.current.length - nativeEvent.selection.end, 0))
          }
          onFocus={() => setIsPanelOpen(false)}
          multiline
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          style={[fieldStyles.input, styles.input]}
        />
        <IconButton
          icon={isEditing ? Check : ArrowUp}
          variant="primary"
          label={t(isEditing ? 'common.save' : 'chat.composer.send')}
          disabled={!composer.canSubmit}
          onPress={composer.submitDraft}
        />
      </View>
      {isPanelOpen && (
        <SourcePanel
          onSelect={(source) => {
            setIsPanelOpen(false)
            void composer.attachFiles(source)
          }}
        />
      )}
    </View>
  )
}
