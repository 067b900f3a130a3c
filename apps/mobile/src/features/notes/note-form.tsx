import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { Notice, Text } from '../../components'
import { fieldConstraints, getErrorMessage } from '../../lib/api'
import { validateText } from '../../lib/forms/validation'
import { useOutbox } from '../../lib/outbox'
import { showErrorToast } from '../../stores/overlays'
import { createStyles, size, spacing, typography, useTheme } from '../../theme'
import { getLineAtCursor } from './lines'
import type { Note } from './note'
import { NoteLinks } from './note-links'
import { NoteTasks, TASK_BAR_HEIGHT, TaskBar } from './note-tasks'
import { formatNoteTitle } from './operations'
import type { NoteEditor } from './use-note-editor'

const BODY_MIN_HEIGHT = 200
const constraints = fieldConstraints.NoteCreate

function FieldError({ message }: { message: string | undefined }) {
  return message ? <Notice message={message} /> : null
}

export function NoteForm({ editor, note }: { editor: NoteEditor; note: Note }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const outbox = useOutbox()
  const { colors, isDark } = useTheme()
  const bodyRef = useRef<TextInput>(null)
  const [cursorIndex, setCursorIndex] = useState<number>()
  const failure = editor.writes.find((write) => write.failure)?.failure
  const isNew = editor.status === 'new'
  const inputProps = {
    multiline: true,
    scrollEnabled: false,
    placeholderTextColor: colors.muted,
    cursorColor: colors.primary,
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: 2,
    textAlignVertical: 'top',
  } as const

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={TASK_BAR_HEIGHT + spacing.section}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {failure && (
          <Notice
            message={getErrorMessage(failure)}
            action={{
              label: t('common.retry'),
              onPress: () => outbox.retry(note.id).catch(showErrorToast),
            }}
          />
        )}
        {note.canEdit ? (
          <TextInput
            {...inputProps}
            aria-label={t('notes.fields.title')}
            placeholder={t('notes.fields.title')}
            value={note.title}
            onChangeText={(title) => editor.changeNote({ title: title.replace(/\n/g, ' ') })}
            autoFocus={isNew && !note.title}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => bodyRef.current?.focus()}
            style={[styles.input, styles.title]}
          />
        ) : (
          <Text role="heading" variant="title" selectable style={styles.text}>
            {formatNoteTitle(note)}
          </Text>
        )}
        <FieldError message={validateText(note.title, constraints.title)} />
        <NoteLinks note={note} onChange={editor.changeNote} />
        {note.canEdit ? (
          <TextInput
            {...inputProps}
            ref={bodyRef}
            aria-label={t('notes.fields.body')}
            placeholder={t('notes.fields.bodyPlaceholder')}
            value={note.body}
            onChangeText={(body) => editor.changeNote({ body })}
            onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.start)}
            autoFocus={isNew && Boolean(note.title)}
            style={[styles.input, styles.body]}
          />
        ) : (
          <View style={styles.text}>
            <Text selectable>{note.body}</Text>
          </View>
        )}
        {/* Code points are counted only for a body that can be over the limit. */}
        {note.body.length > constraints.body.maxLength && (
          <FieldError message={validateText(note.body, constraints.body)} />
        )}
        <NoteTasks noteId={note.id} isStored={editor.isStored} />
      </KeyboardAwareScrollView>
      {note.canEdit && (
        <TaskBar
          note={note}
          line={cursorIndex === undefined ? '' : getLineAtCursor(note.body, cursorIndex)}
          saveInput={editor.saveInput}
        />
      )}
    </>
  )
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0, paddingBottom: spacing.hero },
  text: { padding: spacing.xs },
  input: { padding: spacing.xs, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
  title: { ...typography.title, minHeight: size.touchTarget, paddingTop: spacing.sm },
  body: { ...typography.body, minHeight: BODY_MIN_HEIGHT },
}))
