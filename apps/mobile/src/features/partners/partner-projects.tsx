import FolderKanban from 'lucide-react-native/icons/folder-kanban'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { CardList, EmptyState } from '../../components'
import { ProjectRow } from '../projects/project-row'
import { useProjects } from '../projects/queries'
import type { Partner } from './queries'

export function PartnerProjects({ partner, header }: { partner: Partner; header: ReactNode }) {
  const { t } = useTranslation()
  const current = useProjects({ partnerId: partner.id })
  const archived = useProjects({ partnerId: partner.id, archived: true })
  // Archived projects follow, and page, once the current ones are complete.
  const isCurrentComplete = current.data !== undefined && !current.hasNextPage
  return (
    <CardList
      query={isCurrentComplete && archived.data ? archived : current}
      sections={[
        { key: 'current', items: current.data ?? [] },
        {
          key: 'archived',
          title: t('projects.archived.badge'),
          items: (isCurrentComplete && archived.data) || [],
        },
      ]}
      getKey={({ id }) => id}
      renderItem={(project) => <ProjectRow project={project} />}
      header={header}
      empty={
        <EmptyState
          icon={FolderKanban}
          title={t('partners.detail.noProjectsTitle')}
          message={t('partners.detail.noProjectsMessage')}
        />
      }
    />
  )
}
