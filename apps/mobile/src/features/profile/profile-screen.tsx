import { useTranslation } from 'react-i18next'
import { Screen, ScrollContent, TabHeader } from '../../components'
import { AccountSection, AppearanceSection, MoreSection } from './account-sections'
import { ProfileHeader } from './profile-header'
import { WorkspaceSection } from './workspace-section'

export function ProfileScreen() {
  const { t } = useTranslation()
  return (
    <Screen header={<TabHeader title={t('profile.title')} />}>
      <ScrollContent>
        <ProfileHeader />
        <WorkspaceSection />
        <AccountSection />
        <AppearanceSection />
        <MoreSection />
      </ScrollContent>
    </Screen>
  )
}
