import MailX from 'lucide-react-native/icons/mail-x'
import { useTranslation } from 'react-i18next'
import { EmptyState, Header, Screen, ScrollContent } from '../../components'

/** Replaces a screen that needs mail. `message` says what to do instead. */
export function NoMailScreen({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation()
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <EmptyState icon={MailX} tone="warning" title={t('auth.noMail')} message={message} />
      </ScrollContent>
    </Screen>
  )
}
