import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { IconButton, Screen, TabHeader, Text, Touchable } from '../components'
import { PartnerList } from '../features/partners/partner-list'
import { ProjectList } from '../features/projects/project-list'
import { useIsStaff } from '../hooks/use-workspace'
import { playSelectionHaptic } from '../lib/haptics'
import { useAppNavigation } from '../lib/navigation'
import { size, spacing } from '../theme'

const LIST_NAMES = ['projects', 'partners'] as const
// On a narrower screen both titles do not fit beside the button at headline size.
const MIN_HEADLINE_WIDTH = 360

type ListName = (typeof LIST_NAMES)[number]

function ListSwitch({ value, onChange }: { value: ListName; onChange(value: ListName): void }) {
  const { t } = useTranslation()
  const variant = useWindowDimensions().width < MIN_HEADLINE_WIDTH ? 'title' : 'headline'
  return (
    <View role="radiogroup" style={styles.titles}>
      {LIST_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === value}
          onPress={() => {
            playSelectionHaptic()
            onChange(name)
          }}
          style={styles.title}
        >
          <Text
            variant={variant}
            color={name === value ? 'text' : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
          >
            {t(`${name}.title`)}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

/** Staff switch between Projects and Partners in the title. Guests have only their projects. */
export function ProjectsTabScreen() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const [listName, setListName] = useState<ListName>('projects')
  const isProjectList = listName === 'projects'

  const staffHeader = (
    <TabHeader
      title={<ListSwitch value={listName} onChange={setListName} />}
      actions={
        <IconButton
          icon={Plus}
          variant="create"
          label={t(isProjectList ? 'projects.new' : 'partners.add')}
          onPress={() => navigation.navigate(isProjectList ? 'ProjectForm' : 'PartnerForm', {})}
          requiresConnection
        />
      }
    />
  )
  return (
    <Screen header={useIsStaff() ? staffHeader : <TabHeader title={t('projects.title')} />}>
      {isProjectList ? <ProjectList /> : <PartnerList />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  titles: { flexDirection: 'row', gap: spacing.md },
  title: { flexShrink: 1, minHeight: size.touchTarget, justifyContent: 'center' },
})
