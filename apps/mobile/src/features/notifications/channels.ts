// What notifications need from chat.
import type { useAppNavigation } from '../../lib/navigation'

export function openChannel(
  navigation: ReturnType<typeof useAppNavigation>,
  _channelId: string,
): void {
  navigation.navigate('Activity')
}

/** The channel that the user is looking at raises no alert. */
export function isChannelOnScreen(_channelId: string): boolean {
  return false
}
