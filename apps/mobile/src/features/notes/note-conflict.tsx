import GitMerge from 'lucide-react-native/icons/git-merge'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, Card, Notice, QueryContent, ScrollContent, Section, Text } from '../../components'
import { useOutbox } from '../../lib/outbox'
import { requestConfirmation, showErrorToast } from '../../stores/overlays'
import { spacing } from '../../theme'
import { mergeTexts } from './lines'
import type { Note } from './note'
import { resolveConflict } from './note-writer'
import { formatNoteTitle } from './operations'
import type { NoteEditor } from './use-note-editor'

type VersionProps = { side: 'mine' | 'theirs'; note: Note; onKeep?(): void }

function Version({ side, note, onKeep }: VersionProps) {
  const { t } = useTranslation()
  return (
    <Section
      title={t(`notes.conflict.${side}.title`)}
      action={onKeep && { label: t(`notes.conflict.${side}.keep`), onPress: onKeep }}
    >
      <Card style={styles.version}>
        <Text variant="rowTitle" selectable>
          {formatNoteTitle(note)}
        </Text>
        <Text selectable>{note.body}</Text>
      </Card>
    </Section>
  )
}

/** Applies to `theirs` the links that the user's unsent saves changed. */
function applyOwnLinks(theirs: Note, mine: Note, { writes }: NoteEditor): Note {
  const changes = writes.at(-1)?.payload.changes ?? {}
  const { projectId, projectName, eventId, eventTitle, attendees, attendeeIds, visibility } = mine
  return {
    ...theirs,
    ...('title' in changes && { title: mine.title }),
    ...('projectId' in changes && { projectId, projectName }),
    ...('eventId' in changes && { eventId, eventTitle }),
    ...('attendeeIds' in changes && { attendees, attendeeIds }),
    ...('visibility' in changes && { visibility }),
  }
}

/** Shows both texts. The user's stays in the outbox until they have chosen. */
export function NoteConflict({ editor, mine }: { editor: NoteEditor; mine: Note }) {
  const { t } = useTranslation()
  const outbox = useOutbox()
  const { query } = editor
  const { refetch } = query
  useEffect(() => void refetch(), [refetch])
  // A cached copy that is no newer than the user's is not the other version.
  const theirs = query.data && query.data.revision > mine.revision ? query.data : undefined
  // A save that is under way cannot be replaced.
  const canChoose =
    theirs && editor.status === 'failed' && !editor.writes.some(({ isAttempted }) => isAttempted)

  async function keepVersion(choice: 'mine' | 'theirs' | 'both') {
    if (!theirs) return
    const isConfirmed =
      choice === 'both' ||
      (await requestConfirmation({
        title: t(`notes.conflict.${choice}.question`),
        message: t(`notes.conflict.${choice}.loss`),
        confirmLabel: t(`notes.conflict.${choice}.keep`),
        isDestructive: true,
      }))
    if (!isConfirmed) return
    const linked = applyOwnLinks(theirs, mine, editor)
    const versions = {
      theirs,
      mine: { ...linked, title: mine.title, body: mine.body },
      both: { ...linked, body: mergeTexts(theirs.body, mine.body) },
    }
    await resolveConflict(outbox, theirs, versions[choice]).catch(showErrorToast)
  }

  return (
    <ScrollContent>
      <Notice message={t('notes.conflict.message')} tone="warning" icon={GitMerge} />
      <Button
        label={t('notes.conflict.keepBoth')}
        disabled={!canChoose}
        onPress={() => keepVersion('both')}
      />
      <Version side="mine" note={mine} onKeep={canChoose ? () => keepVersion('mine') : undefined} />
      <QueryContent query={{ ...query, data: theirs }}>
        {(note) => (
          <Version
            side="theirs"
            note={note}
            onKeep={canChoose ? () => keepVersion('theirs') : undefined}
          />
        )}
      </QueryContent>
    </ScrollContent>
  )
}

const styles = StyleSheet.create({ version: { gap: spacing.sm } })
