import NativePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { Button, Sheet } from '../../components'
import { useTheme } from '../../theme'
import type { DateTimePickerProps } from '../types'

/** Android shows its own dialog for as long as the picker is mounted. */
function AndroidPicker({ mode, isOpen, value, onConfirm, onClose }: DateTimePickerProps) {
  if (!isOpen) return null
  return (
    <NativePicker
      mode={mode}
      value={value}
      onValueChange={(_event, date) => onConfirm(date)}
      onDismiss={onClose}
    />
  )
}

function IosPickerContent({ mode, value, onConfirm }: DateTimePickerProps) {
  const { t } = useTranslation()
  const { colors, isDark } = useTheme()
  const [selected, setSelected] = useState(value)
  return (
    <>
      <View style={{ alignItems: 'center' }}>
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selected}
          onValueChange={(_event, date) => setSelected(date)}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onConfirm(selected)} />
    </>
  )
}

function IosPicker(props: DateTimePickerProps) {
  return (
    <Sheet title={props.title} isOpen={props.isOpen} onClose={props.onClose} hasOwnGestures>
      <IosPickerContent {...props} />
    </Sheet>
  )
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker
