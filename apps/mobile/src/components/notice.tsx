import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { StyleSheet, View } from 'react-native'
import { radius, size, spacing, type Tone, useTheme } from '../theme'
import { Icon } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'

type NoticeProps = {
  message: string
  tone?: Tone
  icon?: LucideIcon
  action?: { label: string; onPress(): void }
}

/** A rounded message inside a screen's content, such as the error of a form. */
export function Notice({ message, tone = 'danger', icon = CircleAlert, action }: NoticeProps) {
  const backgroundColor = useTheme().surfaces[tone]
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon icon={icon} color={tone} size="sm" />
      <Text variant="caption" color={tone} style={[styles.message, styles.noticeMessage]}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="control" color={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

type BannerProps = { message: string; icon: LucideIcon; tone?: Tone; onPress?(): void }

/** A full-width strip under a screen's header. */
export function Banner({ message, icon, tone = 'warning', onPress }: BannerProps) {
  const style = [styles.banner, { backgroundColor: useTheme().surfaces[tone] }]
  const content = (
    <>
      <Icon icon={icon} color={tone} size="sm" />
      <Text variant="label" color={tone} numberOfLines={3} style={styles.message}>
        {message}
      </Text>
    </>
  )
  if (!onPress) return <View style={style}>{content}</View>
  return (
    <Touchable onPress={onPress} style={[style, styles.pressableBanner]}>
      {content}
    </Touchable>
  )
}

const line = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  paddingHorizontal: spacing.lg,
} as const

const styles = StyleSheet.create({
  notice: { ...line, borderRadius: radius.lg },
  banner: { ...line, paddingVertical: spacing.sm },
  pressableBanner: { minHeight: size.touchTarget },
  message: { flex: 1 },
  noticeMessage: { paddingVertical: spacing.md },
  action: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
})
