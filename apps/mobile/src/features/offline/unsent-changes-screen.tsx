import CloudCheck from 'lucide-react-native/icons/cloud-check'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, CardList, EmptyState, Header, Screen, SyncBadge, Text } from '../../components'
import { getErrorMessage } from '../../lib/api'
import { copyText } from '../../lib/clipboard'
import { formatDay, formatTime } from '../../lib/dates'
import { getSyncState, type OutboxItem, useOutbox, useOutboxItems } from '../../lib/outbox'
import { joinCaption } from '../../lib/text'
import { requestConfirmation, showErrorToast, showToast } from '../../stores/overlays'
import { spacing } from '../../theme'

function UnsentChange({ item }: { item: OutboxItem }) {
  const { t } = useTranslation()
  const outbox = useOutbox()
  const { title, text } = outbox.getOperation(item).describe(item.payload)
  const createdAt = new Date(item.createdAt)

  async function discardItem() {
    const isConfirmed = await requestConfirmation({
      title: t('offline.unsent.discardTitle'),
      message: t('offline.unsent.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    if (!(await outbox.discard(item.id))) showToast({ message: t('offline.unsent.discardTooLate') })
  }

  return (
    <View style={styles.change}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {joinCaption(formatDay(createdAt), formatTime(createdAt))}
          </Text>
        </View>
        <SyncBadge state={getSyncState(item)} />
      </View>
      {text ? <Text numberOfLines={4}>{text}</Text> : null}
      {item.failure && (
        <Text variant="caption" color="danger">
          {getErrorMessage(item.failure)}
        </Text>
      )}
      <View style={styles.actions}>
        {item.failure && (
          <Button
            label={t('common.retry')}
            isCompact
            onPress={() => outbox.retry(item.entityId).catch(showErrorToast)}
          />
        )}
        {text ? (
          <Button
            label={t('common.copy')}
            variant="outline"
            isCompact
            onPress={() => copyText(text)}
          />
        ) : null}
        {!item.isAttempted && (
          <Button
            label={t('common.discard')}
            variant="outline"
            isCompact
            onPress={() => discardItem().catch(showErrorToast)}
          />
        )}
      </View>
    </View>
  )
}

export function UnsentChangesScreen() {
  const { t } = useTranslation()
  const outbox = useOutbox()
  const items = useOutboxItems()
  const sections = [
    {
      key: 'failed',
      title: t('offline.unsent.failed'),
      items: items.filter((item) => item.failure),
    },
    {
      key: 'waiting',
      title: t('offline.unsent.waiting'),
      items: items.filter((item) => !item.failure),
    },
  ].map((section) => ({ ...section, count: section.items.length }))

  return (
    <Screen header={<Header title={t('offline.unsent.title')} />} hasOfflineBanner={false}>
      <CardList
        query={{ data: items, error: null, refetch: () => outbox.flush() }}
        sections={sections}
        getKey={({ id }) => id}
        renderItem={(item) => <UnsentChange item={item} />}
        empty={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={t('offline.unsent.emptyTitle')}
            message={t('offline.unsent.emptyMessage')}
          />
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  change: { gap: spacing.sm, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
