import { NavigationContainer } from '@react-navigation/native'
import { focusManager, QueryClientProvider } from '@tanstack/react-query'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import { FakeNotifications } from '../../../dev/testing/fake-notifications'
import { press } from '../../../dev/testing/render-app'
import { queryClient } from '../../lib/query'
import { ServicesContext } from '../../services/context'
import { NotificationSettingsRow } from './notification-settings-row'

it('shows "Notifications off" until the user returns from allowing them in Settings', async () => {
  const notifications = new FakeNotifications('denied')
  render(
    <ServicesContext value={{ notifications }}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>
          <NotificationSettingsRow />
        </NavigationContainer>
      </QueryClientProvider>
    </ServicesContext>,
  )
  await press(/Notifications off/)
  expect(notifications.settingsOpenCount).toBe(1)
  notifications.permission = 'granted'
  await act(async () => focusManager.setFocused(true))
  await waitFor(() => expect(screen.queryByText('Notifications off')).toBeNull())
})
