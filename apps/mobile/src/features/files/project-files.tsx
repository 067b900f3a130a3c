import Paperclip from 'lucide-react-native/icons/paperclip'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CardList, EmptyState, IconButton, RowGroup, VisibilityField } from '../../components'
import { useIsStaff } from '../../hooks/use-workspace'
import { t } from '../../i18n'
import type { Schemas } from '../../lib/api'
import { useServices } from '../../services/context'
import type { FileSource } from '../../services/files'
import { closeMenu, showMenu } from '../../stores/overlays'
import type { Project } from '../projects/queries'
import { FileRow } from './file-row'
import { pickFiles } from './picking'
import { useProjectFiles } from './queries'
import { SourcePanel } from './source-panel'
import { UploadRow } from './upload-row'
import { startUploads, useUploads } from './uploads'

/** States the audience before anything is picked. */
function UploadOptions({ project }: { project: Project }) {
  const { files } = useServices()
  const canChooseVisibility = useIsStaff() && project.type === 'external'
  const [visibility, setVisibility] = useState<Schemas['Visibility']>('shared')

  async function uploadFiles(source: FileSource) {
    closeMenu()
    const target = {
      workspaceId: project.workspaceId,
      projectId: project.id,
      visibility: canChooseVisibility ? visibility : undefined,
    }
    startUploads(files, target, await pickFiles(files, source))
  }

  return (
    <>
      {canChooseVisibility && <VisibilityField value={visibility} onChange={setVisibility} />}
      <SourcePanel onSelect={uploadFiles} />
    </>
  )
}

function showUploadMenu(project: Project): void {
  showMenu({ title: t('files.add'), header: <UploadOptions project={project} />, actions: [] })
}

export function AddFilesButton({ project }: { project: Project }) {
  const { t } = useTranslation()
  return (
    <IconButton
      icon={Plus}
      variant="create"
      label={t('files.add')}
      onPress={() => showUploadMenu(project)}
      requiresConnection
    />
  )
}

export function ProjectFiles({ project }: { project: Project }) {
  const { t } = useTranslation()
  const query = useProjectFiles(project.id)
  const uploads = useUploads(project.id)
  const isUploading = uploads.length > 0
  return (
    <CardList
      query={query}
      items={query.data?.filter(
        (file) => file.status === 'ready' && !uploads.some(({ id }) => id === file.id),
      )}
      getKey={({ id }) => id}
      renderItem={(file) => <FileRow file={file} showsVisibility={project.type === 'external'} />}
      header={
        isUploading && (
          <RowGroup>
            {uploads.map((upload) => (
              <UploadRow key={upload.id} upload={upload} />
            ))}
          </RowGroup>
        )
      }
      empty={
        !isUploading && (
          <EmptyState
            icon={Paperclip}
            title={t('files.empty.title')}
            message={t('files.empty.message')}
            action={
              !project.archived && {
                label: t('files.add'),
                onPress: () => showUploadMenu(project),
                requiresConnection: true,
              }
            }
          />
        )
      }
    />
  )
}
