import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useCallback, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type NativeScrollEvent, StyleSheet, View } from 'react-native'
import { Button, IconButton, Text } from '../../components'
import { showToast } from '../../stores/overlays'
import { size, spacing } from '../../theme'
import { CallCards } from '../calls/channel-calls'
import type { CallListItem } from '../calls/queries'
import type { MessageEntry } from './list-entries'
import type { Quote } from './message'
import type { MessageActions } from './message-actions'
import { MessageRow } from './message-row'
import type { ChannelMessages } from './use-channel-messages'

/** As a fraction of the list's height. Within it of the end, the list follows new messages. */
const END_THRESHOLD = 0.25
const HIGHLIGHT_DURATION_MS = 1_500

const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
}

const getEntryKey = ({ message }: MessageEntry) => message.id

function getEntryType({ message, isFirstOfGroup }: MessageEntry): string {
  if (message.attachments.length > 0) return 'attachment'
  return isFirstOfGroup ? 'first' : 'continuation'
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height
  return distance <= layoutMeasurement.height * END_THRESHOLD
}

/** Keeps one height in each state, so that the rows below it never move. */
function HistoryStart({ messages }: { messages: ChannelMessages }) {
  const { t } = useTranslation()
  return (
    <View style={styles.start}>
      {messages.hasOlder ? (
        <Button
          label={t('chat.history.loadOlder')}
          variant="ghost"
          isCompact
          isBusy={messages.isLoadingOlder}
          onPress={messages.loadOlder}
          requiresConnection
        />
      ) : (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
          {messages.query.data && t('chat.history.start')}
        </Text>
      )}
    </View>
  )
}

type Props = {
  messages: ChannelMessages
  actions: MessageActions
  calls: CallListItem[]
  isAtEnd: boolean
  onIsAtEndChange(isAtEnd: boolean): void
  /** The number of other people's messages that are below the viewport and unread. */
  unreadCount: number
}

export function MessageList(props: Props) {
  const { messages, actions, calls, isAtEnd, onIsAtEndChange, unreadCount } = props
  const { entries, firstUnreadSequence = Number.POSITIVE_INFINITY } = messages
  const { t } = useTranslation()
  const listRef = useRef<FlashListRef<MessageEntry>>(null)
  const [highlightedId, setHighlightedId] = useState<string>()
  const scrollToEnd = useCallback(() => listRef.current?.scrollToEnd({ animated: false }), [])

  const lastMessage = entries.at(-1)?.message
  const lastUnsentId = lastMessage?.isUnsent ? lastMessage.id : undefined
  useEffect(() => {
    if (lastUnsentId) scrollToEnd()
  }, [lastUnsentId, scrollToEnd])

  useEffect(() => {
    if (!highlightedId) return
    const timer = setTimeout(() => setHighlightedId(undefined), HIGHLIGHT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [highlightedId])

  // Until its divider has been on screen, a button leads to the first unread message.
  const unreadIndex = entries.findIndex(({ message }) => message.sequence >= firstUnreadSequence)
  const [topmostSeenSequence, setTopmostSeenSequence] = useState<number>()
  const isUnreadAbove = firstUnreadSequence < (topmostSeenSequence ?? 0)
  const recordViewableRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<MessageEntry>[] }) => {
      const sequence = viewableItems[0]?.item?.message.sequence
      if (sequence) setTopmostSeenSequence((current = sequence) => Math.min(current, sequence))
    },
    [],
  )

  const scrollToQuote = useCallback(
    ({ id }: Quote) => {
      const list = listRef.current
      const index = list?.props.data?.findIndex((entry) => entry.message.id === id) ?? -1
      if (index < 0) return showToast({ message: t('chat.history.notLoaded') })
      void list?.scrollToIndex({ index, animated: true, viewPosition: 0.5 })
      setHighlightedId(id)
    },
    [t],
  )

  return (
    // The keyboard and a growing composer shorten the list, which must keep showing its end.
    <View onLayout={() => isAtEnd && scrollToEnd()} style={styles.container}>
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        renderItem={({ item, index }) => (
          <>
            {index === 0 && <CallCards calls={calls} before={item.message.createdAt} />}
            <MessageRow
              {...item}
              actions={actions}
              isHighlighted={item.message.id === highlightedId}
              onOpenQuote={scrollToQuote}
            />
            <CallCards
              calls={calls}
              after={item.message.createdAt}
              before={entries[index + 1]?.message.createdAt}
            />
          </>
        )}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReached={messages.loadOlder}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => onIsAtEndChange(isNearEnd(nativeEvent))}
        onViewableItemsChanged={recordViewableRows}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        ListHeaderComponent={<HistoryStart messages={messages} />}
      />
      {isUnreadAbove && (
        <Button
          label={t('chat.history.jumpToUnread')}
          icon={ArrowUp}
          isCompact
          onPress={() => listRef.current?.scrollToIndex({ index: unreadIndex })}
          style={styles.unread}
        />
      )}
      {!isAtEnd && (
        <IconButton
          icon={ArrowDown}
          label={t('chat.history.jumpToLatest')}
          badgeCount={unreadCount}
          onPress={scrollToEnd}
          style={styles.jump}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  start: { height: size.row, alignItems: 'center', justifyContent: 'center' },
  unread: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  jump: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
})
