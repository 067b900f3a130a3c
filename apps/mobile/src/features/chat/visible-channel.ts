import { useEffect } from 'react'
import { create } from 'zustand'
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible'

/** The channel that is on screen while the app is in the foreground. */
export const useVisibleChannelStore = create<{ channelId: string | null }>(() => ({
  channelId: null,
}))

/** Records the channel in `useVisibleChannelStore` while it is visible, and returns whether it is. */
export function useChannelVisibility(channelId: string): boolean {
  const isVisible = useIsScreenVisible()
  useEffect(() => {
    if (!isVisible) return
    useVisibleChannelStore.setState({ channelId })
    return () =>
      useVisibleChannelStore.setState((state) =>
        state.channelId === channelId ? { channelId: null } : state,
      )
  }, [channelId, isVisible])
  return isVisible
}
