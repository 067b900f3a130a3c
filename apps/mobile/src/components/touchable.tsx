import { useTranslation } from 'react-i18next'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useIsOnline } from '../lib/connectivity'
import { showToast } from '../stores/overlays'
import { opacity, PRESSED_SCALE } from '../theme'

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>
  /** While offline the control is dimmed, and a press says why. */
  requiresConnection?: boolean
}

/** The base of everything that can be pressed. */
export function Touchable({ style, requiresConnection, onPress, ...props }: TouchableProps) {
  const { t } = useTranslation()
  const isMotionReduced = useReducedMotion()
  const isBlocked = !useIsOnline() && requiresConnection
  const explainBlock = () =>
    showToast({ message: t('offline.connectionRequired'), tone: 'warning' })

  return (
    <Pressable
      role="button"
      accessibilityHint={isBlocked ? t('offline.connectionRequired') : undefined}
      onPress={isBlocked ? explainBlock : onPress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        pressed && !isMotionReduced && { transform: [{ scale: PRESSED_SCALE }] },
        (props.disabled || isBlocked) && { opacity: opacity.disabled },
      ]}
      {...props}
    />
  )
}
