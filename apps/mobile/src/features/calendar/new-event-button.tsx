import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import type { EventFormParams } from './event-form-values'

export function NewEventButton(params: Pick<EventFormParams, 'project' | 'day'>) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <IconButton
      icon={Plus}
      variant="create"
      label={t('calendar.new')}
      onPress={() => navigation.navigate('EventForm', params)}
      requiresConnection
    />
  )
}
