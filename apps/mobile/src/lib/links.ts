import { openURL } from 'expo-linking'
import { showErrorToast } from '../stores/overlays'

/** Opens a web or mail address in the app that the device has for it. */
export function openLink(url: string): void {
  openURL(url).catch(() => showErrorToast({ code: 'no_link_handler' }))
}
