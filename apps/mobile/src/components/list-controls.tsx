import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../theme'

/** The search field and filters that stay above a scrolling list. */
export function ListControls({ children }: { children: ReactNode }) {
  return <View style={styles.controls}>{children}</View>
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
})
