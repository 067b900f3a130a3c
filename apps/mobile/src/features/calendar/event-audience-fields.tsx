import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { useFormContext, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Notice, VisibilityField } from '../../components'
import { useSession } from '../../hooks/use-session'
import { useIsStaff, useWorkspace } from '../../hooks/use-workspace'
import { requestConfirmation, showErrorToast } from '../../stores/overlays'
import type { Person } from '../people/queries'
import { ProjectField } from '../projects/project-field'
import { type Project, useProject } from '../projects/queries'
import type { CalendarEvent } from './event'
import { type EventFormValues, getEventVisibility } from './event-form-values'
import { PeopleField } from './people-field'
import { previewInvitation } from './queries'

const EDITED = { shouldDirty: true, shouldValidate: true }

/** The project, visibility and invitees, which depend on each other. */
export function EventAudienceFields({ event }: { event?: CalendarEvent }) {
  const { t } = useTranslation()
  const isStaff = useIsStaff()
  const workspaceId = useWorkspace().id
  const { userId } = useSession()
  const { control, setValue } = useFormContext<EventFormValues>()
  const { errors } = useFormState({ control })
  const [projectId, projectName, visibility, invitees] = useWatch({
    control,
    name: ['projectId', 'projectName', 'visibility', 'invitees'],
  })
  const isInternal = useProject(projectId).data?.type === 'internal'
  const [inviteeHint, setInviteeHint] = useState<string>()

  function setInvitees(people: Person[]) {
    setValue('invitees', people, EDITED)
    setValue(
      'inviteeIds',
      people.map((person) => person.userId),
      EDITED,
    )
    setInviteeHint(undefined)
  }

  /** A guest's invitation holds for one project, and for a shared event only. */
  function removeGuests() {
    const guests = invitees.filter(({ role }) => role === 'guest')
    if (guests.length === 0) return
    setInvitees(invitees.filter(({ role }) => role !== 'guest'))
    const names = guests.map(({ displayName }) => displayName).join(', ')
    setInviteeHint(t('calendar.fields.guestsRemoved', { names }))
  }

  function changeProject(project?: Project) {
    if ((project?.id ?? null) === projectId) return
    setValue('projectId', project?.id ?? null, EDITED)
    setValue('projectName', project?.name ?? null, EDITED)
    setValue('visibility', getEventVisibility(project, event, isStaff), EDITED)
    removeGuests()
  }

  function changeVisibility(value: EventFormValues['visibility']) {
    setValue('visibility', value, EDITED)
    if (value === 'staff_only') removeGuests()
  }

  async function confirmInvitation(person: Person): Promise<boolean> {
    if (!isStaff || person.role !== 'guest') return true
    const inviteeIds = [...invitees, person].map((invitee) => invitee.userId)
    const preview = await previewInvitation(workspaceId, { projectId, inviteeIds }).catch(
      showErrorToast,
    )
    if (!preview) return false
    const partners = preview.guests
      .find((guest) => guest.userId === person.userId)
      ?.otherPartnerNames.join(', ')
    const sentences = [
      t('calendar.preview.access'),
      partners && t('calendar.preview.partners', { partners }),
    ]
    return requestConfirmation({
      title: t('calendar.preview.title', { name: person.displayName }),
      message: sentences.filter(Boolean).join('\n\n'),
      confirmLabel: t('calendar.preview.confirm'),
    })
  }

  const projectlessHint = projectId ? undefined : t(`calendar.audience.${visibility}`)
  return (
    <>
      <ProjectField
        label={t('calendar.fields.project')}
        placeholder={t('calendar.fields.noProject')}
        value={projectId ? { id: projectId, name: projectName ?? '' } : null}
        onChange={changeProject}
        onClear={() => changeProject()}
        error={errors.projectId?.message}
      />
      {isStaff && !isInternal && (
        <VisibilityField
          value={visibility}
          onChange={changeVisibility}
          hint={projectlessHint}
          error={errors.visibility?.message}
        />
      )}
      {!isStaff && (
        <Notice
          message={projectlessHint ?? t('calendar.audience.project')}
          tone="muted"
          icon={Users}
        />
      )}
      <PeopleField
        label={t('calendar.fields.invitees')}
        placeholder={t('calendar.fields.noInvitees')}
        projectId={projectId}
        isShared={visibility === 'shared'}
        excludedId={event ? event.createdBy : userId}
        value={invitees}
        onChange={setInvitees}
        confirmAddition={confirmInvitation}
        hint={inviteeHint}
        error={errors.inviteeIds?.message}
      />
    </>
  )
}
