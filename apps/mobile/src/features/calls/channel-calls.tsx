import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { IconButton } from '../../components'
import { spacing } from '../../theme'
import { CallCard, MODE_ICONS } from './call-card'
import { type CallListItem, useCalls, useOngoingCall } from './queries'
import { buildJoinRequest, useJoinCall } from './use-join-call'

/** The actions of a channel's header. */
export function ChannelCallButtons({ channel }: { channel: { id: string; canSend: boolean } }) {
  const { t } = useTranslation()
  const joinCall = useJoinCall()
  const parent = { kind: 'channels', id: channel.id } as const
  const call = useOngoingCall(parent)
  if (call) {
    return (
      <IconButton
        icon={MODE_ICONS[call.mode]}
        label={t('calls.goToCall')}
        variant="primary"
        requiresConnection
        onPress={() => joinCall(buildJoinRequest(call))}
      />
    )
  }
  if (!channel.canSend) return null
  return (['audio', 'video'] as const).map((mode) => (
    <IconButton
      key={mode}
      icon={MODE_ICONS[mode]}
      label={t(`calls.start.${mode}`)}
      requiresConnection
      onPress={() => joinCall({ parent, mode })}
    />
  ))
}

/**
 * The channel's calls from `oldestTime` on, oldest first. `oldestTime` is that of the oldest loaded
 * message, and undefined once the start of the history is loaded.
 */
export function useChannelCalls(channelId: string, oldestTime: string | undefined): CallListItem[] {
  const query = useCalls({ kind: 'channels', id: channelId })
  const { data = [], hasNextPage, isFetching, isError, fetchNextPage } = query
  const calls = data.filter(
    ({ startedAt }) => !oldestTime || Date.parse(startedAt) >= Date.parse(oldestTime),
  )
  const isPageMissing = hasNextPage && calls.length === data.length && !isFetching && !isError
  useEffect(() => {
    if (isPageMissing) void fetchNextPage()
  }, [isPageMissing, fetchNextPage])
  return calls.reverse()
}

type CardsProps = {
  calls: CallListItem[]
  /** The times of the neighbouring messages. An omitted one leaves that side open. */
  after?: string
  before?: string
}

export function CallCards({ calls, after, before }: CardsProps) {
  const shownCalls = calls.filter(({ startedAt }) => {
    const time = Date.parse(startedAt)
    return (!after || time >= Date.parse(after)) && (!before || time < Date.parse(before))
  })
  return shownCalls.map((call) => (
    <View key={call.id} style={styles.card}>
      <CallCard call={call} />
    </View>
  ))
}

/** For a channel that has calls but no messages. */
export function CallHistory({ calls }: { calls: CallListItem[] }) {
  const scrollRef = useRef<ScrollView>(null)
  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.history}
    >
      <CallCards calls={calls} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  history: { flexGrow: 1, justifyContent: 'flex-end' },
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.tight },
})
