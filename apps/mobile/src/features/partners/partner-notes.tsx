import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Card, EmptyState, ScrollContent, Text } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import type { Partner } from './queries'

export function PartnerNotes({ partner, header }: { partner: Partner; header: ReactNode }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const editAction = {
    onPress: () => navigation.navigate('PartnerForm', { partner, isEditingNotes: true }),
    requiresConnection: true,
  }
  return (
    <ScrollContent>
      {header}
      {partner.notes ? (
        <>
          <Card>
            <Text selectable>{partner.notes}</Text>
          </Card>
          <Button
            {...editAction}
            label={t('partners.detail.editNotes')}
            variant="outline"
            icon={Pencil}
          />
        </>
      ) : (
        <EmptyState
          icon={NotebookPen}
          title={t('partners.detail.noNotesTitle')}
          message={t('partners.detail.noNotesMessage')}
          action={{ ...editAction, label: t('partners.detail.addNotes') }}
        />
      )}
    </ScrollContent>
  )
}
