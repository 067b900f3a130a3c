import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { BlurView } from 'expo-blur'
import type { LucideIcon } from 'lucide-react-native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CountBadge, Icon, Text, Touchable } from '../components'
import type { en } from '../i18n/en'
import { playSelectionHaptic } from '../lib/haptics'
import { createStyles, radius, size, spacing, useTheme } from '../theme'

type TabName = keyof typeof en.common.tabs

type Props = BottomTabBarProps & {
  tabs: readonly { name: TabName; icon: LucideIcon }[]
  badgeCounts?: Partial<Record<TabName, number>>
}

export function TabBar({ tabs, badgeCounts = {}, state, navigation, insets }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { isDark } = useTheme()
  return (
    <View style={[styles.shadow, { bottom: Math.max(insets.bottom, spacing.md) }]}>
      <View role="tablist" style={styles.capsule}>
        <BlurView tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
        <View style={[StyleSheet.absoluteFill, styles.glass]} />
        {tabs.map(({ name, icon }, index) => {
          const color = index === state.index ? 'primary' : 'muted'
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={index === state.index}
              onPress={() => {
                playSelectionHaptic()
                navigation.navigate(name)
              }}
              style={styles.tab}
            >
              <Icon icon={icon} color={color} size="lg" />
              <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`common.tabs.${name}`)}
              </Text>
              <CountBadge count={badgeCounts[name] ?? 0} style={styles.badge} />
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  shadow: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    borderRadius: radius.pill,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  capsule: {
    height: size.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: size.hairline,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  glass: { backgroundColor: colors.glass },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  badge: { position: 'absolute', top: spacing.xs, left: '56%' },
}))
