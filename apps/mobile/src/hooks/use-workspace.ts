import { createContext, useContext } from 'react'
import type { Schemas } from '../lib/api'

export type Workspace = Schemas['WorkspaceResponse']

/** Null until a workspace is selected. */
export const WorkspaceContext = createContext<Workspace | null>(null)

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext)
  if (!workspace) throw new Error('useWorkspace needs a selected workspace.')
  return workspace
}

export function useIsStaff(): boolean {
  return useWorkspace().role !== 'guest'
}

export function useIsOwner(): boolean {
  return useWorkspace().role === 'owner'
}
