import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useBottomInset } from '../hooks/use-bottom-inset'
import { spacing } from '../theme'
import { useRefreshControl } from './use-refresh-control'

/** The padded, scrolling body of a screen, with pull to refresh. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      refreshControl={useRefreshControl()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: useBottomInset() }]}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
