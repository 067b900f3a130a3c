import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, QueryContent, Row, RowGroup, Section } from '../../components'
import { useSession } from '../../hooks/use-session'
import { useAppNavigation } from '../../lib/navigation'
import { showErrorToast } from '../../stores/overlays'
import { useProjectMembers } from '../people/queries'
import { AddMemberSheet } from './add-member-sheet'
import { ProjectMemberRow } from './project-member-row'
import { addProjectMember, type Project } from './queries'

const PREVIEW_COUNT = 6

export function ProjectMembersSection({ project }: { project: Project }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { userId } = useSession()
  const [isAdding, setIsAdding] = useState(false)
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('projects.members.add'),
    onPress: () => setIsAdding(true),
    requiresConnection: true,
  }

  return (
    <>
      <Section title={t('projects.members.title')} action={project.canEdit ? addAction : undefined}>
        <QueryContent query={useProjectMembers(project.id)}>
          {(members) => (
            <RowGroup>
              {members.slice(0, PREVIEW_COUNT).map((member) => (
                <ProjectMemberRow key={member.userId} project={project} member={member} />
              ))}
              {members.length === 0 && (
                <Row
                  title={t('projects.members.emptyTitle')}
                  caption={t('projects.members.emptyMessage')}
                />
              )}
              {members.length > PREVIEW_COUNT && (
                <Row
                  title={t('common.seeAll')}
                  titleColor="primary"
                  hasChevron
                  onPress={() => navigation.navigate('ProjectMembers', { projectId: project.id })}
                />
              )}
            </RowGroup>
          )}
        </QueryContent>
      </Section>
      {project.canEdit && !project.isMember && (
        <Button
          label={t('projects.members.join')}
          variant="outline"
          onPress={() => addProjectMember(project, userId).catch(showErrorToast)}
          requiresConnection
        />
      )}
      <AddMemberSheet project={project} isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </>
  )
}
