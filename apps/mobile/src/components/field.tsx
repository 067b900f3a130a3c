import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createStyles, radius, size, spacing, typography } from '../theme'
import { Text } from './text'

export type FieldProps = { label: string; hint?: string; error?: string }

/** The label above a control, and the hint or the error below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles()
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="muted" style={styles.note}>
        {label}
      </Text>
      {children}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'muted'}
          style={styles.note}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  )
}

/** Shared by every control that looks like an input. */
export const useFieldStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.tight },
  note: { paddingHorizontal: spacing.xs },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}))
