import { format } from 'date-fns/format'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Sheet } from '../../src/components'
import type { DateTimePickerProps } from '../../src/services/types'
import { radius, spacing, typography, useTheme } from '../../src/theme'

function PickerContent({ title, mode, value, onConfirm }: DateTimePickerProps) {
  const { t } = useTranslation()
  const { colors, isDark } = useTheme()
  const [parts, setParts] = useState({
    date: format(value, 'yyyy-MM-dd'),
    time: format(value, 'HH:mm'),
  })
  return (
    <>
      <input
        type={mode}
        aria-label={title}
        value={parts[mode]}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={{
          padding: spacing.lg,
          border: 'none',
          borderRadius: radius.card,
          background: colors.field,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
        }}
      />
      <Button
        label={t('common.done')}
        disabled={!parts[mode]}
        onPress={() => onConfirm(new Date(`${parts.date}T${parts.time}`))}
      />
    </>
  )
}

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  return (
    <Sheet title={props.title} isOpen={props.isOpen} onClose={props.onClose} hasOwnGestures>
      <PickerContent {...props} />
    </Sheet>
  )
}
