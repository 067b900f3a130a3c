import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Button,
  CardList,
  EmptyState,
  Header,
  IconButton,
  IconTile,
  loadNextPage,
  Row,
  RowGroup,
  Screen,
  Section,
  SyncBadge,
  Text,
  Touchable,
  VisibilityBadge,
} from '../../components'
import { formatDay } from '../../lib/dates'
import { useAppNavigation } from '../../lib/navigation'
import { joinCaption } from '../../lib/text'
import { spacing } from '../../theme'
import type { CalendarEvent } from '../calendar/event'
import type { Project } from '../projects/queries'
import type { NoteSummary } from './note'
import { formatNoteTitle } from './operations'
import { useNotes } from './queries'

function NoteRow({ note, showsProject }: { note: NoteSummary; showsProject?: boolean }) {
  const navigation = useAppNavigation()
  return (
    <Touchable
      onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
      style={styles.row}
    >
      <Text variant="rowTitle" numberOfLines={2}>
        {formatNoteTitle(note)}
      </Text>
      {note.excerpt ? (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {note.excerpt}
        </Text>
      ) : null}
      <View style={styles.details}>
        <Text variant="label" color="muted" numberOfLines={1} style={styles.origin}>
          {joinCaption(
            formatDay(new Date(note.updatedAt)),
            showsProject ? note.projectName : note.author?.displayName,
          )}
        </Text>
        <SyncBadge state={note.syncState} />
        <VisibilityBadge visibility={note.visibility} />
      </View>
    </Touchable>
  )
}

function useOpenNewNote(project: Project | undefined): () => void {
  const navigation = useAppNavigation()
  return () =>
    navigation.navigate('NoteEditor', {
      project: project && { id: project.id, name: project.name },
    })
}

export function NewNoteButton({ project }: { project?: Project }) {
  const { t } = useTranslation()
  return (
    <IconButton
      icon={Plus}
      variant="create"
      label={t('notes.new')}
      onPress={useOpenNewNote(project)}
    />
  )
}

/** A project's notes or, without `project`, those that the user wrote or attended. */
export function NoteList({ project }: { project?: Project }) {
  const { t } = useTranslation()
  const openNewNote = useOpenNewNote(project)
  const notes = useNotes(project ? { projectId: project.id } : { mine: true })
  return (
    <CardList
      query={notes}
      items={notes.data}
      getKey={({ id }) => id}
      renderItem={(note) => <NoteRow note={note} showsProject={!project} />}
      empty={
        <EmptyState
          icon={NotebookText}
          title={t('notes.empty.title')}
          message={t('notes.empty.message')}
          action={!project?.archived && { label: t('notes.take'), onPress: openNewNote }}
        />
      }
    />
  )
}

export function MyNotesScreen() {
  const { t } = useTranslation()
  return (
    <Screen header={<Header title={t('notes.mine')} actions={<NewNoteButton />} />}>
      <NoteList />
    </Screen>
  )
}

/** The notes that are linked to an event, and the way to start one. */
export function EventNotes({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const notes = useNotes({ eventId: event.id })
  const { id, title, projectId, projectName, creator, invitees = [] } = event
  // `canFollow` is false in an archived project, which takes no new notes either.
  if (!event.canFollow && !notes.data?.length) return null

  const openNewNote = () =>
    navigation.navigate('NoteEditor', {
      title,
      event: { id, title },
      project: projectId ? { id: projectId, name: projectName ?? '' } : undefined,
      attendees: [...(creator ? [creator] : []), ...invitees].filter(
        (person) => !person.isFormerMember,
      ),
    })

  return (
    <Section title={t('notes.linked')}>
      <RowGroup>
        {notes.data?.map((note) => (
          <NoteRow key={note.id} note={note} />
        ))}
        {notes.hasNextPage && (
          <Button
            label={t('calendar.showMore')}
            variant="ghost"
            onPress={() => loadNextPage(notes)}
          />
        )}
        {event.canFollow && (
          <Row
            title={t('notes.take')}
            titleColor="primary"
            leading={<IconTile icon={NotebookPen} />}
            onPress={openNewNote}
          />
        )}
      </RowGroup>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  details: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
  },
  origin: { flex: 1 },
})
