import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import type { Schemas } from '../lib/api/types'

export type ThemePreference = 'dark' | 'light' | 'system'
export type ProjectGrouping = Schemas['ProjectGrouping'] | 'none'

type Preferences = {
  theme: ThemePreference
  /** The server to sign in to. Empty until one is chosen. */
  serverUrl: string
  projectGrouping: ProjectGrouping
  workspaceIdByUserId: Record<string, string>
}

/** This device's settings. They outlast sign-out, so they hold no workspace content. */
export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: 'dark',
      serverUrl: '',
      projectGrouping: 'partner',
      workspaceIdByUserId: {},
    }),
    {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
)

export function selectWorkspace(userId: string, workspaceId: string): void {
  usePreferencesStore.setState(({ workspaceIdByUserId }) => ({
    workspaceIdByUserId: { ...workspaceIdByUserId, [userId]: workspaceId },
  }))
}
