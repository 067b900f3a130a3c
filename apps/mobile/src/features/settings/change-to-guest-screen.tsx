import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormScreen, Notice } from '../../components'
import { useWorkspace } from '../../hooks/use-workspace'
import type { ScreenProps } from '../../lib/navigation'
import { showToast } from '../../stores/overlays'
import { GuestProjectsField } from '../invites/guest-projects-field'
import { updateMember } from './queries'

export function ChangeToGuestScreen({ route, navigation }: ScreenProps<'ChangeToGuest'>) {
  const { userId, displayName: name } = route.params.member
  const { t } = useTranslation()
  const workspaceId = useWorkspace().id
  const form = useForm({ defaultValues: { projectIds: [] as string[] } })
  return (
    <FormScreen
      title={t('settings.demote.action')}
      caption={name}
      form={form}
      onSubmit={({ projectIds }) =>
        updateMember(workspaceId, userId, { role: 'guest', projectIds })
      }
      onSaved={() => {
        navigation.goBack()
        showToast({ message: t('settings.demote.done', { name }) })
      }}
      submitLabel={t('settings.demote.action')}
      isDestructive
    >
      <Notice message={t('settings.demote.message')} tone="warning" icon={TriangleAlert} />
      <GuestProjectsField userId={userId} />
    </FormScreen>
  )
}
