import { useTranslation } from 'react-i18next'
import { NameFormScreen } from '../../components'
import { useSaveRow } from '../../hooks/use-save-row'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { useCustomGroupWriter } from './queries'

export function CustomGroupFormScreen({ route }: ScreenProps<'CustomGroupForm'>) {
  const { group } = route.params
  const { t } = useTranslation()
  return (
    <NameFormScreen
      title={t(group ? 'settings.groups.rename' : 'settings.groups.add')}
      label={t('settings.groups.name')}
      initialName={group?.name ?? ''}
      constraints={fieldConstraints.CustomGroupCreate.name}
      onSubmit={useSaveRow(useCustomGroupWriter(), group)}
    />
  )
}
