import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { type ColorName, size, spacing } from '../theme'
import { Icon } from './icon'
import { Text } from './text'
import { Touchable, type TouchableProps } from './touchable'

type Props = Omit<TouchableProps, 'children'> & {
  title: string
  titleColor?: ColorName
  caption?: ReactNode
  leading?: ReactNode
  trailing?: ReactNode
  /** Shows that a press opens another screen. */
  hasChevron?: boolean
}

export function Row(props: Props) {
  const { title, titleColor, caption, leading, trailing, hasChevron, style, ...rest } = props
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="muted" />}
    </>
  )
  if (!rest.onPress) return <View style={[styles.row, style]}>{content}</View>
  return (
    <Touchable style={[styles.row, style]} {...rest}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
})
