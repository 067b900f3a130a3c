import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Card,
  Notice,
  QueryContent,
  type QueryState,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components'
import type { Schemas } from '../../lib/api'
import { joinCaption } from '../../lib/text'
import { size, spacing } from '../../theme'

function ProjectPreview({ preview }: { preview: Schemas['ProjectGuestPreview'] }) {
  const { history, otherPartners, otherGuests } = preview
  const { t } = useTranslation()
  const partnerLines = otherPartners.map(({ name, involvement }) =>
    t(`invites.preview.involvement.${involvement}`, { name }),
  )
  const guestLines = otherGuests.map(({ person, involvement }) =>
    t(`invites.preview.involvement.${involvement}`, {
      name: t('invites.preview.guestName', { name: person.displayName }),
    }),
  )
  const warning = [...partnerLines, ...guestLines].join('\n')
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Text variant="rowTitle">{preview.projectName}</Text>
        <Text variant="caption" color="muted">
          {joinCaption(
            t('invites.preview.tasks', { count: history.taskCount }),
            t('invites.preview.files', { count: history.fileCount }),
            t('invites.preview.events', { count: history.eventCount }),
            t('invites.preview.notes', { count: history.noteCount }),
            t('invites.preview.messages', { count: history.messageCount }),
          )}
        </Text>
      </View>
      {warning ? (
        <Notice message={warning} tone="warning" icon={TriangleAlert} />
      ) : (
        <Text variant="caption" color="success">
          {t('invites.preview.noOtherPartner')}
        </Text>
      )}
    </Card>
  )
}

/** What a new guest would gain in each project, and which other partners are involved there. */
export function GuestPreview({ query }: { query: QueryState<Schemas['GuestPreview']> }) {
  const { t } = useTranslation()
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={2 * size.row} />
    </Skeleton>
  )
  return (
    <QueryContent query={query} skeleton={skeleton}>
      {({ projects }) => (
        <View style={styles.card}>
          <Text variant="caption" color="muted" style={styles.intro}>
            {t('invites.preview.intro')}
          </Text>
          {projects.map((preview) => (
            <ProjectPreview key={preview.projectId} preview={preview} />
          ))}
        </View>
      )}
    </QueryContent>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: spacing.xxs },
  intro: { paddingHorizontal: spacing.xs },
})
