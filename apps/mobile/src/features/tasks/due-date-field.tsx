import Calendar from 'lucide-react-native/icons/calendar'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PickerField } from '../../components'
import { formatCalendarDate, parseCalendarDate } from '../../lib/dates'
import { useServices } from '../../services/context'
import { formatDueDate } from './format'

type Props = { value: string | null; onChange(dueDate: string | null): void }

export function DueDateField({ value, onChange }: Props) {
  const { t } = useTranslation()
  const { DateTimePicker } = useServices()
  const [pickerValue, setPickerValue] = useState(() => new Date())
  const [isOpen, setIsOpen] = useState(false)
  const label = t('tasks.fields.dueDate')

  function openPicker() {
    setPickerValue(value ? parseCalendarDate(value) : new Date())
    setIsOpen(true)
  }

  return (
    <>
      <PickerField
        label={label}
        value={value && formatDueDate({ dueDate: value })}
        placeholder={t('tasks.noDueDate')}
        icon={Calendar}
        onPress={openPicker}
        onClear={() => onChange(null)}
      />
      <DateTimePicker
        title={label}
        mode="date"
        isOpen={isOpen}
        value={pickerValue}
        onConfirm={(date) => {
          setIsOpen(false)
          onChange(formatCalendarDate(date))
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
