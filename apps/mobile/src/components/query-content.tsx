import type { UseQueryResult } from '@tanstack/react-query'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import EyeOff from 'lucide-react-native/icons/eye-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorMessage, hasStatus } from '../lib/api'
import { useIsOnline } from '../lib/connectivity'
import { EmptyState } from './empty-state'
import { Header } from './header'
import { Screen } from './screen'
import { ScrollContent } from './scroll-content'
import { ListSkeleton } from './skeleton'

export type QueryState<Data> = {
  data: Data | undefined
  error: UseQueryResult['error']
  refetch(): unknown
}

type FallbackProps = { query: QueryState<unknown>; skeleton?: ReactNode }

/** What stands in for a query that has no data: its loading, offline or error state. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }: FallbackProps) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  if (hasStatus(query.error, 404) || hasStatus(query.error, 403)) {
    return (
      <EmptyState
        icon={EyeOff}
        tone="muted"
        title={t('common.unavailable.title')}
        message={t('common.unavailable.message')}
      />
    )
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('offline.notCached.title')}
        message={t('offline.notCached.message')}
      />
    )
  }
  if (!query.error) return skeleton
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  )
}

type ContentProps<Data> = {
  query: QueryState<Data>
  skeleton?: ReactNode
  children(data: Data): ReactNode
}

/** Renders the query's data, cached or fresh, or else its fallback. */
export function QueryContent<Data>({ query, skeleton, children }: ContentProps<Data>) {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />
  return children(query.data)
}

/** A whole pushed screen for a query that has no data yet. */
export function FallbackScreen({ title, ...fallback }: FallbackProps & { title: string }) {
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <QueryFallback {...fallback} />
      </ScrollContent>
    </Screen>
  )
}
