import KeyRound from 'lucide-react-native/icons/key-round'
import LogOut from 'lucide-react-native/icons/log-out'
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Trash from 'lucide-react-native/icons/trash'
import UserRound from 'lucide-react-native/icons/user-round'
import { useTranslation } from 'react-i18next'
import { NavigationRow, RowGroup, Section, SegmentedControl } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import { type ThemePreference, usePreferencesStore } from '../../stores/preferences'
import { ConfirmEmailRow } from '../auth/confirm-email-row'
import { useAccount, useNeedsEmailConfirmation, useSignOut } from '../auth/queries'
import { NotificationSettingsRow } from '../notifications/notification-settings-row'

const THEMES: ThemePreference[] = ['dark', 'light', 'system']

export function AccountSection() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const account = useAccount().data
  const needsConfirmation = useNeedsEmailConfirmation()
  return (
    <Section title={t('profile.account')}>
      <RowGroup>
        {needsConfirmation && <ConfirmEmailRow />}
        {account && (
          <NavigationRow
            title={t('profile.name.title')}
            icon={UserRound}
            onPress={() => navigation.navigate('EditName', { displayName: account.displayName })}
            requiresConnection
          />
        )}
        <NavigationRow
          title={t('profile.password.title')}
          icon={KeyRound}
          onPress={() => navigation.navigate('ChangePassword')}
          requiresConnection
        />
        <NavigationRow
          title={t('profile.devices.title')}
          icon={Smartphone}
          onPress={() => navigation.navigate('Devices')}
        />
        <NotificationSettingsRow />
      </RowGroup>
    </Section>
  )
}

export function AppearanceSection() {
  const { t } = useTranslation()
  const theme = usePreferencesStore((state) => state.theme)
  return (
    <Section title={t('profile.appearance')}>
      <SegmentedControl
        label={t('profile.appearance')}
        choices={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
        value={theme}
        onChange={(value) => usePreferencesStore.setState({ theme: value })}
      />
    </Section>
  )
}

export function MoreSection() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const signOut = useSignOut()
  return (
    <Section title={t('profile.more')}>
      <RowGroup>
        <NavigationRow
          title={t('profile.feedback.title')}
          icon={MessageSquareHeart}
          tone="success"
          onPress={() => navigation.navigate('Feedback')}
          requiresConnection
        />
        <NavigationRow
          title={t('profile.signOut')}
          icon={LogOut}
          tone="muted"
          hasChevron={false}
          onPress={signOut}
        />
        <NavigationRow
          title={t('profile.delete.title')}
          icon={Trash}
          tone="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
          requiresConnection
        />
      </RowGroup>
    </Section>
  )
}
