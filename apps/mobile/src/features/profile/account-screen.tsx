import { useTranslation } from 'react-i18next'
import { Header, Screen, ScrollContent } from '../../components'
import { AccountSection, AppearanceSection, MoreSection } from './account-sections'
import { ProfileHeader } from './profile-header'

/** The Profile tab's counterpart for someone who is in no workspace. */
export function AccountScreen() {
  const { t } = useTranslation()
  return (
    <Screen header={<Header title={t('profile.title')} />}>
      <ScrollContent>
        <ProfileHeader />
        <AccountSection />
        <AppearanceSection />
        <MoreSection />
      </ScrollContent>
    </Screen>
  )
}
