import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { useIsOnline } from '../lib/connectivity'
import { queryClient } from '../lib/query'
import { useTheme } from '../theme'

/** Pull to refresh refetches every query that is on screen. */
export function useRefreshControl() {
  const { colors } = useTheme()
  const isOnline = useIsOnline()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshQueries() {
    setIsRefreshing(true)
    await queryClient.refetchQueries({ type: 'active' })
    setIsRefreshing(false)
  }

  return (
    <RefreshControl
      // An offline refetch waits for the connection, and the spinner would wait with it.
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQueries}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  )
}
