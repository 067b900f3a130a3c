import Bell from 'lucide-react-native/icons/bell'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Settings from 'lucide-react-native/icons/settings'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  CardList,
  EmptyState,
  Header,
  IconButton,
  IconTile,
  type ListSection,
  Row,
  Screen,
  Text,
} from '../../components'
import { useSession } from '../../hooks/use-session'
import { useWorkspace } from '../../hooks/use-workspace'
import { formatDay, formatTime } from '../../lib/dates'
import type { ScreenProps } from '../../lib/navigation'
import { joinCaption } from '../../lib/text'
import { showErrorToast } from '../../stores/overlays'
import { createStyles, radius, spacing } from '../../theme'
import { useWorkspaces } from '../workspaces/queries'
import { KIND_STYLES } from './kinds'
import { openNotification } from './notification-opener'
import { usePermissionAction } from './permission'
import { PermissionNotice } from './permission-notice'
import {
  markAllNotificationsRead,
  type Notification,
  useActivity,
  useUnreadNotificationCount,
} from './queries'

function groupByDay(notifications: Notification[]): ListSection<Notification>[] {
  const sections: ListSection<Notification>[] = []
  for (const notification of notifications) {
    const title = formatDay(new Date(notification.createdAt))
    const section = sections.at(-1)
    if (section?.title === title) section.items.push(notification)
    else sections.push({ key: title, title, items: [notification] })
  }
  return sections
}

function ActivityRow({ notification }: { notification: Notification }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { userId } = useSession()
  const currentId = useWorkspace().id
  const { title, body, kind, workspaceId, readAt } = notification
  const otherWorkspace = useWorkspaces().data?.find(
    ({ id }) => id === workspaceId && id !== currentId,
  )
  const caption = joinCaption(otherWorkspace?.name, body)
  const time = formatTime(new Date(notification.createdAt))
  const { icon, tone } = KIND_STYLES[kind]
  return (
    <Row
      aria-label={joinCaption(title, caption, time, !readAt && t('notifications.activity.unread'))}
      title={title}
      titleColor={readAt ? 'muted' : 'text'}
      caption={caption}
      leading={<IconTile icon={icon} tone={readAt ? 'muted' : tone} />}
      trailing={
        <View style={styles.status}>
          <Text variant="caption" color="muted">
            {time}
          </Text>
          {!readAt && <View style={styles.unreadDot} />}
        </View>
      }
      onPress={() => openNotification(userId, notification)}
    />
  )
}

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>) {
  const { t } = useTranslation()
  const activity = useActivity()
  const isOff = usePermissionAction() !== null
  const actions = (
    <>
      {useUnreadNotificationCount() > 0 && (
        <IconButton
          icon={CheckCheck}
          label={t('notifications.activity.markAllRead')}
          onPress={() => markAllNotificationsRead().catch(showErrorToast)}
          requiresConnection
        />
      )}
      <IconButton
        icon={Settings}
        label={t('notifications.settings.open')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  )
  return (
    <Screen header={<Header title={t('notifications.activity.title')} actions={actions} />}>
      <CardList
        query={activity}
        sections={groupByDay(activity.data ?? [])}
        getKey={({ id }) => id}
        renderItem={(notification) => <ActivityRow notification={notification} />}
        header={isOff && <PermissionNotice />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.activity.emptyTitle')}
            message={t('notifications.activity.emptyMessage')}
          />
        }
      />
    </Screen>
  )
}

const useStyles = createStyles(({ colors }) => ({
  status: { alignItems: 'flex-end', gap: spacing.tight },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}))
