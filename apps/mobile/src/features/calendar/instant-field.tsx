import { startOfMinute } from 'date-fns/startOfMinute'
import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Field, type FieldProps, Icon, Text, Touchable, useFieldStyles } from '../../components'
import { formatDay, formatTime } from '../../lib/dates'
import { useServices } from '../../services/context'
import { spacing } from '../../theme'

const PARTS = [
  { mode: 'date', icon: Calendar, formatValue: formatDay },
  { mode: 'time', icon: Clock, formatValue: formatTime },
] as const

type Props = FieldProps & {
  name: 'start' | 'end'
  /** An ISO instant, shown and picked in the device's time zone. */
  value: string
  onChange(value: string): void
}

export function InstantField({ name, value, onChange, ...field }: Props) {
  const { t } = useTranslation()
  const fieldStyles = useFieldStyles()
  const { DateTimePicker } = useServices()
  // The picker gets one Date object while it is open: Android reopens its dialog for a new one.
  const [picker, setPicker] = useState({
    mode: 'date' as 'date' | 'time',
    date: new Date(value),
    isOpen: false,
  })
  const closePicker = () => setPicker({ ...picker, isOpen: false })

  return (
    <Field {...field}>
      <View style={styles.parts}>
        {PARTS.map(({ mode, icon, formatValue }) => (
          <Touchable
            key={mode}
            aria-label={`${t(`calendar.fields.${name}.${mode}`)}: ${formatValue(new Date(value))}`}
            onPress={() => setPicker({ mode, date: new Date(value), isOpen: true })}
            style={[
              fieldStyles.box,
              styles.part,
              styles[mode],
              Boolean(field.error) && fieldStyles.invalid,
            ]}
          >
            <Icon icon={icon} color="muted" />
            <Text style={styles.value}>{formatValue(new Date(value))}</Text>
          </Touchable>
        ))}
      </View>
      <DateTimePicker
        title={t(`calendar.fields.${name}.${picker.mode}`)}
        mode={picker.mode}
        isOpen={picker.isOpen}
        value={picker.date}
        onConfirm={(date) => {
          closePicker()
          onChange(startOfMinute(date).toISOString())
        }}
        onClose={closePicker}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', gap: spacing.sm },
  part: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  date: { flex: 3 },
  time: { flex: 2 },
  value: { flexShrink: 1 },
})
