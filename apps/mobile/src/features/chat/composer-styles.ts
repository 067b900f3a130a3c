import { createStyles, radius, size, spacing } from '../../theme'

const MAX_INPUT_HEIGHT = 132
const MAX_PANEL_HEIGHT = 156

export const useComposerStyles = createStyles(({ colors }) => {
  const surface = {
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  }
  return {
    composer: { gap: spacing.sm, paddingHorizontal: spacing.md },
    panel: { ...surface, flexGrow: 0, maxHeight: MAX_PANEL_HEIGHT, borderRadius: radius.card },
    capsule: {
      ...surface,
      flexDirection: 'row',
      alignItems: 'flex-end',
      padding: spacing.xs,
      borderRadius: size.touchTarget / 2 + spacing.xs,
    },
    input: {
      maxHeight: MAX_INPUT_HEIGHT,
      alignSelf: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    target: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.lg,
    },
    targetText: { flex: 1, paddingVertical: spacing.sm },
    note: { paddingHorizontal: spacing.lg },
  }
})
