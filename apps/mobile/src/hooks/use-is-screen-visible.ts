import { useIsFocused } from '@react-navigation/native'
import { focusManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

const subscribeToForeground = (listener: () => void) => focusManager.subscribe(listener)
const getIsForeground = () => focusManager.isFocused()

/** Whether this screen is on top while the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isForeground = useSyncExternalStore(subscribeToForeground, getIsForeground)
  return useIsFocused() && isForeground
}
