import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'
import { useLastDefinedValue } from '../hooks/use-last-defined-value'
import { closeMenu, type MenuAction, useOverlayStore } from '../stores/overlays'
import { size, spacing } from '../theme'
import { Icon } from './icon'
import { IconTile } from './icon-tile'
import { Row } from './row'
import { Sheet } from './sheet'

function MenuRow({ action }: { action: MenuAction }) {
  return (
    <Row
      title={action.label}
      titleColor={action.isDestructive ? 'danger' : 'text'}
      leading={<IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'muted'} />}
      trailing={action.isSelected && <Icon icon={Check} color="primary" />}
      requiresConnection={action.requiresConnection}
      onPress={() => {
        closeMenu()
        action.onPress()
      }}
      style={styles.row}
    />
  )
}

/** Renders the menu that `showMenu` opened. */
export function MenuSheet() {
  const openMenu = useOverlayStore((state) => state.menu)
  const menu = useLastDefinedValue(openMenu)
  return (
    <Sheet title={menu?.title} isOpen={openMenu !== null} onClose={closeMenu}>
      {menu?.header}
      <View>
        {menu?.actions.map((action) => action && <MenuRow key={action.label} action={action} />)}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: size.control, paddingHorizontal: spacing.xs, paddingVertical: spacing.tight },
})
