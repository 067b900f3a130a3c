import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type ViewStyle } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { opacity, radius, size, spacing, useTheme } from '../theme'
import { RowGroup } from './card'

const PULSE_DURATION_MS = 800
const ROW_TITLE_WIDTHS = ['62%', '48%', '70%', '55%'] as const

/** Pulses its blocks, and announces that content is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation()
  const pulse = useSharedValue(1)
  useEffect(() => {
    pulse.set(withRepeat(withTiming(opacity.disabled, { duration: PULSE_DURATION_MS }), -1, true))
  }, [pulse])
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulse.get() }))
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {children}
    </Animated.View>
  )
}

export function SkeletonBlock(
  style: Pick<ViewStyle, 'width' | 'height' | 'flex' | 'borderRadius'>,
) {
  const backgroundColor = useTheme().colors.field
  return <View style={{ borderRadius: radius.card, backgroundColor, ...style }} />
}

export function ListSkeleton() {
  return (
    <Skeleton>
      <RowGroup>
        {ROW_TITLE_WIDTHS.map((width) => (
          <View
            key={width}
            style={{
              flexDirection: 'row',
              alignItems: 'center',
              gap: spacing.md,
              height: size.row,
              paddingHorizontal: spacing.lg,
            }}
          >
            <SkeletonBlock width={40} height={40} borderRadius={radius.md} />
            <View style={{ flex: 1, gap: spacing.sm }}>
              <SkeletonBlock width={width} height={14} />
              <SkeletonBlock width="34%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  )
}
