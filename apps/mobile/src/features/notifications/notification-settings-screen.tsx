import Info from 'lucide-react-native/icons/info'
import { useTranslation } from 'react-i18next'
import { Switch, View } from 'react-native'
import {
  Header,
  IconTile,
  Notice,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
} from '../../components'
import type { Schemas } from '../../lib/api'
import { playSelectionHaptic } from '../../lib/haptics'
import { useTheme } from '../../theme'
import { KIND_GROUPS, KIND_STYLES } from './kinds'
import { PermissionNotice } from './permission-notice'
import { useNotificationSettingMutation, useNotificationSettings } from './queries'

function SettingRow({ kind, enabled }: Schemas['NotificationSetting']) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const mutation = useNotificationSettingMutation(kind)
  const isEnabled = mutation.isPending ? mutation.variables : enabled
  const { icon, tone } = KIND_STYLES[kind]
  return (
    <Row
      role="switch"
      aria-checked={isEnabled}
      title={t(`notifications.kinds.${kind}`)}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        // The whole row is the control.
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch value={isEnabled} trackColor={{ false: colors.border, true: colors.primary }} />
        </View>
      }
      onPress={() => {
        playSelectionHaptic()
        mutation.mutate(!isEnabled)
      }}
      requiresConnection
    />
  )
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation()
  return (
    <Screen header={<Header title={t('notifications.settings.title')} />}>
      <ScrollContent>
        <PermissionNotice />
        <QueryContent query={useNotificationSettings()}>
          {({ items }) =>
            KIND_GROUPS.map((group) => (
              <Section key={group} title={t(`notifications.groups.${group}`)}>
                <RowGroup>
                  {items
                    .filter(({ kind }) => KIND_STYLES[kind].group === group)
                    .map((setting) => (
                      <SettingRow key={setting.kind} {...setting} />
                    ))}
                </RowGroup>
              </Section>
            ))
          }
        </QueryContent>
        <Notice message={t('notifications.settings.closedApp')} tone="muted" icon={Info} />
      </ScrollContent>
    </Screen>
  )
}
