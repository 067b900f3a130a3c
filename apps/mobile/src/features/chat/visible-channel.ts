import { useIsFocused } from '@react-navigation/native'
import { focusManager } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'
import { create } from 'zustand'

/** The channel that is on screen while the app is in the foreground. */
export const useVisibleChannelStore = create<{ channelId: string | null }>(() => ({
  channelId: null,
}))

const subscribeToForeground = (listener: () => void) => focusManager.subscribe(listener)
const getIsForeground = () => focusManager.isFocused()

/** Records the channel in `useVisibleChannelStore` while it is visible, and returns whether it is. */
export function useChannelVisibility(channelId: string): boolean {
  const isForeground = useSyncExternalStore(subscribeToForeground, getIsForeground)
  const isVisible = useIsFocused() && isForeground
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
