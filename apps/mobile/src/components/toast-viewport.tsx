import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useOverlayStore } from '../stores/overlays'
import { createStyles, duration, radius, size, spacing } from '../theme'
import { Button } from './button'
import { Icon } from './icon'
import { Text } from './text'

const TOAST_DURATION_MS = 4000

const hideToast = () => useOverlayStore.setState({ toast: null })

/** Renders the toast that `showToast` opened. Only its action takes touches. */
export function ToastViewport() {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const toast = useOverlayStore((state) => state.toast)

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(hideToast, TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  const { message, tone = 'success', action } = toast
  return (
    <View style={[styles.viewport, { top: top + spacing.sm }]}>
      <Animated.View
        role="status"
        entering={FadeInUp.duration(duration.normal)}
        style={styles.toast}
      >
        <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color={tone} />
        <Text variant="control" numberOfLines={3} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="ghost"
            isCompact
            onPress={() => {
              hideToast()
              action.onPress()
            }}
            style={styles.action}
          />
        )}
      </Animated.View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  viewport: {
    position: 'absolute',
    // Clear of the header's buttons on both sides.
    left: spacing.lg + size.touchTarget + spacing.xs,
    right: spacing.lg + size.touchTarget + spacing.xs,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
  action: { paddingHorizontal: spacing.xs },
}))
