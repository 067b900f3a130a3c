// Toasts and menus are opened from anywhere, and rendered once by <Overlays>.
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { create } from 'zustand'
import { getErrorMessage } from '../lib/api'
import { playErrorHaptic } from '../lib/haptics'

export type Toast = {
  message: string
  tone?: 'success' | 'warning' | 'danger'
  action?: { label: string; onPress(): void }
}

export type MenuAction = {
  label: string
  icon: LucideIcon
  onPress(): void
  isDestructive?: boolean
  isSelected?: boolean
  requiresConnection?: boolean
}

export type Menu = {
  title?: string
  /** Rendered above the actions. */
  header?: ReactNode
  /** Falsy entries are left out, so that an action can be conditional. */
  actions: (MenuAction | false | null | undefined)[]
}

export type Confirmation = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

type Overlays = {
  toast: Toast | null
  menu: Menu | null
  confirmation: (Confirmation & { resolve(isConfirmed: boolean): void }) | null
}

export const useOverlayStore = create<Overlays>(() => ({
  toast: null,
  menu: null,
  confirmation: null,
}))

export function showToast(toast: Toast): void {
  useOverlayStore.setState({ toast })
}

export function showErrorToast(error: unknown): void {
  playErrorHaptic()
  showToast({ message: getErrorMessage(error), tone: 'danger' })
}

export function showMenu(menu: Menu): void {
  useOverlayStore.setState({ menu })
}

export function closeMenu(): void {
  useOverlayStore.setState({ menu: null })
}

/** Resolves to true if the user confirms, and to false if they cancel or dismiss the sheet. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    useOverlayStore.setState({ confirmation: { ...confirmation, resolve } })
  })
}

export function closeOverlays(): void {
  useOverlayStore.getState().confirmation?.resolve(false)
  useOverlayStore.setState({ menu: null, confirmation: null })
}
