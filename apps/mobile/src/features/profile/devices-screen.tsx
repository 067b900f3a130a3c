import { parseISO } from 'date-fns/parseISO'
import LogOut from 'lucide-react-native/icons/log-out'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useTranslation } from 'react-i18next'
import { Badge, CardList, Header, IconButton, IconTile, Row, Screen, Text } from '../../components'
import { formatDay } from '../../lib/dates'
import { requestConfirmation, showErrorToast } from '../../stores/overlays'
import { spacing } from '../../theme'
import { type AuthSession, revokeAuthSession, useAuthSessions } from './queries'

function DeviceRow({ authSession }: { authSession: AuthSession }) {
  const { id, isCurrent, lastUsedAt } = authSession
  const { t } = useTranslation()
  const name = authSession.deviceName ?? t('profile.devices.unnamed')

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t('profile.devices.signOutTitle', { name }),
      message: t('profile.devices.signOutMessage'),
      confirmLabel: t('profile.signOut'),
      isDestructive: true,
    })
    if (isConfirmed) await revokeAuthSession(id).catch(showErrorToast)
  }

  return (
    <Row
      title={name}
      caption={t('profile.devices.lastUsed', { day: formatDay(parseISO(lastUsedAt)) })}
      leading={<IconTile icon={Smartphone} tone={isCurrent ? 'primary' : 'muted'} />}
      trailing={
        isCurrent ? (
          <Badge label={t('profile.devices.current')} tone="primary" />
        ) : (
          <IconButton
            icon={LogOut}
            label={t('profile.devices.signOut', { name })}
            onPress={confirmRevocation}
            requiresConnection
          />
        )
      }
    />
  )
}

export function DevicesScreen() {
  const { t } = useTranslation()
  const authSessions = useAuthSessions()
  const items = [...(authSessions.data ?? [])].sort(
    (first, second) => Number(second.isCurrent) - Number(first.isCurrent),
  )
  return (
    <Screen header={<Header title={t('profile.devices.title')} />}>
      <CardList
        query={authSessions}
        items={items}
        getKey={({ id }) => id}
        renderItem={(authSession) => <DeviceRow authSession={authSession} />}
        empty={null}
        footer={
          <Text variant="caption" color="muted" style={{ paddingHorizontal: spacing.xs }}>
            {t('profile.devices.hint')}
          </Text>
        }
      />
    </Screen>
  )
}
