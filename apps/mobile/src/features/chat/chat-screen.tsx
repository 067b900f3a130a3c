import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { CardList, EmptyState, IconButton, Screen, TabHeader } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import { useChannels } from './channel-queries'
import { ChannelRow } from './channel-row'

export function ChatScreen() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const channels = useChannels()
  const newChannelAction = {
    label: t('chat.create.title'),
    onPress: () => navigation.navigate('NewChannel'),
    requiresConnection: true,
  }
  const actions = <IconButton icon={Plus} variant="create" {...newChannelAction} />
  return (
    <Screen header={<TabHeader title={t('common.tabs.Chat')} actions={actions} />}>
      <CardList
        query={channels}
        items={channels.data}
        getKey={({ id }) => id}
        renderItem={(channel) => <ChannelRow channel={channel} />}
        empty={
          <EmptyState
            icon={MessagesSquare}
            title={t('chat.list.emptyTitle')}
            message={t('chat.list.emptyMessage')}
            action={newChannelAction}
          />
        }
      />
    </Screen>
  )
}
