import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import type { Project } from '../projects/queries'

export function NewTaskButton({ project }: { project?: Project }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <IconButton
      icon={Plus}
      variant="create"
      label={t('tasks.new')}
      onPress={() => navigation.navigate('TaskForm', { project })}
    />
  )
}
