import Plus from 'lucide-react-native/icons/plus'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge, Button, NameTile, Text } from '../../components'
import { openLink } from '../../lib/links'
import { useAppNavigation } from '../../lib/navigation'
import { formatUrl } from '../../lib/urls'
import { spacing } from '../../theme'
import { PartnerStatusBadge } from './partner-status'
import type { Partner } from './queries'

/** The top of a partner's page: who they are, and the main actions. */
export function PartnerSummary({ partner }: { partner: Partner }) {
  const { id, name, industry, website } = partner
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <>
      <View style={styles.identity}>
        <NameTile name={name} size="lg" />
        <View style={styles.details}>
          <Text role="heading" variant="title">
            {name}
          </Text>
          {(industry || website) && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {industry}
              {industry && website && ' · '}
              {website && (
                <Text
                  role="link"
                  variant="caption"
                  color="primary"
                  onPress={() => openLink(website)}
                >
                  {formatUrl(website)}
                </Text>
              )}
            </Text>
          )}
          <View style={styles.badges}>
            <PartnerStatusBadge status={partner.status} />
            {partner.tags.map((tag) => (
              <Badge key={tag} label={tag} />
            ))}
          </View>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('partners.detail.newProject')}
          icon={Plus}
          isCompact
          onPress={() => navigation.navigate('ProjectForm', { partner: { id, name } })}
          requiresConnection
          style={styles.action}
        />
        <Button
          label={t('invites.form.guestTitle')}
          icon={UserPlus}
          variant="outline"
          isCompact
          onPress={() => navigation.navigate('InviteForm', { partner: { id, name } })}
          requiresConnection
          style={styles.action}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1, gap: spacing.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  action: { flexGrow: 1 },
})
