// What notifications need from chat.
import type { useAppNavigation } from '../../lib/navigation'
import { useVisibleChannelStore } from '../chat/visible-channel'

export function openChannel(
  navigation: ReturnType<typeof useAppNavigation>,
  channelId: string,
): void {
  navigation.navigate('Channel', { channelId })
}

/** The channel that the user is looking at raises no alert. */
export function isChannelOnScreen(channelId: string): boolean {
  return useVisibleChannelStore.getState().channelId === channelId
}
