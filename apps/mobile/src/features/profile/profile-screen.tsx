import LogOut from 'lucide-react-native/icons/log-out'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Avatar,
  IconTile,
  NameTile,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  SegmentedControl,
  Skeleton,
  SkeletonBlock,
  TabHeader,
  Text,
} from '../../components'
import { useWorkspace } from '../../hooks/use-workspace'
import { useAppNavigation } from '../../lib/navigation'
import { joinCaption } from '../../lib/text'
import { type ThemePreference, usePreferencesStore } from '../../stores/preferences'
import { size, spacing } from '../../theme'
import { useAccount, useSignOut } from '../auth/queries'

const THEMES: ThemePreference[] = ['dark', 'light', 'system']

export function ProfileScreen() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const workspace = useWorkspace()
  const theme = usePreferencesStore((state) => state.theme)
  const signOut = useSignOut()

  return (
    <Screen header={<TabHeader title={t('profile.title')} />}>
      <ScrollContent>
        <QueryContent
          query={useAccount()}
          skeleton={
            <Skeleton>
              <SkeletonBlock height={size.row} />
            </Skeleton>
          }
        >
          {(account) => (
            <View style={styles.identity}>
              <Avatar person={account} size="lg" />
              <View style={styles.names}>
                <Text variant="title" numberOfLines={2}>
                  {account.displayName}
                </Text>
                <Text variant="caption" color="muted" numberOfLines={1}>
                  {account.email}
                </Text>
              </View>
            </View>
          )}
        </QueryContent>
        <Section title={t('profile.workspace')}>
          <RowGroup>
            <Row
              title={workspace.name}
              caption={joinCaption(
                t(`common.roles.${workspace.role}`),
                t('profile.switchWorkspace'),
              )}
              leading={<NameTile name={workspace.name} initialCount={2} />}
              onPress={() => navigation.navigate('WorkspacePicker')}
              hasChevron
            />
          </RowGroup>
        </Section>
        <Section title={t('profile.appearance')}>
          <SegmentedControl
            label={t('profile.appearance')}
            choices={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
            value={theme}
            onChange={(value) => usePreferencesStore.setState({ theme: value })}
          />
        </Section>
        <RowGroup>
          <Row
            title={t('profile.signOut')}
            leading={<IconTile icon={LogOut} tone="muted" />}
            onPress={signOut}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  names: { flex: 1, gap: spacing.xxs },
})
