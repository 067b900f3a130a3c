import MessagesSquare from 'lucide-react-native/icons/messages-square'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import {
  EmptyState,
  FallbackScreen,
  Header,
  Notice,
  QueryContent,
  Screen,
  Text,
} from '../../components'
import type { ScreenProps } from '../../lib/navigation'
import { spacing } from '../../theme'
import { CallHistory, ChannelCallButtons, useChannelCalls } from '../calls/channel-calls'
import { GuestBanner, getChannelCaption, getChannelName } from './channel-format'
import { type Channel, useChannel } from './channel-queries'
import { Composer } from './composer'
import { useMessageActions } from './message-actions'
import { MessageList } from './message-list'
import { useTypingNames } from './typing'
import { useChannelMessages } from './use-channel-messages'
import { useChannelVisibility } from './visible-channel'

/** Keeps its line when nobody types, so that the list does not move. */
function TypingIndicator({ channelId }: { channelId: string }) {
  const { t } = useTranslation()
  const names = useTypingNames(channelId)
  const [first, second] = names
  const key = names.length > 2 ? 'several' : second ? 'pair' : 'single'
  return (
    <Text variant="caption" color="muted" numberOfLines={1} style={styles.typing}>
      {first ? t(`chat.typing.${key}`, { first, second }) : '\u00A0'}
    </Text>
  )
}

function Conversation({ channel }: { channel: Channel }) {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const [isAtEnd, setIsAtEnd] = useState(true)
  const isVisible = useChannelVisibility(channel.id)
  const messages = useChannelMessages(channel, isVisible && isAtEnd)
  const actions = useMessageActions(channel)
  const oldestTime = messages.hasOlder ? messages.entries[0]?.message.createdAt : undefined
  const calls = useChannelCalls(channel.id, oldestTime)
  const unreadCount = messages.entries.filter(
    ({ message }) =>
      message.sequence > channel.lastReadSequence &&
      message.authorId !== actions.userId &&
      !message.deletedAt,
  ).length

  return (
    // The keyboard covers the home indicator, so that inset is taken off its height.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      {messages.entries.length > 0 ? (
        <MessageList
          messages={messages}
          actions={actions}
          calls={calls}
          isAtEnd={isAtEnd}
          onIsAtEndChange={setIsAtEnd}
          unreadCount={unreadCount}
        />
      ) : calls.length > 0 && messages.query.data ? (
        <CallHistory calls={calls} />
      ) : (
        <ScrollView contentContainerStyle={styles.fallback}>
          <QueryContent query={messages.query}>
            {() => (
              <EmptyState
                icon={MessagesSquare}
                title={t('chat.history.emptyTitle')}
                message={t('chat.history.emptyMessage')}
              />
            )}
          </QueryContent>
        </ScrollView>
      )}
      <View style={{ paddingBottom: bottom + spacing.sm }}>
        <TypingIndicator channelId={channel.id} />
        {channel.canSend ? (
          <Composer channel={channel} writer={actions.writer} />
        ) : (
          <View style={styles.notice}>
            <Notice
              tone="muted"
              message={t(channel.isArchived ? 'chat.archived' : 'errors.codes.channel_closed')}
            />
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  )
}

export function ChannelScreen({ route, navigation }: ScreenProps<'Channel'>) {
  const { channelId } = route.params
  const { t } = useTranslation()
  const query = useChannel(channelId)
  const channel = query.data
  if (!channel) return <FallbackScreen title={t('chat.channel')} query={query} />

  const titleAction = {
    hint: t('chat.details.title'),
    onPress: () => navigation.navigate('ChannelDetails', { channelId }),
  }
  return (
    <Screen
      header={
        <Header
          title={getChannelName(channel)}
          caption={getChannelCaption(channel)}
          titleAction={titleAction}
          actions={<ChannelCallButtons channel={channel} />}
        />
      }
    >
      <GuestBanner channel={channel} />
      <Conversation key={channelId} channel={channel} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fallback: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  typing: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxs },
  notice: { paddingHorizontal: spacing.md },
})
