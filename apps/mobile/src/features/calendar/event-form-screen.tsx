import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormScreen, PickerField, TextField } from '../../components'
import { useSaveRow } from '../../hooks/use-save-row'
import { useIsStaff } from '../../hooks/use-workspace'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { showMenu } from '../../stores/overlays'
import { EventCallField } from '../calls/event-calls'
import { useRequestPermission } from '../notifications/permission'
import type { CalendarEvent } from './event'
import { EventAudienceFields } from './event-audience-fields'
import { buildEventFields, getDefaultValues } from './event-form-values'
import { formatReminder, MINUTES_PER_DAY, MINUTES_PER_HOUR } from './format'
import { InstantField } from './instant-field'
import { type EventFields, useEventWriter } from './queries'

const REMINDER_CHOICES = [null, 5, 15, 30, MINUTES_PER_HOUR, MINUTES_PER_DAY, 7 * MINUTES_PER_DAY]
const constraints = fieldConstraints.EventCreate

function ReminderField({
  value,
  onChange,
}: {
  value: number | null
  onChange(value: number | null): void
}) {
  const { t } = useTranslation()
  const label = t('calendar.fields.reminder')
  const actions = REMINDER_CHOICES.map((minutes) => ({
    label: formatReminder(minutes),
    icon: minutes === null ? BellOff : Bell,
    isSelected: minutes === value,
    onPress: () => onChange(minutes),
  }))
  return (
    <PickerField
      label={label}
      value={formatReminder(value)}
      placeholder=""
      icon={Bell}
      onPress={() => showMenu({ title: label, actions })}
    />
  )
}

export function EventFormScreen({ route: { params }, navigation }: ScreenProps<'EventForm'>) {
  const { t } = useTranslation()
  const { event } = params
  const requestPermission = useRequestPermission()
  const defaultValues = getDefaultValues(params, useIsStaff())
  const form = useForm({ defaultValues })
  const { control } = form
  const writer = useEventWriter()
  // The server makes a moved event team only unless it is told the visibility that was shown.
  const updateEvent = (id: string, changes: Partial<EventFields>) =>
    writer.update(
      id,
      'projectId' in changes ? { ...changes, visibility: form.getValues('visibility') } : changes,
    )
  const { startsAt, endsAt, hasCall } = defaultValues
  const initialEvent = event && { ...event, startsAt, endsAt, hasCall }
  const saveEvent = useSaveRow({ ...writer, update: updateEvent }, initialEvent)

  /** The end moves with the start, unless it is not after the start as it was. */
  function changeStart(value: string) {
    const duration = Date.parse(form.getValues('endsAt')) - Date.parse(form.getValues('startsAt'))
    form.setValue('startsAt', value, { shouldDirty: true, shouldValidate: true })
    if (duration > 0) form.setValue('endsAt', new Date(Date.parse(value) + duration).toISOString())
    void form.trigger('endsAt')
  }

  function leaveForm(saved: CalendarEvent) {
    if (saved.reminderMinutes !== null) requestPermission()
    if (event) navigation.goBack()
    else navigation.replace('EventDetail', { eventId: saved.id })
  }

  return (
    <FormScreen
      title={t(event ? 'calendar.edit' : 'calendar.new')}
      form={form}
      onSubmit={(values) => saveEvent(buildEventFields(values))}
      onSaved={leaveForm}
      submitLabel={event ? undefined : t('calendar.create')}
    >
      <TextField
        control={control}
        name="title"
        label={t('calendar.fields.title')}
        constraints={constraints.title}
        autoFocus={!event}
      />
      <Controller
        control={control}
        name="startsAt"
        render={({ field, fieldState }) => (
          <InstantField
            name="start"
            label={t('calendar.fields.start.label')}
            value={field.value}
            onChange={changeStart}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="endsAt"
        rules={{
          validate: (value, values) =>
            Date.parse(value) > Date.parse(values.startsAt) ||
            t('errors.codes.end_not_after_start'),
        }}
        render={({ field, fieldState }) => (
          <InstantField
            name="end"
            label={t('calendar.fields.end.label')}
            value={field.value}
            onChange={(value) =>
              form.setValue('endsAt', value, { shouldDirty: true, shouldValidate: true })
            }
            error={fieldState.error?.message}
          />
        )}
      />
      <TextField
        control={control}
        name="location"
        label={t('calendar.fields.location')}
        placeholder={t('calendar.fields.locationPlaceholder')}
        constraints={constraints.location}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="hasCall"
        render={({ field }) => <EventCallField value={field.value} onChange={field.onChange} />}
      />
      <EventAudienceFields event={event} />
      <Controller
        control={control}
        name="reminderMinutes"
        render={({ field }) => <ReminderField value={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  )
}
