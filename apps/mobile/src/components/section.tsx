import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { size, spacing } from '../theme'
import { Text } from './text'
import { Touchable } from './touchable'

export type SectionHeaderProps = {
  title: string
  count?: number
  action?: {
    label: string
    onPress(): void
    requiresConnection?: boolean
    accessibilityLabel?: string
  }
}

export function SectionHeader({ title, count, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="rowTitle" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="caption" color="muted">
          {count}
        </Text>
      )}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          requiresConnection={action.requiresConnection}
          style={styles.action}
        >
          <Text variant="control" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

export function Section({ children, ...header }: SectionHeaderProps & { children: ReactNode }) {
  return (
    <View>
      <SectionHeader {...header} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, marginVertical: spacing.sm },
  action: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
})
