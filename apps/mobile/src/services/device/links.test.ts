import { addEventListener, getInitialURL } from 'expo-linking'
import { Share } from 'react-native'
import { incomingLinks, shareText } from './links'

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }))

it('returns the URL that started the app', async () => {
  getInitialURL.mockResolvedValue('liaise://invite')
  expect(await incomingLinks.getInitialUrl()).toBe('liaise://invite')
})

it('reports opened URLs and removes its subscription', () => {
  const listener = jest.fn()
  const remove = jest.fn()
  addEventListener.mockReturnValue({ remove })
  const unsubscribe = incomingLinks.subscribe(listener)
  addEventListener.mock.calls[0][1]({ url: 'liaise://invite' })
  unsubscribe()
  expect(listener).toHaveBeenCalledWith('liaise://invite')
  expect(remove).toHaveBeenCalled()
})

it('shares text as the message, which both platforms support', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' })
  await shareText('Join us')
  expect(share).toHaveBeenCalledWith({ message: 'Join us' })
})
