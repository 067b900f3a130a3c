import { addEventListener, getInitialURL } from 'expo-linking'
import { Share } from 'react-native'
import type { IncomingLinks, ShareText } from '../links'

export const incomingLinks: IncomingLinks = {
  getInitialUrl: getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  },
}

export const shareText: ShareText = async (message) => {
  await Share.share({ message })
}
