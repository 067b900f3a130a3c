import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppNavigation } from '../lib/navigation'
import { size, spacing } from '../theme'
import { Icon } from './icon'
import { IconButton } from './icon-button'
import { Text } from './text'
import { Touchable } from './touchable'

/** Headers grow less than content, so that large text leaves room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.3

type HeaderProps = {
  title: string
  caption?: string
  actions?: ReactNode
  /** Makes the title a button. */
  titleAction?: { hint: string; onPress(): void }
}

/** The header of a pushed screen. */
export function Header({ title, caption, actions, titleAction }: HeaderProps) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE }
  const text = (
    <>
      <Text role="heading" variant="rowTitle" {...textProps}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="muted" {...textProps}>
          {caption}
        </Text>
      ) : null}
    </>
  )
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      {titleAction ? (
        <Touchable
          accessibilityHint={titleAction.hint}
          onPress={titleAction.onPress}
          style={[styles.title, styles.titleButton]}
        >
          <View style={[styles.titleText, styles.titleAfterButton]}>{text}</View>
          <Icon icon={ChevronRight} color="muted" size="sm" />
        </Touchable>
      ) : (
        <View style={[styles.title, styles.titleAfterButton]}>{text}</View>
      )}
      {actions}
    </View>
  )
}

/** The header of a tab. `title` is a headline, or a custom element. */
export function TabHeader({ title, actions }: { title: ReactNode; actions?: ReactNode }) {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.touchTarget + 2 * spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  titleButton: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  titleText: { flexShrink: 1 },
  titleAfterButton: { paddingLeft: spacing.xs },
})
