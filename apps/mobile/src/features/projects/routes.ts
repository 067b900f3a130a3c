import type { Schemas } from '../../lib/api'
import type { Screens } from '../../lib/navigation'
import { ArchivedProjectsScreen } from './archived-projects-screen'
import { DeleteProjectScreen } from './delete-project-screen'
import { ProjectDetailScreen } from './project-detail-screen'
import { ProjectFormScreen } from './project-form-screen'
import { ProjectMembersScreen } from './project-members-screen'
import type { Project } from './queries'

declare module '../../lib/navigation' {
  interface RouteParams {
    ProjectDetail: { projectId: string }
    /** `partner` is linked to a new project from the start. */
    ProjectForm: { project?: Project; partner?: Schemas['ProjectPartnerResponse'] }
    ProjectMembers: { projectId: string }
    DeleteProject: { project: Project }
    ArchivedProjects: undefined
  }
}

export const projectScreens: Screens = {
  ProjectDetail: ProjectDetailScreen,
  ProjectForm: ProjectFormScreen,
  ProjectMembers: ProjectMembersScreen,
  DeleteProject: DeleteProjectScreen,
  ArchivedProjects: ArchivedProjectsScreen,
}
