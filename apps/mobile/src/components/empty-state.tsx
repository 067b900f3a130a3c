import type { LucideIcon } from 'lucide-react-native'
import SearchX from 'lucide-react-native/icons/search-x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { size, spacing, type Tone } from '../theme'
import { Button } from './button'
import { IconTile } from './icon-tile'
import { Text } from './text'

type Props = {
  icon: LucideIcon
  title: string
  message: string
  tone?: Tone
  action?: { label: string; onPress(): void; requiresConnection?: boolean } | false
}

export function EmptyState({ icon, title, message, tone, action }: Props) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="lg" />
      <Text role="heading" variant="title" style={[styles.text, styles.spaced]}>
        {title}
      </Text>
      <Text color="muted" style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.spaced} />}
    </View>
  )
}

/** The empty state of a search or a filter. */
export function NoMatches({ message }: { message?: string }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title={t('common.noMatches')}
      message={message ?? t('common.noMatchesHint')}
    />
  )
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: size.columnMaxWidth,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.section,
  },
  text: { textAlign: 'center' },
  spaced: { marginTop: spacing.sm },
})
