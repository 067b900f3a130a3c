import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Lock from 'lucide-react-native/icons/lock'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, IconTile, Row, RowGroup, VisibilityField } from '../../components'
import { useIsStaff } from '../../hooks/use-workspace'
import { joinCaption } from '../../lib/text'
import { spacing } from '../../theme'
import { formatPeople, PeopleField } from '../calendar/people-field'
import { ProjectField } from '../projects/project-field'
import { type Project, useProject } from '../projects/queries'
import { EventField } from './event-field'
import { buildAttendeeFields, type Note } from './note'

type Props = { note: Note; onChange(fields: Partial<Note>): void }

function LinkFields({ note, onChange }: Props) {
  const { t } = useTranslation()
  const isStaff = useIsStaff()
  const { projectId, visibility } = note
  const isInternal = useProject(projectId).data?.type === 'internal'

  /** A note that staff move is team only until they share it again. */
  function changeProject(project?: Project) {
    if ((project?.id ?? null) === projectId) return
    onChange({
      projectId: project?.id ?? null,
      projectName: project?.name ?? null,
      visibility: isStaff ? 'staff_only' : 'shared',
    })
  }

  return (
    <View style={styles.fields}>
      {note.canChangeAudience && (
        <ProjectField
          label={t('calendar.fields.project')}
          placeholder={t('calendar.fields.noProject')}
          value={projectId ? { id: projectId, name: note.projectName ?? '' } : null}
          onChange={changeProject}
          onClear={note.canClearProject ? () => changeProject() : undefined}
        />
      )}
      <EventField note={note} onChange={onChange} />
      {note.canChangeAudience && (
        <PeopleField
          label={t('notes.fields.attendees')}
          placeholder={t('calendar.fields.noInvitees')}
          projectId={projectId}
          // Attending shares nothing by itself, so guests can be listed on a team only note.
          isShared
          value={note.attendees}
          onChange={(attendees) => onChange(buildAttendeeFields(attendees))}
        />
      )}
      {note.canChangeAudience && isStaff && !isInternal && (
        <VisibilityField
          value={visibility}
          onChange={(value) => onChange({ visibility: value })}
          hint={projectId ? undefined : t(`notes.audience.${visibility}`)}
        />
      )}
    </View>
  )
}

/** States who reads the note and what it is linked to, and expands into the fields for both. */
export function NoteLinks({ note, onChange }: Props) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const isShared = note.visibility === 'shared'
  const title = joinCaption(
    t(`common.visibility.${note.visibility}`),
    note.projectName ?? t('calendar.fields.noProject'),
  )
  const caption = joinCaption(note.eventTitle, formatPeople(note.attendees))
  return (
    <RowGroup>
      <Row
        title={title}
        caption={caption || (note.canEdit && t('notes.fields.linksHint'))}
        leading={
          <IconTile icon={isShared ? Users : Lock} tone={isShared ? 'warning' : 'primary'} />
        }
        trailing={
          note.canEdit && <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" />
        }
        aria-expanded={isExpanded}
        onPress={note.canEdit ? () => setIsExpanded(!isExpanded) : undefined}
      />
      {isExpanded && note.canEdit && <LinkFields note={note} onChange={onChange} />}
    </RowGroup>
  )
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg, padding: spacing.lg } })
