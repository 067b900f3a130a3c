import { format } from 'date-fns/format'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, MAX_HEADER_FONT_SCALE, NameTile, Text, Touchable } from '../../components'
import { useWorkspace } from '../../hooks/use-workspace'
import { useAppNavigation } from '../../lib/navigation'
import { spacing } from '../../theme'

/** The title of Home: the current workspace, which opens the picker. */
export function WorkspaceSwitch() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { name } = useWorkspace()
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE }
  return (
    <Touchable
      aria-label={t('home.switchWorkspace', { name })}
      onPress={() => navigation.navigate('WorkspacePicker')}
      style={styles.switch}
    >
      <NameTile name={name} initialCount={2} />
      <View style={styles.shrinking}>
        <View style={styles.title}>
          <Text variant="title" style={styles.shrinking} {...textProps}>
            {name}
          </Text>
          <Icon icon={ChevronDown} color="muted" size="sm" />
        </View>
        <Text variant="caption" color="muted" {...textProps}>
          {format(new Date(), 'EEEE d MMMM')}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  switch: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
})
