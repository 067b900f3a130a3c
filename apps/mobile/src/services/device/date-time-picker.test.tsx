import NativePicker from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import '../../i18n'
import { DateTimePicker } from './date-time-picker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
}))

function renderPicker(isOpen) {
  const props = {
    title: 'Due date',
    mode: 'date',
    value: new Date(2027, 0, 1),
    onConfirm: jest.fn(),
    onClose: jest.fn(),
  }
  render(<DateTimePicker {...props} isOpen={isOpen} />)
  return props
}

it('mounts no native picker while closed', () => {
  renderPicker(false)
  expect(screen.UNSAFE_queryByType(NativePicker)).toBeNull()
})

it('confirms the chosen date', () => {
  const { onConfirm } = renderPicker(true)
  const date = new Date(2027, 2, 12)
  fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, date)
  // Android's dialog has its own OK button.
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }))
  expect(onConfirm).toHaveBeenCalledWith(date)
})
