import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Layers from 'lucide-react-native/icons/layers'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CardList, EmptyState, Header, IconButton, IconTile, Row, Screen } from '../../components'
import { type ScreenProps, useAppNavigation } from '../../lib/navigation'
import { requestConfirmation, showErrorToast, showMenu } from '../../stores/overlays'
import { spacing } from '../../theme'
import { type CustomGroup, deleteCustomGroup, useCustomGroups, useMoveCustomGroup } from './queries'

type RowProps = { group: CustomGroup; index: number; isLast: boolean; onMove(index: number): void }

function CustomGroupRow({ group, index, isLast, onMove }: RowProps) {
  const { name } = group
  const { t } = useTranslation()
  const navigation = useAppNavigation()

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.groups.deleteTitle', { name }),
      message: t('settings.groups.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) await deleteCustomGroup(group).catch(showErrorToast)
  }

  function openMenu() {
    showMenu({
      title: name,
      actions: [
        {
          label: t('settings.groups.rename'),
          icon: Pencil,
          onPress: () => navigation.navigate('CustomGroupForm', { group }),
          requiresConnection: true,
        },
        {
          label: t('settings.groups.delete'),
          icon: Trash,
          onPress: confirmDeletion,
          isDestructive: true,
          requiresConnection: true,
        },
      ],
    })
  }

  // The arrows are beside the row, because a screen reader cannot reach a button inside another.
  return (
    <View style={styles.line}>
      <Row
        title={name}
        leading={<IconTile icon={Layers} tone="info" />}
        onPress={openMenu}
        style={styles.row}
      />
      <IconButton
        icon={ArrowUp}
        variant="plain"
        label={t('settings.groups.moveUp', { name })}
        onPress={() => onMove(index - 1)}
        disabled={index === 0}
        requiresConnection
      />
      <IconButton
        icon={ArrowDown}
        variant="plain"
        label={t('settings.groups.moveDown', { name })}
        onPress={() => onMove(index + 1)}
        disabled={isLast}
        requiresConnection
      />
    </View>
  )
}

export function CustomGroupsScreen({ navigation }: ScreenProps<'CustomGroups'>) {
  const { t } = useTranslation()
  const query = useCustomGroups()
  const moveGroup = useMoveCustomGroup()
  const groups = query.data ?? []
  const addAction = {
    label: t('settings.groups.add'),
    onPress: () => navigation.navigate('CustomGroupForm', {}),
    requiresConnection: true,
  }
  const addButton = <IconButton {...addAction} icon={Plus} variant="create" />
  return (
    <Screen header={<Header title={t('settings.groups.title')} actions={addButton} />}>
      <CardList
        query={query}
        items={groups}
        getKey={({ id }) => id}
        renderItem={(group) => (
          <CustomGroupRow
            group={group}
            index={groups.indexOf(group)}
            isLast={group === groups.at(-1)}
            onMove={(index) => moveGroup({ group, index })}
          />
        )}
        empty={
          <EmptyState
            icon={Layers}
            tone="info"
            title={t('settings.groups.emptyTitle')}
            message={t('settings.groups.emptyMessage')}
            action={addAction}
          />
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  row: { flex: 1, paddingRight: 0 },
})
